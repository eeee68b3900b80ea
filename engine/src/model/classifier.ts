import { ENCODER_MODEL } from './encoder-model.ts';
import { openEncoder } from './encoder.ts';
import { type Head, score } from './head.ts';
import { modelFolder, type ModelSettings } from './hub.ts';
import type { Scores } from './labels.ts';
import { openMultiply } from './matrix.ts';

export interface Heads {
  lexical: Head;
  contextual: Head;
}

export interface Classifier {
  /** Scores from the words out of context, cheap enough for every passage of a long page. */
  lexical(texts: string[]): Promise<Scores[]>;
  /** Scores from the encoder, which takes about fifty times as long. */
  contextual(texts: string[], signal?: AbortSignal): Promise<Scores[]>;
}

/** Listings repeat themselves, and each text needs scoring only once. */
export async function onceEach(
  texts: string[],
  scoreAll: (distinct: string[]) => Promise<Scores[]>,
  known = new Map<string, Scores>(),
): Promise<Scores[]> {
  const distinct = [...new Set(texts)].filter((text) => !known.has(text));
  (await scoreAll(distinct)).forEach((scores, index) => known.set(distinct[index]!, scores));
  return texts.map((text) => known.get(text)!);
}

export async function openClassifier(
  heads: Heads,
  settings: ModelSettings,
  threads: number,
): Promise<Classifier> {
  const [{ tokenize, lookUp, encode }, multiply] = await Promise.all([
    openEncoder(modelFolder(ENCODER_MODEL, settings), threads),
    openMultiply(threads),
  ]);
  return {
    lexical: (texts) =>
      onceEach(texts, (distinct) => score(heads.lexical, distinct.map(tokenize), lookUp, multiply)),
    contextual: (texts, signal) =>
      onceEach(texts, async (distinct) =>
        score(heads.contextual, await encode(distinct.map(tokenize), signal), (vectors) => vectors, multiply),
      ),
  };
}
