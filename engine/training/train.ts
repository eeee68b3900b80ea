import { writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { ENCODER_MODEL } from '../src/judge/classifier/encoder-model.ts';
import { openEncoder } from '../src/judge/classifier/encoder.ts';
import { HEAD_FILES } from '../src/judge/classifier/index.ts';
import { fetchModel } from '../src/models/hub.ts';
import { openMultiply } from '../src/models/matrix.ts';
import { engineSettings, parseSettings } from '../src/settings.ts';
import { Dice } from './dice.ts';
import { darkPatternExamples, ownExamples } from './examples.ts';
import { fitHead } from './fit.ts';
import { trainNameModel } from './names/train.ts';
import { variations } from './variations.ts';

const { 'dark-patterns': darkPatterns } = parseArgs({
  options: { 'dark-patterns': { type: 'string' } },
}).values;
const threads = availableParallelism();
const dice = new Dice(1);

const own = ownExamples();
const examples = [
  ...own,
  ...variations(own, dice),
  ...(darkPatterns ? darkPatternExamples(darkPatterns) : []),
];
console.log(`Training on ${own.length} examples of our own, ${examples.length} in all`);

const encoder = await openEncoder(
  await fetchModel(ENCODER_MODEL, parseSettings(engineSettings, process.env)),
  threads,
);
const multiply = await openMultiply(threads);
const sequences = examples.map(({ text }) => encoder.tokenize(text));

console.log('1/3 the head that skims');
const skim = await fitHead(examples, sequences.map(encoder.lookUp), {
  detectors: 256,
  epochs: 6,
  dice,
  multiply,
});

console.log('2/3 the head that studies');
const study = await fitHead(examples, await encoder.encode(sequences), {
  detectors: 1024,
  epochs: 12,
  dice,
  multiply,
});
await writeFile(HEAD_FILES.skim, skim.values);
await writeFile(HEAD_FILES.study, study.values);

console.log('3/3 the model of names');
trainNameModel();
