import { beforeAll, describe, expect, test } from 'vitest';
import { box, DESKTOP, lines, openTestReader, screenshot, text } from '../../testing/pictures.ts';

let read;
beforeAll(async () => {
  read = await openTestReader();
});

const blocksOf = (parts, canvas) => read(screenshot(parts, canvas));
const textsOf = async (parts, canvas) => (await blocksOf(parts, canvas)).map((block) => block.text);
const struckIn = (blocks) =>
  blocks.flatMap(({ text, struck = [] }) => struck.map(({ start, end }) => text.slice(start, end)));

test('reads the accents and currency signs of the seven languages', async () => {
  const rows = [
    'Größe für 24,50 €',
    'Expédié à Nîmes',
    'Envío en España',
    'Promoção R$ 89,90',
    'Qualità più £18',
    'België ₹1,499',
  ];
  expect(await textsOf(rows.map((row, index) => text(40, 300 + 150 * index, row)))).toEqual(rows);
});

describe('lines', () => {
  test('a wrapped title is one heading, apart from the price and the rating beneath', async () => {
    const blocks = await blocksOf([
      lines(32, 500, ['Cast Iron Garden Bench with Curved', 'Arms, Forest Green'], { size: 38, bold: true }),
      text(32, 602, '£129.00', { size: 38, bold: true }),
      text(32, 645, '4.6 from 82 ratings', { size: 24, fill: '#666' }),
      lines(
        32,
        720,
        [
          'Seats three adults and stays outside all year round.',
          'Arrives in two boxes with every tool that you need',
          'to put it together.',
        ],
        { size: 28 },
      ),
    ]);
    expect(blocks.map(({ text, heading }) => [text, heading])).toEqual([
      ['Cast Iron Garden Bench with Curved Arms, Forest Green', 1],
      ['£129.00', undefined],
      ['4.6 from 82 ratings', undefined],
      [
        'Seats three adults and stays outside all year round. Arrives in two boxes with every tool that you need to put it together.',
        undefined,
      ],
    ]);
  });

  test('the rows of a list stay apart', async () => {
    const rows = ['Two year warranty', 'Ships from Leeds', 'Gift wrap available on request'];
    expect(await textsOf([lines(32, 600, rows)])).toEqual(rows);
  });

  test('a label joins its value, and buttons side by side do not join', async () => {
    const button = (x, label) =>
      box(x, 900, 320, 80, '#1d4ed8') + text(x + 160, 950, label, { fill: '#fff', anchor: 'middle' });
    const parts = [
      text(32, 600, 'Postage'),
      text(708, 600, '€4,95', { anchor: 'end' }),
      button(40, 'Save for later'),
      button(380, 'Order now'),
    ];
    expect(await textsOf(parts)).toEqual(['Postage €4,95', 'Save for later', 'Order now']);
  });

  test('columns are read one after the other', async () => {
    const column = (x, rows) => lines(x, 400, rows, { size: 16 });
    const parts = [
      column(200, ['Our workshop has made lamps', 'by hand since the sixties.']),
      column(520, ['Each one is tested before', 'it leaves the building.']),
    ];
    expect(await textsOf(parts, DESKTOP)).toEqual([
      'Our workshop has made lamps by hand since the sixties.',
      'Each one is tested before it leaves the building.',
    ]);
  });

  test('a name set wide is one word', async () => {
    expect(await textsOf([text(370, 500, 'MARLOWE', { spacing: 10, anchor: 'middle' })])).toEqual([
      'MARLOWE',
    ]);
  });
});

describe('prices', () => {
  test.each([
    ['$27^^95^^', '$27.95'],
    ['^^$^^318^^49^^', '$318.49'],
    ['£8^^.75^^', '£8.75'],
    ['64,^^90^^ €', '64,90 €'],
    ['$2795', '$2795'],
  ])('%s is %s', async (drawn, price) => {
    expect(await textsOf([text(40, 600, drawn, { size: 60, bold: true })])).toEqual([price]);
  });

  test.each(['£189.99', '$1,240.00', '74,95 €', 'R$ 3.499'])(
    '%s struck beside a large price',
    async (old) => {
      const blocks = await blocksOf([
        text(40, 600, '$35', { size: 56, bold: true }),
        text(150, 600, `~~${old}~~`, { size: 26 }),
      ]);
      expect(blocks.map((block) => block.text)).toEqual([`$35 ${old}`]);
      expect(struckIn(blocks)).toEqual([old]);
    },
  );

  test('only the struck part of a sentence is marked, and no underline or dash is', async () => {
    const blocks = await blocksOf([
      text(40, 500, 'Was ~~$80.00~~ and now $44.00'),
      text(40, 700, 'From $44.44 — $88.88', { bold: true }) + box(40, 705, 320, 2, '#111'),
    ]);
    expect(struckIn(blocks)).toEqual(['$80.00']);
  });

  test('the tiles of a grid are groups', async () => {
    const tile = (x, name, price) =>
      box(x, 400, 320, 300, '#d6d3d1') + text(x, 745, name) + text(x, 790, price, { bold: true });
    const blocks = await blocksOf([tile(32, 'Canvas tote', '$22.00'), tile(388, 'Wool beanie', '$16.00')]);
    expect(blocks.map(({ text, group }) => [text, group])).toEqual([
      ['Canvas tote', 0],
      ['$22.00', 0],
      ['Wool beanie', 1],
      ['$16.00', 1],
    ]);
  });
});

describe('timers', () => {
  const digits = (x, value) =>
    box(x, 560, 84, 70, '#111') + text(x + 42, 610, value, { size: 42, fill: '#fff', anchor: 'middle' });

  test('digits in boxes join the units beneath them', async () => {
    const parts = [
      ['02', 'hours'],
      ['41', 'mins'],
      ['17', 'secs'],
    ].map(
      ([value, unit], index) =>
        digits(200 + 120 * index, value) + text(242 + 120 * index, 660, unit, { size: 22, anchor: 'middle' }),
    );
    expect(await textsOf(parts)).toEqual(['02 hours 41 mins 17 secs']);
  });

  test('a box for each digit, with colons between the pairs, is one time', async () => {
    const digit = (x, value) =>
      box(x, 560, 64, 84, '#c00', { radius: 8 }) +
      text(x + 32, 618, value, { size: 46, bold: true, fill: '#fff', anchor: 'middle' });
    const parts = [...'001147'].map((value, index) => digit(60 + 72 * index + 30 * (index >> 1), value));
    expect(await textsOf([...parts, text(211, 614, ':'), text(385, 614, ':')])).toEqual(['00:11:47']);
  });

  test('a clock sign is no part of the time', async () => {
    const clock =
      '<g fill="none" stroke="#d00" stroke-width="3"><circle cx="56" cy="589" r="13"/><path d="M56 581v8l6 3"/></g>';
    expect(await textsOf([clock, text(80, 600, '00:09:58', { fill: '#d00' })])).toEqual(['00:09:58']);
  });

  test('digits in boxes join the caption on their row', async () => {
    const parts = [text(32, 606, 'Deal closes in'), digits(400, '05'), digits(500, '38'), digits(600, '26')];
    expect(await textsOf(parts)).toEqual(['Deal closes in 05 38 26']);
  });
});
