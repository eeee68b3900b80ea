import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { Problem } from '#contract';

const MAX_MEGABYTES = 64;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

const FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

/** Reads by stream, so that a pipe works and a film given by mistake is not loaded whole. */
export async function readBytes(path: string): Promise<Buffer> {
  let bytes: Buffer;
  try {
    bytes = await buffer(createReadStream(path, { end: MAX_BYTES }));
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    throw new Problem('invalid_request', `Cannot read ${path}: ${FAULTS[code] ?? code}.`);
  }
  if (bytes.length > MAX_BYTES) throw new Problem('too_large', `${path} is larger than ${MAX_MEGABYTES} MB.`);
  return bytes;
}
