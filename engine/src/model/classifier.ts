import { readFile } from 'node:fs/promises';
import { weightsFile } from '../lexicon/data-file.ts';
import { modelFolder, type ModelSettings } from './hub.ts';
import { openMultiply } from './matrix.ts';
import { ENCODER_MODEL } from './encoder-model.ts';
import { openEncoder } from './encoder.ts';
import { headOver, score } from './head.ts';
import type { Scores } from './labels.ts';

export const HEAD_FILES = { skim: weightsFile('skim-head.bin'), study: weightsFile('study-head.bin') };

export interface Classifier {
  /** A quick opinion from the words alone, good for choosing what to study. */
  skim(texts: string[]): Promise<Scores[]>;
  /** The encoder's opinion, which takes about thirty times as long. */
  study(texts: string[], signal?: AbortSignal): Promise<Scores[]>;
}

async function loadHead(file: URL) {
  return headOver(new Float32Array(new Uint8Array(await readFile(file)).buffer));
}

/** Listings repeat themselves, and each text needs scoring only once. */
async function onceEach(
  texts: string[],
  scoreAll: (distinct: string[]) => Promise<Scores[]>,
): Promise<Scores[]> {
  const distinct = [...new Set(texts)];
  const scores = await scoreAll(distinct);
  const byText = new Map(distinct.map((text, index) => [text, scores[index]!]));
  return texts.map((text) => byText.get(text)!);
}

export async function openClassifier(settings: ModelSettings, threads: number): Promise<Classifier> {
  const [{ tokenize, lookUp, encode }, multiply, skimHead, studyHead] = await Promise.all([
    openEncoder(modelFolder(ENCODER_MODEL, settings), threads),
    openMultiply(threads),
    loadHead(HEAD_FILES.skim),
    loadHead(HEAD_FILES.study),
  ]);
  return {
    skim: (texts) =>
      onceEach(texts, (distinct) => score(skimHead, distinct.map(tokenize).map(lookUp), multiply)),
    study: (texts, signal) =>
      onceEach(texts, async (distinct) =>
        score(studyHead, await encode(distinct.map(tokenize), signal), multiply),
      ),
  };
}
