import { openSync, readSync } from 'node:fs';

interface Entry {
  shape: number[];
  data_offsets: [number, number];
}

/** Reads float32 tensors from a safetensors file as they are needed, so that unused ones take no memory. */
export class WeightsFile {
  readonly #file: number;
  readonly #entries: Record<string, Entry>;
  readonly #dataStart: number;

  constructor(path: string) {
    this.#file = openSync(path, 'r');
    const headerLength = Number(this.#bytes(0, 8).readBigUInt64LE());
    this.#entries = JSON.parse(this.#bytes(8, headerLength).toString());
    this.#dataStart = 8 + headerLength;
  }

  tensor(name: string): { shape: number[]; bytes: Buffer } {
    const {
      shape,
      data_offsets: [start, end],
    } = this.#entry(name);
    return { shape, bytes: this.#bytes(this.#dataStart + start, end - start) };
  }

  row(name: string, index: number): Float32Array {
    const {
      shape,
      data_offsets: [start],
    } = this.#entry(name);
    const row = new Float32Array(shape[1]!);
    readSync(this.#file, row, 0, row.byteLength, this.#dataStart + start + index * row.byteLength);
    return row;
  }

  #entry(name: string): Entry {
    const entry = this.#entries[name];
    if (!entry) throw new Error(`The weights hold no tensor named ${name}`);
    return entry;
  }

  #bytes(position: number, length: number): Buffer {
    const bytes = Buffer.alloc(length);
    readSync(this.#file, bytes, 0, length, position);
    return bytes;
  }
}
