import { writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { ENCODER_MODEL } from '../src/model/encoder-model.ts';
import { openEncoder } from '../src/model/encoder.ts';
import { HEAD_FILES } from '../src/model/classifier.ts';
import { fetchModel } from '../src/model/hub.ts';
import { openMultiply } from '../src/model/matrix.ts';
import { engineSettings, parseSettings } from '../src/settings.ts';
import { Random } from './random.ts';
import { darkPatternExamples, ownExamples } from './examples.ts';
import { ensemble } from './ensemble.ts';
import { fitHead } from './fit.ts';
import { trainNameModel } from './names/train.ts';
import { standardise } from './standardise.ts';
import { variations } from './variations.ts';

const { 'dark-patterns': darkPatterns } = parseArgs({
  options: { 'dark-patterns': { type: 'string' } },
}).values;
const threads = availableParallelism();

const own = ownExamples();
const examples = [
  ...own,
  ...variations(own, new Random(1)),
  ...(darkPatterns ? darkPatternExamples(darkPatterns) : []),
];
console.log(`Training on ${own.length} examples of our own, ${examples.length} in all`);

const encoder = await openEncoder(
  await fetchModel(ENCODER_MODEL, parseSettings(engineSettings, process.env)),
  threads,
);
const multiply = await openMultiply(threads);
const sequences = examples.map(({ text }) => encoder.tokenize(text));

async function train(
  file: URL,
  vectors: Float32Array[],
  plan: { members: number; detectors: number; epochs: number },
) {
  const absorbScale = standardise(vectors);
  const members = [];
  for (let seed = 1; seed <= plan.members; seed++) {
    members.push(await fitHead(examples, vectors, { ...plan, random: new Random(seed), multiply }));
  }
  const head = ensemble(members);
  absorbScale(head);
  await writeFile(file, head.values);
}

console.log('1/3 the head that skims');
await train(HEAD_FILES.skim, sequences.map(encoder.lookUp), { members: 1, detectors: 256, epochs: 4 });

console.log('2/3 the head that studies');
await train(HEAD_FILES.study, await encoder.encode(sequences), { members: 3, detectors: 640, epochs: 12 });

console.log('3/3 the model of names');
trainNameModel();
