// npm run evaluate -- [FOLDER…] [--totals] [--no-test-split]
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { engineSettings, openChecker, parseSettings, prepareModels } from '../src/index.ts';
import { openCamera } from './evaluation/camera.ts';
import { casesInFolder } from './evaluation/cases.ts';
import { mistakesIn, tableOf } from './evaluation/figures.ts';
import { resultsOf } from './evaluation/results.ts';
import { testSplit } from './evaluation/test-split.ts';

const { values: options, positionals: folders } = parseArgs({
  allowPositionals: true,
  options: { totals: { type: 'boolean' }, 'no-test-split': { type: 'boolean' } },
});

const { camera, close } = openCamera();
const sets = folders.map((name) => ({ name, cases: casesInFolder(name) }));
if (!options['no-test-split']) sets.unshift({ name: 'The test split', cases: testSplit(camera) });

const settings = parseSettings(engineSettings, process.env);
await prepareModels(settings);
const checker = await openChecker(settings, { threads: availableParallelism() });
try {
  for (const { name, cases } of sets) {
    console.log(`\n${name}: ${cases.length} cases`);
    const results = await resultsOf(cases, checker);
    if (!options.totals) console.log(mistakesIn(results).join('\n'));
    console.table(tableOf(results));
  }
} finally {
  await close();
}
