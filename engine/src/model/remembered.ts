import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import envPaths from 'env-paths';

/** Apart from MODELS_DIR, which may be read-only. Deleting it costs one slow start. */
const folder = () => envPaths('trust-check-startup', { suffix: '' }).cache;

/**
 * What `derive` makes of a file, kept under `name` until the file changes. A new format needs a new name.
 * Where nothing can be kept, it is derived each time.
 */
export async function remembered<Value>(
  name: string,
  source: string,
  derive: () => Promise<Value>,
): Promise<Value> {
  const { size, ino, mtimeNs, ctimeNs } = await stat(source, { bigint: true });
  const identity = [resolve(source), size, ino, mtimeNs, ctimeNs].join();
  const path = join(folder(), name);
  const kept = await readFile(path)
    .then((bytes) => deserialize(bytes) as { identity: string; value: Value })
    .catch(() => undefined);
  if (kept?.identity === identity) return kept.value;

  const value = await derive();
  const partial = `${path}.${randomUUID()}`;
  try {
    await mkdir(folder(), { recursive: true });
    await writeFile(partial, serialize({ identity, value }), { flush: true });
    await rename(partial, path);
  } catch {
    await rm(partial, { force: true }).catch(() => {});
  }
  return value;
}
