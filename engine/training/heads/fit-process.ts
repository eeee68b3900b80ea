// Fits the heads of one fold, in a process of its own so that the folds share the cores.
import { once } from 'node:events';
import { Random } from '../random.ts';
import { openVectors } from '../vectors.ts';
import { fitHead } from './fit.ts';
import type { FoldJob, FoldResult } from './folds.ts';

const [{ examples, plans, seed }] = (await once(process, 'message')) as [FoldJob];
const { vectorsOf, multiply } = await openVectors(1);
const fit = async (kind: keyof FoldResult) =>
  (await fitHead(examples, plans[kind], { vectorsOf: vectorsOf[kind], multiply, random: new Random(seed) }))
    .values;

const result: FoldResult = { lexical: await fit('lexical'), contextual: await fit('contextual') };
process.send!(result, () => process.disconnect());
