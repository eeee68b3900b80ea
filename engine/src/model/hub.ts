import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { SingleBar } from 'cli-progress';
import { type EngineSettings, SetupError } from '../settings.ts';

export interface ModelFile {
  name: string;
  sha256: string;
}

export interface ModelSpec {
  repo: string;
  revision: string;
  files: ModelFile[];
}

export type ModelSettings = Pick<EngineSettings, 'MODELS_DIR' | 'HF_ENDPOINT'>;

export class ModelUnavailable extends SetupError {}

export const modelFolder = (spec: ModelSpec, settings: ModelSettings): string =>
  join(settings.MODELS_DIR, spec.repo);

/** Returns the model's folder once every file in it matches its checksum, downloading those that do not. */
export async function fetchModel(spec: ModelSpec, settings: ModelSettings): Promise<string> {
  const folder = modelFolder(spec, settings);
  for (const file of spec.files) {
    const path = join(folder, file.name);
    if (existsSync(path) && (await checksum(path)) === file.sha256) continue;

    const url = `${settings.HF_ENDPOINT.replace(/\/$/, '')}/${spec.repo}/resolve/${spec.revision}/${file.name}`;
    try {
      await download(url, path, file.sha256, `${spec.repo} ${file.name}`);
    } catch (cause) {
      throw new ModelUnavailable(
        `Could not get the model ${spec.repo} (${cause instanceof Error ? cause.message : String(cause)}).\n` +
          `Check the connection, set HF_ENDPOINT to a mirror, or save ${url}\n` +
          `as ${path} (SHA-256 ${file.sha256}). MODELS_DIR sets that folder.`,
        { cause },
      );
    }
  }
  return folder;
}

export async function checksum(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash);
  return hash.digest('hex');
}

async function download(url: string, path: string, sha256: string, label: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok || !response.body) throw new Error(`the hub answered ${response.status}`);

  await mkdir(dirname(path), { recursive: true });
  // A name of its own, so that two servers starting at once cannot corrupt each other's download.
  const partial = `${path}.${randomUUID()}.part`;
  const bar = new SingleBar({ format: `[{bar}] {percentage}% ${label}`, barsize: 24, noTTYOutput: true });
  bar.start(Number(response.headers.get('content-length')) || 1, 0);
  try {
    await pipeline(
      response.body,
      async function* (chunks: AsyncIterable<Uint8Array>) {
        for await (const chunk of chunks) {
          bar.increment(chunk.length);
          yield chunk;
        }
      },
      createWriteStream(partial),
    );
    if ((await checksum(partial)) !== sha256) throw new Error('the download does not match its checksum');
    await rename(partial, path);
  } finally {
    bar.stop();
    await rm(partial, { force: true });
  }
}
