import { boundsOf, centreY, type Point, type Rect, turn } from '../geometry.ts';
import type { SeenWord } from '../ocr/words.ts';
import { type Colour, colourAt, colourDistance, type Picture } from '../picture.ts';
import type { Run, Token } from './text.ts';

/** The least change of colour that is an edge rather than compression noise or a gradient. */
const EDGE = 9;

/** The picture with its slant taken out, in which rows are level. */
export class Screen {
  readonly width: number;
  readonly height: number;
  private readonly centre: Point;

  constructor(
    private readonly picture: Picture,
    private readonly skew: number,
  ) {
    this.width = picture.width;
    this.height = picture.height;
    this.centre = { x: picture.width / 2, y: picture.height / 2 };
  }

  get isPhone(): boolean {
    return this.height > 1.3 * this.width;
  }

  place({ region, ...word }: SeenWord): Token {
    const level = { ...region, ...turn(region, -this.skew, this.centre), angle: 0 };
    return { ...word, ...boundsOf(level), bounds: boundsOf(region) };
  }

  colourAt(x: number, y: number): Colour {
    const point = turn({ x, y }, this.skew, this.centre);
    return colourAt(this.picture, point.x, point.y);
  }

  /** Where the bubble, button, card or page that a line stands on ends, to its left (-1) or right (1). */
  edgeBeside(line: Run, direction: -1 | 1): number {
    // Only an edge crosses all of these rows; other letters on the line do not.
    const rows = [-0.62, -0.3, 0, 0.3, 0.62].map((ems) => centreY(line) + ems * line.size);
    let x = direction < 0 ? line.left - 3 : line.right + 3;
    const grounds = rows.map(() => line.ground);
    for (; x > 0 && x < this.width; x += direction) {
      let changed = 0;
      rows.forEach((y, row) => {
        const colour = this.colourAt(x, y);
        if (colourDistance(colour, grounds[row]!) > EDGE) changed++;
      });
      if (changed === rows.length) break;
    }
    return x;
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
