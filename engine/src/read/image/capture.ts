import type { Picture } from './picture.ts';

/** Parts of a capture put back together, and the rows of the whole that each part covers. */
export interface Sheet {
  picture: Picture;
  parts: { top: number; height: number }[];
}

/** Rows are compared by their brightness in so many columns. */
const COLUMNS = 64;
/** Rows are compared in bands of about a line of text, so that one line that differs is enough. */
const BAND = 16;
const MIN_OVERLAP = 32;
/** The difference that compression may make, in levels, and that resizing may, as a share of the detail. */
const NOISE = 0.6;
const RESAMPLING = 0.35;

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
  for (let rows = MIN_OVERLAP; rows <= Math.min(upper.height, lower.height); rows++) {
    const merit = matchOf(above.subarray(-rows * COLUMNS), below);
    if (merit !== undefined && merit > (best?.merit ?? -Infinity)) best = { rows, merit };
  }
  return best?.rows;
}

function matchOf(end: Float32Array, start: Float32Array): number | undefined {
  let merit = 0;
  for (let band = 0; band < end.length; band += BAND * COLUMNS) {
    let [difference, detail] = [0, 0];
    for (let at = band; at < Math.min(end.length, band + BAND * COLUMNS); at++) {
      difference += Math.abs(end[at]! - start[at]!);
      detail += Math.abs(end[at]! - (end[at + 3 * COLUMNS] ?? end[at - 3 * COLUMNS]!));
    }
    if (difference > NOISE * BAND * COLUMNS + RESAMPLING * detail) return;
    merit += RESAMPLING * detail - difference;
  }
  return merit;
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
