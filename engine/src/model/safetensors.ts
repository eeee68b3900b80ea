import { fstatSync, openSync, readSync } from 'node:fs';
import { SetupError } from '../settings.ts';

interface Entry {
  shape: number[];
  data_offsets: [number, number];
}

/** Reads float32 tensors from a safetensors file as they are needed, so that unused ones take no memory. */
export class WeightsFile {
  readonly #path: string;
  readonly #size: number;
  readonly #file: number;
  readonly #entries: Record<string, Entry>;
  readonly #dataStart: number;

  constructor(path: string) {
    this.#path = path;
    this.#file = openSync(path, 'r');
    const headerLength = Number(this.#bytes(0, 8).readBigUInt64LE());
    this.#entries = JSON.parse(this.#bytes(8, headerLength).toString());
    this.#dataStart = 8 + headerLength;
    this.#size =
      this.#dataStart +
      Math.max(...Object.values(this.#entries).map((entry) => entry.data_offsets?.[1] ?? 0));
    this.assertWhole();
  }

  /** The file is read for as long as the process runs, and may be cut short or copied over meanwhile. */
  assertWhole(): void {
    if (fstatSync(this.#file).size < this.#size) throw this.#cutShort();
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
    this.#fill(row, this.#dataStart + start + index * row.byteLength);
    return row;
  }

  #entry(name: string): Entry {
    const entry = this.#entries[name];
    if (!entry) throw new Error(`The weights hold no tensor named ${name}`);
    return entry;
  }

  #bytes(position: number, length: number): Buffer {
    const bytes = Buffer.alloc(length);
    this.#fill(bytes, position);
    return bytes;
  }

  #fill(target: NodeJS.ArrayBufferView, position: number): void {
    if (readSync(this.#file, target, 0, target.byteLength, position) < target.byteLength)
      throw this.#cutShort();
  }

  #cutShort(): SetupError {
    return new SetupError(`The model file ${this.#path} is cut short. Start again to download it anew.`);
  }
}
