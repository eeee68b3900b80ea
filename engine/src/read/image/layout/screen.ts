import { type Flood, flooder } from '../flood.ts';
import { boundsOf, centreY, type Point, type Rect, turn } from '../geometry.ts';
import type { SeenWord } from '../ocr/words.ts';
import { type Colour, colourAt, colourDistance, medianColour, type Picture } from '../picture.ts';
import type { Run, Token } from './text.ts';

/** The least change of colour that is an edge rather than compression noise or a gradient. */
const EDGE = 9;

/** The picture with its slant taken out, in which rows are level. */
export class Screen {
  readonly width: number;
  readonly height: number;
  readonly flood: Flood;
  private readonly centre: Point;
  /** From the levelled screen to the picture, after turning about the centre. */
  private readonly shift: Point;

  constructor(
    readonly picture: Picture,
    private readonly skew: number,
  ) {
    const isSideways = Math.abs(Math.sin(skew)) > Math.SQRT1_2;
    this.width = isSideways ? picture.height : picture.width;
    this.height = isSideways ? picture.width : picture.height;
    this.flood = flooder(this.width, this.height);
    this.centre = { x: this.width / 2, y: this.height / 2 };
    this.shift = { x: (picture.width - this.width) / 2, y: (picture.height - this.height) / 2 };
  }

  get isPhone(): boolean {
    return this.height > 1.3 * this.width;
  }

  place({ region, ...word }: SeenWord): Token {
    const centre = turn({ x: region.x - this.shift.x, y: region.y - this.shift.y }, -this.skew, this.centre);
    return { ...word, ...boundsOf({ ...region, ...centre, angle: 0 }), bounds: boundsOf(region) };
  }

  colourAt(x: number, y: number): Colour {
    if (this.skew === 0) return colourAt(this.picture, x, y);
    const point = turn({ x, y }, this.skew, this.centre);
    return colourAt(this.picture, point.x + this.shift.x, point.y + this.shift.y);
  }

  /** The ground of the page's margins. */
  pageColour(): Colour {
    const rows = Array.from({ length: 20 }, (_, index) => ((index + 0.5) * this.height) / 20);
    return medianColour(rows.flatMap((y) => [0.02, 0.98].map((x) => this.colourAt(x * this.width, y))));
  }

  /** Where the bubble, button, card or page that a line stands on ends, to its left (-1) or right (1). */
  edgeBeside(line: Run, direction: -1 | 1): number {
    // Only an edge crosses all of these rows; other letters on the line do not.
    const rows = [-0.62, -0.3, 0, 0.3, 0.62].map((ems) => centreY(line) + ems * line.size);
    let x = direction < 0 ? line.left - 3 : line.right + 3;
    const isPastEdge = (y: number) => colourDistance(this.colourAt(x, y), line.ground) > EDGE;
    while (x > 0 && x < this.width && !rows.every(isPastEdge)) x += direction;
    return x;
  }

  /** Whether a line stands in a button, field or card, and not on the page or a bar across it. */
  isBoxed(line: Run): boolean {
    return this.edgeBeside(line, -1) > 0.02 * this.width && this.edgeBeside(line, 1) < 0.98 * this.width;
  }

  /** Whether a rule or the border of a box runs between two lines, one above the other. */
  hasRuleBetween(upper: Run, lower: Rect): boolean {
    const [left, right] = [Math.max(upper.left, lower.left), Math.min(upper.right, lower.right)];
    const columns = Array.from({ length: 12 }, (_, index) => left + ((right - left) * (index + 0.5)) / 12);
    for (let y = upper.bottom + 0.25 * upper.size; y < lower.top - 0.25 * upper.size; y++) {
      if (columns.every((x) => colourDistance(this.colourAt(x, y), upper.ground) > 2 * EDGE)) return true;
    }
    return false;
  }
}
