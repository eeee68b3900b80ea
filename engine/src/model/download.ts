import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { SingleBar } from 'cli-progress';
import { tryLock } from 'fs-native-extensions';
import { type Dispatcher, EnvHttpProxyAgent, fetch } from 'undici';

export interface Download {
  url: string;
  path: string;
  label: string;
  /** Sent to the address's own origin; `fetch` leaves it off after a redirect to any other. */
  token?: string;
  /** How long the server may stay silent. */
  timeoutMs: number;
  isIntact(path: string): Promise<boolean>;
}

const MAX_ATTEMPTS = 5;
const LOCK_POLL_MS = 200;

/** Fetches a file, going on from wherever an earlier try stopped. It gets its name only once it is intact. */
export async function download(job: Download): Promise<void> {
  const { path, timeoutMs } = job;
  await mkdir(dirname(path), { recursive: true });
  // Two servers may start at once. The system frees the lock of one that is killed.
  const lock = await open(`${path}.lock`, 'a+');
  const dispatcher = new EnvHttpProxyAgent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  try {
    while (!tryLock(lock.fd)) await sleep(LOCK_POLL_MS);
    if (!(await job.isIntact(path))) await complete(job, dispatcher);
    await sweep(path);
  } finally {
    await dispatcher.destroy();
    await lock.close();
    await rm(`${path}.lock`, { force: true });
  }
}

async function complete(job: Download, dispatcher: Dispatcher): Promise<void> {
  const partial = `${job.path}.part`;
  const sizeNow = () =>
    stat(partial).then(
      ({ size }) => size,
      () => 0,
    );
  for (let attempt = 1; ; attempt++) {
    const from = await sizeNow();
    try {
      await fetchRest(job, partial, from, dispatcher);
    } catch (error) {
      // Only a connection that brought something is worth another try.
      if (attempt < MAX_ATTEMPTS && (await sizeNow()) > from) continue;
      throw error;
    }
    if (await job.isIntact(partial)) return rename(partial, job.path);
    await rm(partial);
    if (from === 0 || attempt >= MAX_ATTEMPTS) throw new Error('the download does not match its checksum');
  }
}

async function fetchRest(
  { url, label, token }: Download,
  partial: string,
  from: number,
  dispatcher: Dispatcher,
) {
  const { status, ok, headers, body } = await fetch(url, {
    dispatcher,
    headers: {
      'accept-encoding': 'identity',
      ...(from > 0 && { range: `bytes=${from}-` }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  // Nothing lies past what is here.
  if (status === 416 && from > 0) return body?.cancel();
  if (!ok || !body) throw new Error(`the hub answered ${status}`);

  const kept = status === 206 ? from : 0;
  const bar = new SingleBar({ format: `[{bar}] {percentage}% ${label}`, barsize: 24, noTTYOutput: true });
  bar.start(kept + (Number(headers.get('content-length')) || 1), kept);
  try {
    await pipeline(
      body,
      async function* (chunks: AsyncIterable<Uint8Array>) {
        for await (const chunk of chunks) {
          bar.increment(chunk.length);
          yield chunk;
        }
      },
      createWriteStream(partial, { flags: kept > 0 ? 'a' : 'w' }),
    );
  } finally {
    bar.stop();
  }
}

async function sweep(path: string): Promise<void> {
  const isLeftover = (name: string) => name.startsWith(`${basename(path)}.`) && name.endsWith('.part');
  for (const name of (await readdir(dirname(path))).filter(isLeftover)) {
    await rm(join(dirname(path), name), { force: true });
  }
}
