import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fetchLink } from './read/link/index.ts';
import { openTestChecker } from './testing/checker.ts';
import { answerWith, serveLoopback } from './testing/loopback.ts';
import { box, draw, lines, screenshot, statusBar, text } from './testing/pictures.ts';

const { assess, assessImage, check } = await openTestChecker();
const example = readFileSync(new URL('../../examples/screenshot.png', import.meta.url));

const productScreen = (title, price) => [
  statusBar(),
  text(40, 700, title, { size: 44, bold: true }),
  text(40, 800, price, { size: 48 }),
  text(280, 960, 'Add to cart', { size: 34 }),
];

function chat(...bubbles) {
  const drawn = bubbles.flatMap(([who, ...rows], index) => {
    const [x, y] = [who === 'buyer' ? 250 : 24, 300 + index * 170];
    return [
      box(x, y, 466, 130, who === 'buyer' ? '#1877f2' : '#e4e6eb', { radius: 30 }),
      lines(x + 24, y + 52, rows, { fill: who === 'buyer' ? '#fff' : '#111' }),
    ];
  });
  return screenshot([
    statusBar(),
    text(370, 130, 'Robin', { bold: true, anchor: 'middle' }),
    text(40, 220, 'Garden trampoline, used · $120'),
    ...drawn,
  ]);
}

test('a timer and a stock note are flagged, each with a box on its words', async () => {
  const { verdict, flags, knownRetailer } = await assessImage(example);
  expect({ verdict, knownRetailer }).toEqual({ verdict: 'check_first', knownRetailer: null });
  expect(flags.map(({ evidenceText }) => evidenceText)).toEqual([
    'Flash sale ends in 00:12:37',
    'Only 2 left',
  ]);
  const middles = flags.map(({ evidenceBox: { y, h } }) => y + h / 2);
  expect(middles).toEqual([expect.closeTo(0.148, 1), expect.closeTo(0.78, 1)]);
});

test('a link to a picture is read as a screenshot, with quotes as evidence', async () => {
  const site = await serveLoopback({ '/': answerWith(example) });
  const { flags } = await assess(await fetchLink(site.url(), site.access));
  expect(flags[1]).toMatchObject({ evidenceText: 'Only 2 left', evidenceBox: null });
});

test('a blank screen is not enough data', async () => {
  expect(await assessImage(screenshot([]))).toMatchObject({
    verdict: 'not_enough_data',
    summaryKey: 'no_text',
    flags: [],
  });
});

test('text too blurred to read is not enough data', async () => {
  const blurred = draw(productScreen('Oak Hall Bench', '$140.00')).blur(11).jpeg().toBuffer();
  expect((await assessImage(blurred)).verdict).toBe('not_enough_data');
});

test('a script that the OCR lacks is not enough data, though the price can be read', async () => {
  const rows = ['Apple iPhone 13', '$320', 'Оплата только переводом на карту', 'Доставка по всей стране'];
  const picture = screenshot(rows.map((row, index) => text(40, 600 + index * 110, row, { size: 36 })));
  expect(await assessImage(picture)).toMatchObject({
    verdict: 'not_enough_data',
    summaryKey: 'unclear_image',
  });
});

test('a struck price is paired with the new one', async () => {
  const { flags } = await assessImage(
    screenshot(productScreen('Bose QuietComfort Ultra', '$49.00  ~~$429.00~~')),
  );
  expect(flags).toMatchObject([
    { category: 'implausible_discount', severity: 'high', evidenceText: '$49.00 $429.00' },
  ]);
});

test('a spelling that could be an OCR slip is no flag', async () => {
  expect(await assessImage(screenshot(productScreen('Adidas UItraboost Trainers', '$140.00')))).toMatchObject(
    { verdict: 'fine', flags: [] },
  );
});

test('a digit among a brand’s small letters is a disguise', async () => {
  const { flags } = await assessImage(screenshot(productScreen('Patag0nia Down Jacket', '$210.00')));
  expect(flags).toMatchObject([{ category: 'brand_misspelling', severity: 'high' }]);
});

test('the seller’s demand counts, and the buyer’s offer does not', async () => {
  const demand = ['Send the money by Zelle first', 'and then you can have it'];
  const asking = ['Is the trampoline still', 'available this weekend?'];
  expect(
    (
      await assessImage(
        chat(
          ['buyer', ...asking],
          ['seller', ...demand],
          ['buyer', 'Can I see it before', 'I pay anything?'],
        ),
      )
    ).verdict,
  ).toBe('dont_buy');
  const offered = chat(
    ['buyer', 'I will send the money by Zelle', 'first if you hold it for me'],
    ['seller', 'No need, just pay cash', 'when you pick it up'],
    ['buyer', 'Great, see you on', 'Saturday morning'],
  );
  expect(await assessImage(offered)).toMatchObject({ verdict: 'fine', flags: [] });
});

test('a demand far down a scrolling capture is found', async () => {
  const rows = Array.from({ length: 85 }, (_, index) =>
    text(40, 1100 + 60 * index, `Slat ${index + 1} is solid oak, oiled by hand.`),
  );
  const demand = text(40, 6300, 'Payment by Western Union only.');
  const parts = [...productScreen('Oak Hall Bench', '$140.00'), ...rows, demand];
  const { verdict, flags } = await assessImage(screenshot(parts, { width: 740, height: 6400 }));
  expect(verdict).toBe('dont_buy');
  expect(flags[0].evidenceBox.y).toBeGreaterThan(0.97);
}, 240_000);

test('additions turn a blank picture into a verdict, add a warning, and never take it back', async () => {
  const offer = productScreen('Oak Hall Bench', '$140.00');
  const results = [];
  for (const parts of [[], offer, [text(40, 600, 'Payment by Western Union only.')], [statusBar()], offer]) {
    const earlier =
      results.length > 0
        ? { ...JSON.parse(JSON.stringify(results.at(-1))), pictureCount: results.length }
        : undefined;
    results.push(await check({ kind: 'pictures', parts: [await screenshot(parts)] }, { earlier }));
  }
  const [blank, fine, warned, afterBlank, afterRepeat] = results.map(({ assessment }) => assessment);
  expect([blank.verdict, fine.verdict]).toEqual(['not_enough_data', 'fine']);
  expect(warned).toMatchObject({
    verdict: 'dont_buy',
    flags: [{ picture: 2, evidenceBox: { y: expect.closeTo(0.36, 1) } }],
  });
  expect(afterBlank).toEqual(warned);
  expect(afterRepeat.flags).toEqual(warned.flags);
});

test('a cancelled check stops', async () => {
  const reason = new Error('cancelled');
  await expect(assess({ kind: 'image', bytes: example, url: null }, AbortSignal.abort(reason))).rejects.toBe(
    reason,
  );
});
