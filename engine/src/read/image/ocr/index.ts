import { join } from 'node:path';
import { modelFolder, type ModelSettings } from '../../../model/hub.ts';
import { openSession } from '../../../model/runtime.ts';
import { DETECTOR, RECOGNISER } from '../models.ts';
import type { Picture } from '../picture.ts';
import { mapText } from './detector.ts';
import { findQuarterTurns, turnedBy } from './orientation.ts';
import { readAlphabet, recogniser } from './recogniser.ts';
import { findRegions } from './regions.ts';
import { stripWidth } from './strip.ts';
import { unreadShare } from './unread.ts';
import { readWords, type SeenWord } from './words.ts';

/** Reading stops after this many strip columns, some 4,500 characters, which bounds the time on a wall of text. */
const COLUMN_BUDGET = 80_000;
/** What one more run of the model costs, in columns. */
const COLUMNS_PER_RUN = 48;

export interface SeenText {
  /** The words of each stretch of text that was found, left to right. */
  pieces: SeenWord[][];
  /** The clockwise slant that most lines share, in radians. */
  skew: number;
  /** The share of the lines' length that gave no sure words: blurred, in a script the model lacks, or past the budget. */
  unread: number;
}

export type Ocr = (picture: Picture, signal?: AbortSignal) => Promise<SeenText>;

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
  const open = (path: string) => openSession(path, threads, { enableMemPattern: false });
  const detector = await open(files.detector);
  const recognise = recogniser(await open(files.recogniser), await readAlphabet(files.alphabet));

  return async (picture, signal) => {
    const { regions, skew } = findRegions(await mapText(detector, picture, signal), picture.width);
    const quarters = await findQuarterTurns(picture, regions, recognise);
    const pieces: SeenWord[][] = [];
    const upright = regions.map((found) => turnedBy(found, quarters));
    let budget = COLUMN_BUDGET;
    for (const region of upright) {
      signal?.throwIfAborted();
      budget -= stripWidth(region) + COLUMNS_PER_RUN;
      if (budget < 0) break;
      pieces.push(await readWords(picture, region, recognise));
    }
    return { pieces, skew: skew + (quarters * Math.PI) / 2, unread: unreadShare(upright, pieces) };
  };
}
