import { join } from 'node:path';
import type { EvidenceBox } from '#contract';
import { readJsonLines, readUnzipped } from '../data/real-text.ts';

/** A line of a folder's cases.jsonl: see docs/training.md. */
export interface Labels {
  id: string;
  input: 'link' | 'screenshot';
  url?: string | null;
  lang?: string;
  /** The right answer, or several with the best first. */
  verdict: string | string[];
  flags?: string[];
  tolerated?: string[];
  /** The only categories that were labelled, if not all. */
  scored?: string[];
  evidence?: { category: string; text?: string; box?: EvidenceBox }[];
  item?: string;
  price?: string | number;
}

export interface TestCase extends Labels {
  bytes(): Promise<Uint8Array>;
}

export function casesInFolder(folder: string): TestCase[] {
  type Row = Labels & { file: string; plant?: { at: number; html: string } };
  return readJsonLines<Row>(join(folder, 'cases.jsonl')).map(({ file, plant, ...labels }) => ({
    ...labels,
    async bytes() {
      const bytes = readUnzipped(join(folder, file));
      return plant
        ? Buffer.concat([bytes.subarray(0, plant.at), Buffer.from(plant.html), bytes.subarray(plant.at)])
        : bytes;
    },
  }));
}
