// Each fixture's first line gives its address, and either `none` or the flag's severity and part of its quote.
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { FlagCategory } from '#contract';
import { padded } from '../../training/evaluation/padding.ts';
import { openTestChecker } from '../testing/checker.ts';

const { assessPage } = await openTestChecker();
const VERDICTS = { high: 'dont_buy', medium: 'check_first', low: 'fine', none: 'fine' };

describe.each(FlagCategory.options)('%s', (category) => {
  const folder = new URL(`fixtures/${category}/`, import.meta.url);

  describe.each(readdirSync(folder))('%s', (name) => {
    const html = readFileSync(new URL(name, folder), 'utf8');
    const [, url, severity, quote] = /at (\S+) expect (\w+)(?: "(.*)")?/.exec(html);
    const [, language = 'en'] = /-(de|fr|es|pt|it|nl)\.html$/.exec(name) ?? [];

    test.each([
      ['as it is', html],
      ['inside a long harmless page', padded(html, language, 200)],
    ])('%s', async (_length, page) => {
      const { verdict, flags } = await assessPage(page, url);

      if (severity === 'none') expect(flags).toEqual([]);
      else
        expect(flags).toContainEqual(
          expect.objectContaining({ category, severity, evidenceText: expect.stringContaining(quote) }),
        );
      expect(verdict).toBe(VERDICTS[severity]);
    });
  });
});
