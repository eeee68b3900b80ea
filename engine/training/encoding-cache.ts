import { createHash } from 'node:crypto';
import { appendFileSync, fstatSync, ftruncateSync, mkdirSync, openSync, readSync } from 'node:fs';
import { join } from 'node:path';
import { ENCODER_LAYERS, ENCODER_MODEL, ENCODER_WIDTH } from '../src/model/encoder-model.ts';
import type { Encoder } from '../src/model/encoder.ts';

/** Values are stored as 16-bit whole numbers of this step, which halves the file. */
const STEP = 1 / 1024;
const KEY_BYTES = 12;
const HEADER_BYTES = KEY_BYTES + 2;
const TOKEN_BYTES = 2 * ENCODER_WIDTH;
const SEQUENCES_AT_ONCE = 1000;

const keyOf = (ids: number[]) => createHash('sha1').update(ids.join()).digest().toString('hex', 0, KEY_BYTES);

/** The encoder's outputs on disk, as records of a key, a token count and the vectors. Only one process may write at a time. */
export class EncodingCache {
  readonly #encoder: Encoder;
  readonly #file: number;
  readonly #offsets = new Map<string, number>();
  #size = 0;

  constructor(encoder: Encoder, folder: string) {
    this.#encoder = encoder;
    mkdirSync(folder, { recursive: true });
    this.#file = openSync(join(folder, `${ENCODER_MODEL.revision}-${ENCODER_LAYERS}.bin`), 'a+');
    const { size } = fstatSync(this.#file);
    const header = Buffer.alloc(HEADER_BYTES);
    while (readSync(this.#file, header, 0, HEADER_BYTES, this.#size) === HEADER_BYTES) {
      const end = this.#size + HEADER_BYTES + header.readUInt16LE(KEY_BYTES) * TOKEN_BYTES;
      if (end > size) break;
      this.#offsets.set(header.toString('hex', 0, KEY_BYTES), this.#size + HEADER_BYTES);
      this.#size = end;
    }
    // An interrupted run may have left half a record.
    if (this.#size < size) ftruncateSync(this.#file, this.#size);
  }

  /** Encodes the sequences that are not stored yet. */
  async fill(sequences: number[][], onProgress?: (done: number, total: number) => void): Promise<void> {
    const missing = [...new Map(sequences.map((ids) => [keyOf(ids), ids]))].filter(
      ([key]) => !this.#offsets.has(key),
    );
    for (let from = 0; from < missing.length; from += SEQUENCES_AT_ONCE) {
      onProgress?.(from, missing.length);
      const batch = missing.slice(from, from + SEQUENCES_AT_ONCE);
      const encoded = await this.#encoder.encode(batch.map(([, ids]) => ids));
      batch.forEach(([key], index) => this.#append(key, encoded[index]!));
    }
  }

  /** A stored sequence's token vectors. */
  read(ids: number[]): Float32Array {
    const stored = new Int16Array(ids.length * ENCODER_WIDTH);
    readSync(this.#file, stored, 0, stored.byteLength, this.#offsets.get(keyOf(ids))!);
    const vectors = new Float32Array(stored.length);
    for (let i = 0; i < stored.length; i++) vectors[i] = stored[i]! * STEP;
    return vectors;
  }

  #append(key: string, vectors: Float32Array): void {
    const header = Buffer.alloc(HEADER_BYTES, key, 'hex');
    header.writeUInt16LE(vectors.length / ENCODER_WIDTH, KEY_BYTES);
    const stored = new Int16Array(vectors.length);
    for (let i = 0; i < stored.length; i++) stored[i] = Math.round(vectors[i]! / STEP);
    appendFileSync(this.#file, Buffer.concat([header, new Uint8Array(stored.buffer)]));
    this.#offsets.set(key, this.#size + HEADER_BYTES);
    this.#size += HEADER_BYTES + stored.byteLength;
  }
}
