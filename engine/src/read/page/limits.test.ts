import { expect, test } from 'vitest';
import { read } from './testing/read.ts';

const DEMAND = 'Pay by gift card only.';
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index)).join('');
/** A different word for each number. */
const word = (number) => number.toString(26).replace(/\d/g, (digit) => 'qrstuvwxyz'[digit]);
const page = (filler) =>
  read(
    `<h1>Lamp</h1><p>£72</p>${filler}<p>${DEMAND}</p>${times(99, (n) => `<p>More about part ${word(n)} of the lamp`)}<footer>Lumen Yard Ltd</footer>`,
  );
const row = (n) =>
  `<tr><td>AB-${n}<td>${['Brass', 'Steel', 'Oak'][n % 3]}<td>${word(n % 50)}<td>${n} mm</tr>`;

test.each([
  ['a table of 1,500 rows', `<table>${times(1500, row)}</table>`],
  ['a table of 20,000 rows', `<table>${times(20_000, row)}</table>`],
  [
    '2,000 different paragraphs',
    times(2000, (n) => `<p>The ${word(n)} shade is sewn by hand from undyed linen.`),
  ],
  ['a wall of text', `<p>${'word '.repeat(300_000)}</p>`],
  ['one endless word', `<p>${'w'.repeat(1_500_000)}</p>`],
  ['4,000 nested elements', `${'<div>'.repeat(4000)}Deep${'</div>'.repeat(4000)}`],
  [
    'a selector that would never finish',
    `<style>i ${'div '.repeat(20)}{display:none}</style>${'<div>'.repeat(99)}${'</div>'.repeat(99)}`,
  ],
  [
    'a selector nested past the stack',
    `<style>${':is('.repeat(50_000)}a${')'.repeat(50_000)}{display:none}</style>`,
  ],
])('a demand after %s is read', (_name, filler) => {
  const { blocks, extent } = page(filler);
  expect(blocks).toContainEqual({ role: 'main', text: DEMAND });
  expect([blocks.at(-1).text, extent]).toEqual(['Lumen Yard Ltd', 'whole']);
});

test('a long table is thinned, but keeps a row that says something new', () => {
  const { blocks } = page(
    `<table>${times(5000, row)}<tr><td>Payment<td>Zelle</tr>${times(5000, row)}</table>`,
  );
  expect(blocks.length).toBeLessThan(2000);
  expect(blocks).toContainEqual({ role: 'main', text: 'Payment Zelle' });
});

test.each([
  ['nesting', '<div>'.repeat(50_000)],
  ['elements', '<br>'.repeat(250_000)],
  ['text', times(9000, (n) => `<p>The ${word(n)} shade is sewn by hand from undyed linen.`)],
])('past the limit of %s, the reading is broken', (_name, filler) => {
  const { blocks, extent } = page(filler);
  expect([blocks[0].text, extent]).toEqual(['Lamp', 'broken']);
});

test('a dropped connection breaks the reading, even of a shell', () => {
  expect(read('<h1>Lamp</h1><p>£72', { interrupted: true }).extent).toBe('broken');
  expect(read('<title>Lamp</title>', { interrupted: true }).extent).toBe('broken');
});
