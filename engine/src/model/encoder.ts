import { join } from 'node:path';
import { openSession, Tensor } from './runtime.ts';
import { WeightsFile } from './safetensors.ts';
import { encoderGraph } from './encoder-graph.ts';
import { ENCODER_WIDTH as WIDTH } from './encoder-model.ts';
import { joined } from './head.ts';
import { modelInput } from './model-input.ts';
import { openTokenizer } from './tokenizer.ts';

const MAX_TOKENS = 96;
/** Well past what those tokens can span, at 16 characters each. */
const MAX_CHARACTERS = 2500;
const BATCH_TOKENS = 256;

export interface Encoder {
  tokenize(text: string): number[];
  /** The tokens' vectors out of context, which cost next to nothing. */
  lookUp(ids: number[]): Float32Array;
  /** For each token sequence, its tokens' vectors one after another. */
  encode(sequences: number[][], signal?: AbortSignal): Promise<Float32Array[]>;
}

export async function openEncoder(folder: string, threads: number): Promise<Encoder> {
  const weights = new WeightsFile(join(folder, 'model.safetensors'));
  const session = await openSession(encoderGraph(weights), threads);
  const idsOf = await openTokenizer(join(folder, 'tokenizer.json'));

  const segment = weights.row('embeddings.token_type_embeddings.weight', 0);
  const positions = Array.from({ length: MAX_TOKENS }, (_, position) =>
    weights.row('embeddings.position_embeddings.weight', position).map((value, i) => value + segment[i]!),
  );

  const wordVector = (id: number) => weights.row('embeddings.word_embeddings.weight', id);

  async function encodeBatch(batch: number[][]): Promise<Float32Array[]> {
    const longest = Math.max(...batch.map((ids) => ids.length));
    const embedded = new Float32Array(batch.length * longest * WIDTH);
    batch.forEach((ids, row) =>
      ids.forEach((id, position) => {
        const word = wordVector(id);
        const offset = (row * longest + position) * WIDTH;
        for (let i = 0; i < WIDTH; i++) embedded[offset + i] = word[i]! + positions[position]![i]!;
      }),
    );
    const { output } = await session.run({
      embedded: new Tensor('float32', embedded, [batch.length, longest, WIDTH]),
      lengths: new Tensor(
        'int32',
        Int32Array.from(batch, (ids) => ids.length),
      ),
    });
    const vectors = output!.data as Float32Array;
    return batch.map((ids, row) =>
      vectors.subarray(row * longest * WIDTH, (row * longest + ids.length) * WIDTH),
    );
  }

  return {
    tokenize: (text) => idsOf(modelInput(text).slice(0, MAX_CHARACTERS)).slice(0, MAX_TOKENS),

    lookUp(ids) {
      weights.assertWhole();
      return joined(ids.map(wordVector));
    },

    async encode(sequences, signal) {
      weights.assertWhole();
      // Sequences of like length share a batch, so that little is spent on padding.
      const waiting = sequences
        .map((ids, index) => ({ ids, index }))
        .sort((a, b) => b.ids.length - a.ids.length);
      const results = new Array<Float32Array>(sequences.length);
      while (waiting[0]) {
        signal?.throwIfAborted();
        const batch = waiting.splice(0, Math.ceil(BATCH_TOKENS / waiting[0].ids.length));
        const vectors = await encodeBatch(batch.map(({ ids }) => ids));
        batch.forEach(({ index }, row) => (results[index] = vectors[row]!));
      }
      return results;
    },
  };
}
