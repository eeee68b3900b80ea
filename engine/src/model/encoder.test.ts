import { copyFileSync, mkdtempSync, rmSync, symlinkSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { engineSettings, parseSettings, SetupError } from '../settings.ts';
import { ENCODER_MODEL, ENCODER_WIDTH } from './encoder-model.ts';
import { openEncoder } from './encoder.ts';
import { fetchModel } from './hub.ts';

const folder = await fetchModel(ENCODER_MODEL, parseSettings(engineSettings, process.env));

/**
 * From Python's tokenizers and a plain NumPy BERT in float64, after eight layers: the first three values of the
 * first token, values 190 to 192 of the middle one, and the last three of the last.
 */
const REFERENCE = [
  {
    text: 'zelle only',
    ids: [0, 97, 2118, 4734, 2],
    first: [0.01051, 0.00533, -0.00765],
    middle: [-0.16949, -0.1533, 0.47859],
    last: [0.18258, 0.95571, 0.16047],
  },
  {
    text: 'nur überweisung vorab, keine abholung: 1.299,00 € 🙂',
    ids: [
      0, 1649, 1659, 33824, 1619, 1248, 2055, 4, 6731, 1563, 497, 11898, 12, 615, 4235, 99543, 2505, 3143, 2,
    ],
    first: [0.00728, 0.00781, -0.00406],
    middle: [0.08188, -0.01474, -0.24053],
    last: [0.00974, -0.01485, -0.00468],
  },
  {
    text: 'envío gratis',
    ids: [0, 124419, 1798, 2],
    first: [0.01087, 0.00543, -0.00901],
    middle: [-0.34118, -0.11096, 0.76209],
    last: [-0.11775, 0.73633, 0.11093],
  },
];

test('the graph gives the reference values, also for short texts padded in one batch with a long one', async () => {
  const { tokenize, encode } = await openEncoder(folder, 2);
  const sequences = REFERENCE.map(({ text }) => tokenize(text));
  expect(sequences).toEqual(REFERENCE.map(({ ids }) => ids));

  (await encode(sequences)).forEach((vectors, index) => {
    const { ids, first, middle, last } = REFERENCE[index];
    const at = (ids.length >> 1) * ENCODER_WIDTH + 190;
    expect([...vectors.slice(0, 3), ...vectors.slice(at, at + 3), ...vectors.slice(-3)]).toEqual(
      [...first, ...middle, ...last].map((value) => expect.closeTo(value, 4)),
    );
  });
});

test('weights that are cut short under a running encoder stop it', async () => {
  const copy = mkdtempSync(join(tmpdir(), 'encoder-'));
  vi.stubEnv('XDG_CACHE_HOME', copy);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    rmSync(copy, { recursive: true });
  });
  copyFileSync(join(folder, 'model.safetensors'), join(copy, 'model.safetensors'));
  symlinkSync(join(folder, 'tokenizer.json'), join(copy, 'tokenizer.json'));
  const { tokenize, lookUp, encode } = await openEncoder(copy, 2);
  const ids = tokenize('Gift cards only');
  await encode([ids]);

  truncateSync(join(copy, 'model.safetensors'), 400_000_000);
  expect(() => lookUp(ids)).toThrow(SetupError);
  await expect(encode([ids])).rejects.toThrow('cut short');
  await expect(openEncoder(copy, 2)).rejects.toThrow('cut short');
});
