import { join } from 'node:path';
import { type Classifier, type Heads, onceEach } from '../src/model/classifier.ts';
import { ENCODER_MODEL } from '../src/model/encoder-model.ts';
import { openEncoder } from '../src/model/encoder.ts';
import { joined, score } from '../src/model/head.ts';
import { fetchModel } from '../src/model/hub.ts';
import type { Scores } from '../src/model/labels.ts';
import { openMultiply } from '../src/model/matrix.ts';
import { engineSettings, parseSettings } from '../src/settings.ts';
import { EncodingCache } from './encoding-cache.ts';

const settings = parseSettings(engineSettings, process.env);

/** Where encodings and fitted heads wait for the next run: beside the models. */
export const CACHE_FOLDER = join(settings.MODELS_DIR, '..', 'encodings');

function remembered<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => known.get(key) ?? known.set(key, compute(key)).get(key)!;
}

/** The encoder as training uses it, doing nothing twice. */
export async function openVectors(threads: number) {
  const encoder = await openEncoder(await fetchModel(ENCODER_MODEL, settings), threads);
  const cache = new EncodingCache(encoder, CACHE_FOLDER);
  const multiply = await openMultiply(threads);
  const tokenize = remembered(encoder.tokenize);
  const wordVector = remembered((id: number) => encoder.lookUp([id]));
  const vectorsOf = {
    lexical: (ids: number[]) => joined(ids.map(wordVector)),
    contextual: (ids: number[]) => cache.read(ids),
  };

  function classifierOf(heads: Heads): Classifier {
    const scorer = (kind: keyof Heads) => {
      const known = new Map<string, Scores>();
      const scoreAll = async (texts: string[]) => {
        const sequences = texts.map(tokenize);
        if (kind === 'contextual') await cache.fill(sequences);
        return score(heads[kind], sequences, vectorsOf[kind], multiply);
      };
      return (texts: string[]) => onceEach(texts, scoreAll, known);
    };
    return { lexical: scorer('lexical'), contextual: scorer('contextual') };
  }

  return { tokenize, cache, multiply, vectorsOf, classifierOf };
}

export type Vectors = Awaited<ReturnType<typeof openVectors>>;
