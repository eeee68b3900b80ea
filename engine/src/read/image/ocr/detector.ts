import type { InferenceSession } from 'onnxruntime-node';
import { Tensor } from '../../../model/runtime.ts';
import type { Picture } from '../picture.ts';

const STRIDE = 32;
/** The model's memory grows with a tile's pixels. A phone's screen, or a desktop's at 1600 × 900, is one tile. */
const MAX_TILE_PIXELS = 1_500_000;
/** Rows that a tile sees beyond its share, so that no line is judged by half of its letters. */
const TILE_MARGIN = 64;
/** The faintest letters change a pixel by so many levels within so many rows. */
const CHANGE = { levels: 10, rows: 4 };
/** The model's input is blue, green, red, normalised in that order. */
const CHANNELS = [
  { offset: 2, mean: 0.485, spread: 0.229 },
  { offset: 1, mean: 0.456, spread: 0.224 },
  { offset: 0, mean: 0.406, spread: 0.225 },
];

/** For each pixel, from 0 to 255, how likely it is to lie in the core of a line of text. */
export async function mapText(
  session: InferenceSession,
  picture: Picture,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const { width, height } = picture;
  const map = new Uint8Array(width * height);
  for (const { start, end } of busyBands(picture).flatMap((band) => intoTiles(band, width))) {
    signal?.throwIfAborted();
    const top = Math.max(0, start - TILE_MARGIN);
    const tile = tileTensor(picture, top, Math.min(height, end + TILE_MARGIN));
    const likelihood = (await session.run({ x: tile }))[session.outputNames[0]!]!.data as Float32Array;
    const tileWidth = tile.dims[3]!;
    for (let y = start; y < end; y++) {
      for (let x = 0; x < width; x++) map[y * width + x] = 255 * likelihood[(y - top) * tileWidth + x]!;
    }
  }
  return map;
}

interface Band {
  start: number;
  end: number;
}

/** The rows in which anything changes from top to bottom. The rest can hold no text, and skip the model. */
function busyBands({ data, width, height }: Picture): Band[] {
  const bands: Band[] = [];
  const [row, step] = [3 * width, 3 * width * CHANGE.rows];
  for (let y = CHANGE.rows; y < height; y++) {
    let at = y * row;
    while (at < (y + 1) * row && Math.abs(data[at]! - data[at - step]!) < CHANGE.levels) at++;
    if (at === (y + 1) * row) continue;
    const last = bands.at(-1);
    if (last && y - last.end < 3 * TILE_MARGIN) last.end = Math.min(height, y + STRIDE);
    else bands.push({ start: Math.max(0, y - STRIDE), end: Math.min(height, y + STRIDE) });
  }
  return bands;
}

function intoTiles({ start, end }: Band, width: number): Band[] {
  const count = Math.ceil(((end - start) * width) / MAX_TILE_PIXELS);
  const edge = (index: number) => start + Math.round((index * (end - start)) / count);
  return Array.from({ length: count }, (_, index) => ({ start: edge(index), end: edge(index + 1) }));
}

/** Repeats the last row and column up to the sizes that the model accepts. */
function tileTensor({ data, width }: Picture, top: number, bottom: number) {
  const [rows, columns] = [Math.ceil((bottom - top) / STRIDE) * STRIDE, Math.ceil(width / STRIDE) * STRIDE];
  const values = new Float32Array(3 * rows * columns);
  let next = 0;
  for (const { offset, mean, spread } of CHANNELS) {
    const levels = Float32Array.from({ length: 256 }, (_, level) => (level / 255 - mean) / spread);
    for (let y = 0; y < rows; y++) {
      const row = 3 * width * Math.min(top + y, bottom - 1) + offset;
      for (let x = 0; x < columns; x++) values[next++] = levels[data[row + 3 * Math.min(x, width - 1)]!]!;
    }
  }
  return new Tensor('float32', values, [1, 3, rows, columns]);
}
