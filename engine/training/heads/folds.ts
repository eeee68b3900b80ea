import { fork } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { Heads } from '../../src/model/classifier.ts';
import { headOver } from '../../src/model/head.ts';
import { sha256 } from '../../src/model/weights.ts';
import { FOLDS } from '../data/hashing.ts';
import { CACHE_FOLDER, type Vectors } from '../vectors.ts';
import type { Example } from './examples.ts';
import type { Plan, TokenisedExample } from './fit.ts';

const PLANS: Record<keyof Heads, Plan> = {
  lexical: { units: 128, epochs: 5 },
  contextual: { units: 640, epochs: 11 },
};
const FITTING_CODE = ['fit.ts', 'gradient.ts', 'standardise.ts', '../adam.ts'];

export interface FoldJob {
  examples: TokenisedExample[];
  plans: typeof PLANS;
  seed: number;
}
export type FoldResult = Record<keyof Heads, Float32Array>;

export const hashOfExamples = (examples: Example[]): string =>
  sha256(examples.map(({ text, target, split }) => `${split} ${target.join('')} ${text}`).join('\n'));

function inProcess(job: FoldJob): Promise<FoldResult> {
  const child = fork(new URL('fit-process.ts', import.meta.url), { serialization: 'advanced' });
  child.send(job);
  return new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('close', (code) => reject(new Error(`Fitting a fold ended with code ${code}.`)));
  });
}

/** For each fold, heads that were trained on all the others. They are kept until the data or the code changes. */
export async function fitFolds(examples: Example[], { tokenize }: Vectors): Promise<Heads[]> {
  const code = FITTING_CODE.map((name) => readFileSync(new URL(name, import.meta.url), 'utf8'));
  const key = sha256(JSON.stringify([hashOfExamples(examples), PLANS, code]));
  const file = join(CACHE_FOLDER, 'heads.bin');
  let kept: { key: string; results: FoldResult[] } | undefined = existsSync(file)
    ? deserialize(readFileSync(file))
    : undefined;

  if (kept?.key !== key) {
    const fitWithout = (fold: number) =>
      inProcess({
        examples: examples
          .filter(({ split }) => split !== fold && split !== 'dev')
          .map(({ text, target, isAssumed }) => ({ ids: tokenize(text), target, isAssumed })),
        plans: PLANS,
        seed: fold + 1,
      });
    kept = { key, results: await Promise.all(Array.from({ length: FOLDS }, (_, fold) => fitWithout(fold))) };
    writeFileSync(file, serialize(kept));
  }
  return kept.results.map(({ lexical, contextual }) => ({
    lexical: headOver(Float32Array.from(lexical)),
    contextual: headOver(Float32Array.from(contextual)),
  }));
}
