import type { Flood } from '../flood.ts';
import {
  around,
  boundsOf,
  centreX,
  centreY,
  heightOf,
  overlapX,
  type Rect,
  type Region,
  widthOf,
} from '../geometry.ts';
import { type Colour, colourAt, colourDistance, medianColour, type Picture } from '../picture.ts';
import type { SeenWord } from './words.ts';

const SAME_COLOUR = 30;
const MAX_BOXES = 8;

/**
 * A timer's digits often stand in a row of filled boxes. The detector misses some, and the recogniser takes their
 * edges for digits. Given any digits that were read in such a row, reads each of its boxes alone.
 */
export async function readBoxedDigits(
  picture: Picture,
  region: Region,
  flood: Flood,
  read: (region: Region) => Promise<SeenWord[]>,
): Promise<{ row: Rect; words: SeenWord[] } | undefined> {
  // The region may reach past the boxes, so their colour is looked for in its middle.
  const colour = commonestColour(picture, boundsOf({ ...region, height: 0.6 * region.height }));
  const isBox = (x: number, y: number) => colourDistance(colourAt(picture, x, y), colour) < SAME_COLOUR;
  const boxes = findBoxes(picture, region, isBox, flood);
  if (boxes.length < 2 || boxes.length > MAX_BOXES) return;

  const words: SeenWord[] = [];
  for (const box of boxes) {
    const inside = contentOf(box, isBox);
    const [word, more] = inside ? await read(inside) : [];
    const text = word?.text.normalize('NFKC').replace(/[oO]/g, '0').replace(/[Il|]/g, '1') ?? '';
    if (!word || more || !/^\d{1,2}[dhms]?$/i.test(text)) return;
    // Once it can only be a digit, doubt between "0" and "O" no longer counts.
    words.push({
      ...word,
      text,
      confidence: /^[01]$/.test(text) ? Math.max(0.8, word.confidence) : word.confidence,
    });
  }
  return { row: around(boxes), words };
}

/** The boxes of one height that stand close together on the region's row, with the region on one of them. */
function findBoxes(picture: Picture, region: Region, isBox: (x: number, y: number) => boolean, flood: Flood) {
  const { y, height } = region;
  const reach = 2 * height;
  const rows: Rect[][] = [];
  for (let x = 1; x < picture.width; x++) {
    if (!isBox(x, y) || isBox(x - 1, y)) continue;
    const box = flood([{ x, y }], isBox, {
      left: x - reach,
      right: x + 2 * reach,
      top: y - reach,
      bottom: y + reach,
    });
    if (!box || heightOf(box) < 0.6 * height || Math.abs(Math.log(widthOf(box) / heightOf(box))) > 0.85)
      continue;
    const last = rows.at(-1)?.at(-1);
    const goesOn =
      last && Math.abs(heightOf(last) - heightOf(box)) < 4 && box.left - last.right < 1.5 * heightOf(box);
    if (goesOn) rows.at(-1)!.push(box);
    else rows.push([box]);
    x = box.right;
  }
  return rows.find((row) => overlapX(around(row), boundsOf(region)) > 0.7 * region.width) ?? [];
}

/** What the box encloses, with a margin that stays inside it. */
function contentOf(box: Rect, isBox: (x: number, y: number) => boolean): Region | undefined {
  const marks: Rect[] = [];
  for (let y = box.top + 2; y < box.bottom - 1; y++) {
    const row = Array.from({ length: widthOf(box) + 1 }, (_, x) => (isBox(box.left + x, y) ? ' ' : 'x')).join(
      '',
    );
    const mark = /(?<= {2})x(?:.*x)?(?= {2})/.exec(row);
    if (mark)
      marks.push({
        left: box.left + mark.index,
        right: box.left + mark.index + mark[0].length,
        top: y,
        bottom: y + 1,
      });
  }
  if (marks.length < 6) return;
  const ink = around(marks);
  const margin = 0.6 * heightOf(ink);
  return {
    x: centreX(ink),
    y: centreY(ink),
    width: Math.min(widthOf(ink) + 1.5 * margin, widthOf(box) - 3),
    height: Math.min(heightOf(ink) + margin, heightOf(box) - 3),
    angle: 0,
  };
}

function commonestColour(picture: Picture, { left, top, right, bottom }: Rect): Colour {
  const shades = new Map<string, Colour[]>();
  for (let y = top; y < bottom; y += 2) {
    for (let x = left; x < right; x += 2) {
      const colour = colourAt(picture, x, y);
      const shade = colour.map((level) => level >> 5).join();
      if (!shades.get(shade)?.push(colour)) shades.set(shade, [colour]);
    }
  }
  return medianColour([...shades.values()].sort((a, b) => b.length - a.length)[0]!);
}
