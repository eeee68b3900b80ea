// Usage: tsx engine/measure/prices.ts FILE, where each line is {"raw": "1.226 €", "amount": "1226"}.
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { findPrices, parseAmount } from '../src/lexicon/prices.ts';

const labelledPrice = z.object({ raw: z.string().nullable(), amount: z.coerce.number().nullable() });

const [path] = process.argv.slice(2);
if (!path) throw new Error('Give the path of a JSON Lines file of prices.');

const cases = readFileSync(path, 'utf8')
  .trim()
  .split('\n')
  .map((line) => labelledPrice.parse(JSON.parse(line)))
  .map(({ raw, amount }) => ({ raw: raw ?? '', amount }));

function report(name: string, tried: typeof cases, read: (raw: string) => number | null | undefined): void {
  const misses = tried.filter(({ raw, amount }) => read(raw) !== amount);
  const right = tried.length - misses.length;
  console.log(`${name}: ${right} of ${tried.length} right (${((100 * right) / tried.length).toFixed(1)}%)`);
  for (const { raw, amount } of misses) console.log(`  ${JSON.stringify(raw)}: ${read(raw)}, not ${amount}`);
}

report('parseAmount', cases, parseAmount);
report(
  'findPrices, where it finds a price',
  cases.filter(({ raw }) => findPrices(raw).length > 0),
  (raw) => findPrices(raw)[0]?.amount,
);
