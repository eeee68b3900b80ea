import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { engineSettings, parseSettings } from '../settings.ts';
import { ENCODER_MODEL } from './encoder-model.ts';
import { fetchModel } from './hub.ts';
import { openTokenizer } from './tokenizer.ts';

const path = join(
  await fetchModel(ENCODER_MODEL, parseSettings(engineSettings, process.env)),
  'tokenizer.json',
);
const library = new Tokenizer(JSON.parse(readFileSync(path, 'utf8')), {});
// The second opening reads what the first one kept.
await openTokenizer(path);
const idsOf = await openTokenizer(path);

test('gives the library’s ids for lines of the corpus', () => {
  const folder = join(import.meta.dirname, '../../corpus/train/passages');
  const lines = readdirSync(folder).flatMap((name) =>
    readFileSync(join(folder, name), 'utf8').split('\n').slice(0, 20),
  );
  expect(lines.length).toBeGreaterThan(1000);
  expect(lines.filter((line) => idsOf(line).join() !== library.encode(line).ids.join())).toEqual([]);
});

test('gives the library’s ids for any characters, special tokens and ties', () => {
  const odd = fc.constantFrom(
    '<s>',
    '</s>',
    '<unk>',
    '<mask>',
    '＜unk＞',
    '＜s＞',
    ' ',
    '▁',
    '0000',
    '!!!!!',
    '𒀀',
    '\ud83d',
  );
  const piece = fc.oneof(odd, fc.string(), fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      expect(idsOf(pieces.join(''))).toEqual(library.encode(pieces.join('')).ids);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
