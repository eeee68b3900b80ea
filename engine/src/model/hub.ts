import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { type EngineSettings, SetupError } from '../settings.ts';
import { remembered } from './remembered.ts';

export interface ModelFile {
  name: string;
  sha256: string;
}

export interface ModelSpec {
  repo: string;
  revision: string;
  files: ModelFile[];
}

export type ModelSettings = Pick<
  EngineSettings,
  'MODELS_DIR' | 'HF_ENDPOINT' | 'HF_TOKEN' | 'HF_HUB_DOWNLOAD_TIMEOUT'
>;

export class ModelUnavailable extends SetupError {}

export const modelFolder = (spec: ModelSpec, settings: ModelSettings): string =>
  join(settings.MODELS_DIR, spec.repo);

/** Returns the model's folder once every file in it matches its checksum, downloading those that do not. */
export async function fetchModel(spec: ModelSpec, settings: ModelSettings): Promise<string> {
  const folder = modelFolder(spec, settings);
  for (const file of spec.files) {
    const path = join(folder, file.name);
    const isIntact = async (candidate: string) =>
      existsSync(candidate) &&
      (await remembered(file.sha256, candidate, () => checksum(candidate))) === file.sha256;
    if (await isIntact(path)) continue;

    const url = `${settings.HF_ENDPOINT.replace(/\/$/, '')}/${spec.repo}/resolve/${spec.revision}/${file.name}`;
    try {
      const { download } = await import('./download.ts');
      const [token, timeoutMs] = [settings.HF_TOKEN, 1000 * settings.HF_HUB_DOWNLOAD_TIMEOUT];
      await download({ url, path, label: `${spec.repo} ${file.name}`, token, timeoutMs, isIntact });
    } catch (cause) {
      throw new ModelUnavailable(
        `Could not get the model ${spec.repo} (${reasonOf(cause)}).\n` +
          `Check the connection, set HF_ENDPOINT to a mirror, or save ${url}\n` +
          `as ${path} (SHA-256 ${file.sha256}). MODELS_DIR sets that folder.`,
        { cause },
      );
    }
  }
  return folder;
}

async function checksum(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash);
  return hash.digest('hex');
}

/** `fetch` says only that it failed, and its cause says why. */
const reasonOf = (error: unknown): string =>
  error instanceof Error ? (error.cause ? reasonOf(error.cause) : error.message) : String(error);
