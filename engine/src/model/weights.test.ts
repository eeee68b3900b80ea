import { cpSync, mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { loadWeights, MANIFEST_FILE, WEIGHTS_FILES, WEIGHTS_FOLDER } from './weights.ts';

function loadAfter(change) {
  const folder = mkdtempSync(join(tmpdir(), 'weights-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(WEIGHTS_FOLDER, folder, { recursive: true });
  change(folder);
  return loadWeights(pathToFileURL(`${folder}/`));
}

const inManifest = (from, to) => (folder) => {
  const file = join(folder, MANIFEST_FILE);
  writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
};

test.each([
  ['another encoder', inManifest('"layers": 8', '"layers": 6')],
  ['other labels', inManifest('"pay_push"', '"pay_later"')],
  ['do not match their manifest', (folder) => truncateSync(join(folder, WEIGHTS_FILES.contextual), 4000)],
])('weights are refused: %s', async (fault, change) => {
  await expect(loadAfter(change)).rejects.toThrow(fault);
});

test('a feature without a weight is an error, not a zero', async () => {
  const { decisions } = await loadWeights();
  const changed = { name: 'offer', features: () => ({ for: { untrained: 1 }, against: {} }) };
  expect(() => decisions.holds(changed, {})).toThrow('npm run train');
});
