import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { SetupError } from '../settings.ts';
import type { Heads } from './classifier.ts';
import { Decisions } from './decision.ts';
import { ENCODER_LAYERS, ENCODER_MODEL } from './encoder-model.ts';
import { headOver } from './head.ts';
import { QUESTIONS } from './labels.ts';

export const WEIGHTS_FOLDER = new URL('../../weights/', import.meta.url);
export const WEIGHTS_FILES = {
  lexical: 'lexical-head.bin',
  contextual: 'contextual-head.bin',
  decisions: 'decisions.json',
};
export const MANIFEST_FILE = 'manifest.json';

/** What weights must have been trained for, to mean anything to this code. */
export const TRAINED_FOR = {
  encoder: { repo: ENCODER_MODEL.repo, revision: ENCODER_MODEL.revision, layers: ENCODER_LAYERS },
  labels: QUESTIONS,
};

export const sha256 = (bytes: Uint8Array | string): string =>
  createHash('sha256').update(bytes).digest('hex');

/** Reads what training wrote, and refuses it unless it agrees with its manifest and with this code. */
export async function loadWeights(folder = WEIGHTS_FOLDER): Promise<{ heads: Heads; decisions: Decisions }> {
  const read = (name: string) => readFile(new URL(name, folder));
  const refusal = (fault: string) =>
    new SetupError(`The judge's weights ${fault}. Reinstall, or in a checkout run \`npm run train\`.`);

  const { encoder, labels, checksums } = JSON.parse(String(await read(MANIFEST_FILE)));
  if (!isDeepStrictEqual(encoder, TRAINED_FOR.encoder)) throw refusal('were trained on another encoder');
  if (JSON.stringify(labels) !== JSON.stringify(TRAINED_FOR.labels))
    throw refusal('were trained for other labels');

  async function verified(name: string): Promise<Buffer> {
    const bytes = await read(name);
    if (sha256(bytes) !== checksums[name]) throw refusal(`in ${name} do not match their manifest`);
    return bytes;
  }
  const head = async (name: string) =>
    headOver(new Float32Array(new Uint8Array(await verified(name)).buffer));
  return {
    heads: { lexical: await head(WEIGHTS_FILES.lexical), contextual: await head(WEIGHTS_FILES.contextual) },
    decisions: new Decisions(JSON.parse(String(await verified(WEIGHTS_FILES.decisions)))),
  };
}
