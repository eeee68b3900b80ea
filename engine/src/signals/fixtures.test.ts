// Each fixture's first line gives its address, and either `none` or the flag's severity and part of its quote.
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { FlagCategory } from '#contract';
import { openTestChecker } from '../testing/checker.ts';

const { assessPage } = await openTestChecker();
const VERDICTS = { high: 'dont_buy', medium: 'check_first', low: 'fine', none: 'fine' };

describe.each(FlagCategory.options)('%s', (category) => {
  const folder = new URL(`fixtures/${category}/`, import.meta.url);

  test.each(readdirSync(folder))('%s', async (name) => {
    const html = readFileSync(new URL(name, folder), 'utf8');
    const [, url, severity, quote] = /at (\S+) expect (\w+)(?: "(.*)")?/.exec(html);
    const { verdict, flags } = await assessPage(html, url);

    if (severity === 'none') expect(flags).toEqual([]);
    else
      expect(flags).toContainEqual({
        category,
        severity,
        evidenceText: expect.stringContaining(quote),
        evidenceBox: null,
      });
    expect(verdict).toBe(VERDICTS[severity]);
  });
});
