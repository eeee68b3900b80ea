import { writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { scoreListing } from '../src/features/scored-listing.ts';
import { MANIFEST_FILE, sha256, TRAINED_FOR, WEIGHTS_FILES, WEIGHTS_FOLDER } from '../src/model/weights.ts';
import type { Split } from './data/hashing.ts';
import { trainingData } from './data/index.ts';
import { fitDecisions, type ScoredCase } from './decisions/fit.ts';
import { ensemble } from './heads/ensemble.ts';
import { fitFolds, hashOfExamples } from './heads/folds.ts';
import { measureHeads } from './heads/measure.ts';
import { trainNameModel } from './names/train.ts';
import { openVectors } from './vectors.ts';

const {
  values: options,
  positionals: [realFolder],
} = parseArgs({ allowPositionals: true, options: { 'skip-names': { type: 'boolean' } } });
if (!realFolder) {
  console.error('Usage: npm run train -- FOLDER_OF_REAL_TEXT [--skip-names]. See docs/training.md.');
  process.exit(2);
}

const log = (message: string) => console.log(`${Math.round(process.uptime())}s`.padStart(6), message);
const json = (value: object) => `${JSON.stringify(value, null, 2)}\n`;

const { examples, cases } = trainingData(realFolder);
log(`${examples.length} passages for the heads, ${cases.length} listings for the decisions`);

const vectors = await openVectors(availableParallelism());
await vectors.cache.fill(
  examples.map(({ text }) => vectors.tokenize(text)),
  (done, total) => done % 10_000 || log(`Encoding: ${done} of ${total}`),
);

log('Fitting the heads');
const folds = await fitFolds(examples, vectors);
const heads = {
  lexical: ensemble(folds.map(({ lexical }) => lexical)),
  contextual: ensemble(folds.map(({ contextual }) => contextual)),
};
const classifiers = [...folds, heads].map(vectors.classifierOf);
// No listing is scored by a head that was trained on it, or the decisions would learn to trust the heads too much.
const classifierFor = (split: Split) => classifiers[split === 'dev' ? folds.length : split]!;
const averagePrecision = await measureHeads(examples, classifierFor);
log(
  `Average precision: ${Object.entries(averagePrecision)
    .map((entry) => entry.join(' '))
    .join(', ')}`,
);

log('Scoring the listings');
const scored: ScoredCase[] = [];
for (const known of cases)
  scored.push({ ...known, scored: await scoreListing(known.listing, classifierFor(known.split)) });

const decisionScores: Record<string, object> = {};
const decisions = fitDecisions(scored, (name, scores) => {
  decisionScores[name] = scores;
  log(`${name.padEnd(17)} ${JSON.stringify(scores).replaceAll('"', '')}`);
});

const files = {
  [WEIGHTS_FILES.lexical]: new Uint8Array(heads.lexical.values.buffer),
  [WEIGHTS_FILES.contextual]: new Uint8Array(heads.contextual.values.buffer),
  [WEIGHTS_FILES.decisions]: json(decisions),
};
const manifest = {
  ...TRAINED_FOR,
  data: {
    passages: examples.length,
    listings: cases.length,
    sha256: sha256(hashOfExamples(examples) + JSON.stringify(cases)),
  },
  checksums: Object.fromEntries(Object.entries(files).map(([name, content]) => [name, sha256(content)])),
  scores: { averagePrecision, decisions: decisionScores },
};
for (const [name, content] of Object.entries({ ...files, [MANIFEST_FILE]: json(manifest) }))
  await writeFile(new URL(name, WEIGHTS_FOLDER), content);

if (!options['skip-names']) {
  log('Fitting the model of names');
  trainNameModel();
}
log('Done');
