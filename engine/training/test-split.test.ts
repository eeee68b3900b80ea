import { expect, test } from 'vitest';
import { sentencesOf } from '../src/features/sentences.ts';
import { wordsIn } from '../src/features/quotes.ts';
import { openTestChecker } from '../src/testing/checker.ts';
import { readListings, readPassages } from './data/corpus.ts';
import { readHtml } from './data/render.ts';
import { figuresOf } from './evaluation/figures.ts';
import { resultsOf } from './evaluation/results.ts';
import { testSplit } from './evaluation/test-split.ts';

/** Buttons and stock phrases are the same on every site. */
const FEWEST_WORDS = 6;

// With no camera, a screenshot's bytes are its HTML.
const cases = testSplit(async (html) => Buffer.from(html));

const sentenceKeys = (text) =>
  sentencesOf(text)
    .map(wordsIn)
    .filter((words) => words.length >= FEWEST_WORDS)
    .map((words) => words.join(' '));

test('the test split shares no sentence with the others', async () => {
  const lines = ['train', 'dev'].flatMap((split) => [
    ...readPassages(split),
    ...readListings(split).flatMap(({ lines }) => lines),
  ]);
  const taught = new Set(lines.flatMap(({ text }) => sentenceKeys(text)));
  const shared = new Set();
  for (const { bytes } of cases) {
    for (const key of readHtml(await bytes(), null).blocks.flatMap(({ text }) => sentenceKeys(text)))
      if (taught.has(key)) shared.add(key);
  }
  expect([...shared]).toEqual([]);
});

test('the test split’s links stay above the accuracy floor', { timeout: 900_000 }, async () => {
  const links = cases.filter(({ input }) => input === 'link');
  const figures = figuresOf(await resultsOf(links, await openTestChecker()));
  expect(figures.accuracy).toBeGreaterThanOrEqual(0.85);
  expect(figures.scamsPassed).toBeLessThanOrEqual(0.05);
  expect(figures.condemned).toBeLessThanOrEqual(0.03);
});
