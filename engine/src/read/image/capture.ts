import type { Picture } from './picture.ts';

/** Parts of a capture put back together, and the rows of the whole that each part covers. */
export interface Sheet {
  picture: Picture;
  parts: { top: number; height: number }[];
}

/** Rows are compared by their brightness in so many columns. */
const COLUMNS = 96;
/** In rows. Any two screens may end and begin with a blank margin, so a short overlap must show something. */
const OVERLAP = { min: 24, minBlank: 96, max: 800 };
/** About what a word adds to a match. */
const MIN_MERIT = 2000;
/** In levels: more than compression changes a column's mean, and less than one different character does. */
const MAX_DIFFERENCE = 16;

/** Lays each part over the end of the one before. A part that continues nothing starts a sheet of its own. */
export function stitch(pictures: Picture[]): Sheet[] {
  const sheets: Sheet[] = [];
  pictures.forEach((part, index) => {
    const sheet = sheets.at(-1);
    const overlap = sheet && findOverlap(pictures[index - 1]!, part);
    if (!sheet || !overlap)
      return void sheets.push({ picture: part, parts: [{ top: 0, height: part.height }] });
    const { data, width, height } = sheet.picture;
    sheet.parts.push({ top: height - overlap, height: part.height });
    sheet.picture = {
      data: Buffer.concat([data, part.data.subarray(3 * width * overlap)]),
      width,
      height: height - overlap + part.height,
    };
  });
  return sheets;
}

/** How many rows the two share: of the overlaps that match throughout, the one that matches in most detail. */
function findOverlap(upper: Picture, lower: Picture): number | undefined {
  if (upper.width !== lower.width) return;
  const [above, below] = [profileOf(upper), profileOf(lower)];
  let best: { rows: number; merit: number } | undefined;
  for (let rows = OVERLAP.min; rows <= Math.min(OVERLAP.max, upper.height, lower.height); rows++) {
    const merit = matchOf(above.subarray(-rows * COLUMNS), below);
    if (merit === undefined || (merit < MIN_MERIT && rows < OVERLAP.minBlank)) continue;
    if (merit > (best?.merit ?? -Infinity)) best = { rows, merit };
  }
  return best?.rows;
}

function matchOf(end: Float32Array, start: Float32Array): number | undefined {
  let merit = 0;
  for (let at = 2 * COLUMNS; at < end.length - 2 * COLUMNS; at++) {
    const difference = Math.abs(end[at]! - start[at]!);
    if (difference > MAX_DIFFERENCE && !liesNear(end[at]!, start, at) && !liesNear(start[at]!, end, at))
      return;
    merit += Math.abs(end[at + COLUMNS]! - end[at - COLUMNS]!) - difference;
  }
  return merit;
}

/** Parts that were resized one by one are out of step by a fraction of a row. */
function liesNear(level: number, profile: Float32Array, at: number): boolean {
  const levels = [profile[at - COLUMNS]!, profile[at]!, profile[at + COLUMNS]!];
  return level > Math.min(...levels) - MAX_DIFFERENCE && level < Math.max(...levels) + MAX_DIFFERENCE;
}

function profileOf({ data, width, height }: Picture): Float32Array {
  const profile = new Float32Array(height * COLUMNS);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      profile[y * COLUMNS + Math.floor((x * COLUMNS) / width)]! +=
        (data[3 * (y * width + x) + 1]! * COLUMNS) / width;
  }
  return profile;
}
