import { join } from 'node:path';
import { modelFolder, type ModelSettings } from '../../../model/hub.ts';
import { openSession } from '../../../model/runtime.ts';
import { flooder } from '../flood.ts';
import { boundsOf, overlapX, type Rect, type Region, sharesRow } from '../geometry.ts';
import { DETECTOR, RECOGNISER } from '../models.ts';
import type { Picture } from '../picture.ts';
import { readBoxedDigits } from './boxed-digits.ts';
import { mapText } from './detector.ts';
import { findQuarterTurns, turnedBy } from './orientation.ts';
import { narrowingFirst, readAlphabet, type Recognise, recogniser } from './recogniser.ts';
import { findRegions } from './regions.ts';
import { stripWidth } from './strip.ts';
import { unreadShare } from './unread.ts';
import { readWords, type SeenWord } from './words.ts';

/** Reading stops after this many strip columns, some 10,000 characters, which bounds the time on a wall of text. */
export const MAX_COLUMNS = 150_000;
/** About two screens full of text. Past it, long lines are narrowed to save time. */
const MANY_COLUMNS = 40_000;
/** What one more run of the model costs, in columns. */
const COLUMNS_PER_RUN = 48;

/** How many bare numbers are looked at for boxes around them, which bounds the time on a calendar. */
const MAX_COUNTERS = 40;

export interface SeenText {
  /** The words of each stretch of text that was found, left to right. */
  pieces: SeenWord[][];
  /** The clockwise slant that most lines share, in radians. */
  skew: number;
  /** The share of the lines' length that gave no sure words: blurred, in a script the model lacks, or past the budget. */
  unread: number;
  /** The strip columns that were spent. */
  columns: number;
  /** The allowed columns ran out before the last line. */
  isCutShort: boolean;
}

export type Ocr = (
  picture: Picture,
  options?: { maxColumns?: number; signal?: AbortSignal },
) => Promise<SeenText>;

export interface OcrFiles {
  detector: string;
  recogniser: string;
  alphabet: string;
}

export const ocrFiles = (settings: ModelSettings): OcrFiles => ({
  detector: join(modelFolder(DETECTOR, settings), 'inference.onnx'),
  recogniser: join(modelFolder(RECOGNISER, settings), 'inference.onnx'),
  alphabet: join(modelFolder(RECOGNISER, settings), 'inference.yml'),
});

export async function openOcr(files: OcrFiles, threads: number): Promise<Ocr> {
  // Every input has a new shape, and a memory plan would be kept for each.
  const options = { enableMemPattern: false };
  // An arena would keep the detector's peak, and add to it for each new shape.
  const detector = await openSession(files.detector, threads, { ...options, enableCpuMemArena: false });
  const recognise = recogniser(
    await openSession(files.recogniser, threads, options),
    await readAlphabet(files.alphabet),
  );

  return async (picture, { maxColumns = MAX_COLUMNS, signal } = {}) => {
    const { regions, skew } = findRegions(await mapText(detector, picture, signal), picture.width);
    const quarters = await findQuarterTurns(picture, regions, recognise);
    const pieces: SeenWord[][] = [];
    const upright = regions.map((found) => turnedBy(found, quarters));
    let columns = 0;
    const counted: Recognise = (strip) => {
      columns += strip.width + COLUMNS_PER_RUN;
      return recognise(strip);
    };
    const isLong = upright.reduce((sum, region) => sum + stripWidth(region), 0) > MANY_COLUMNS;
    for (const region of upright) {
      signal?.throwIfAborted();
      if (columns > maxColumns) break;
      pieces.push(await readWords(picture, region, isLong ? narrowingFirst(counted) : counted));
    }
    const isCutShort = pieces.length < upright.length;
    const unread = unreadShare(upright, pieces);
    return {
      pieces: await withBoxedDigits(picture, upright, pieces, recognise),
      skew: skew + (quarters * Math.PI) / 2,
      unread,
      columns,
      isCutShort,
    };
  };
}

/** Replaces what was read of each row of boxed digits with a reading of its boxes one by one. */
async function withBoxedDigits(
  picture: Picture,
  regions: Region[],
  pieces: SeenWord[][],
  recognise: Recognise,
) {
  const flood = flooder(picture.width, picture.height);
  const timers: { row: Rect; words: SeenWord[] }[] = [];
  const isReplaced = (region: Region) =>
    timers.some(
      ({ row }) => sharesRow(row, boundsOf(region)) && overlapX(row, boundsOf(region)) > 0.7 * region.width,
    );
  const counters = regions.filter(
    ({ angle }, index) =>
      angle === 0 && /^[\d:]+$/.test(pieces[index]?.map(({ text }) => text).join('') ?? ''),
  );
  for (const region of counters.slice(0, MAX_COUNTERS)) {
    if (isReplaced(region)) continue;
    const timer = await readBoxedDigits(picture, region, flood, (box) => readWords(picture, box, recognise));
    if (timer) timers.push(timer);
  }
  return [
    ...pieces.filter((_, index) => !isReplaced(regions[index]!)),
    ...timers.flatMap(({ words }) => words.map((word) => [word])),
  ];
}
