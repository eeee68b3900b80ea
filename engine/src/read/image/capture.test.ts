import sharp from 'sharp';
import { expect, test } from 'vitest';
import { draw, lines, openTestListingReader, screenshot, statusBar, text } from '../../testing/pictures.ts';

const read = await openTestListingReader();

/** As the app cuts a capture: each part is reduced and compressed on its own. */
async function cut(parts, height, tops) {
  const whole = await draw(parts, { width: 740, height }).resize({ width: 1170 }).png().toBuffer();
  const { height: rows } = await sharp(whole).metadata();
  const part = (top) =>
    sharp(whole)
      .extract({ left: 0, top, width: 1170, height: Math.min(2530, rows - top) })
      .resize({ width: 740 })
      .jpeg({ quality: 75 })
      .toBuffer();
  return {
    kind: 'pictures',
    parts: await Promise.all(tops.map((top) => part(Math.round((top * 1170) / 740)))),
  };
}

test('each line of five parts is read once and whole, with its box on its own part', async () => {
  const rows = Array.from({ length: 90 }, (_, index) => `Shelf ${index + 1} oak`);
  const tops = [0, 1400, 2800, 4200, 5600];
  const baseline = (index) => 400 + 67 * index;
  const drawn = rows.map((row, index) => text(40, baseline(index), row));
  const { blocks, extent } = await read(await cut([statusBar(), ...drawn], 6500, tops), { firstPicture: 2 });

  const content = blocks.filter(({ role }) => role !== 'chrome');
  expect(content.map((block) => block.text)).toEqual(rows);
  expect(extent).toBe('partial');
  content.forEach(({ picture, words: [{ box }] }, index) => {
    const middle = tops[picture - 2] + (box.y + box.h / 2) * (picture === 6 ? 900 : 1600);
    expect(Math.abs(middle - (baseline(index) - 11))).toBeLessThan(6);
  });
});

test('a paragraph that no part shows whole is divided between sentences', async () => {
  const rows = [
    'we made the frame from oak that was',
    'felled near our own workshop and we',
    'dried it for two years in the open air',
    'before we cut it. Then we oiled it with',
    'three coats and we polished it by hand',
    'until it shone and we wrapped it up in',
    'blankets for the journey to your home.',
  ];
  const { blocks } = await read(await cut([lines(40, 1420, rows)], 2400, [0, 1480]));
  expect(blocks.map(({ picture, text }) => [picture, text])).toEqual(
    rows
      .join(' ')
      .split(/(?<=\.) /)
      .map((sentence, index) => [index, sentence]),
  );
});

test('screens that do not overlap are read each as a screen, and a repeated line once', async () => {
  const screen = (words) =>
    screenshot([statusBar(), text(40, 500, 'Oak hall bench, natural'), text(40, 900, words)]);
  const parts = await Promise.all([screen('Seats two adults'), screen('Ships in a week')]);
  const { blocks } = await read({ kind: 'pictures', parts });
  expect(blocks.filter(({ role }) => role !== 'chrome').map(({ picture, text }) => [picture, text])).toEqual([
    [0, 'Oak hall bench, natural'],
    [0, 'Seats two adults'],
    [1, 'Ships in a week'],
  ]);
});

test('where the limit on text stops the reading, the listing is broken', async () => {
  const readLittle = await openTestListingReader({ maxColumns: 1500 });
  const rows = Array.from({ length: 12 }, (_, index) => text(40, 300 + 90 * index, `Shelf ${index + 1} oak`));
  const { blocks, extent } = await readLittle({ kind: 'pictures', parts: [await screenshot(rows)] });
  expect({ extent, first: blocks[0].text }).toEqual({ extent: 'broken', first: 'Shelf 1 oak' });
  expect(blocks.length).toBeLessThan(rows.length);
});

test.each([0, 6])('%i parts are refused', async (count) => {
  const parts = Array(count).fill(await screenshot([]));
  await expect(read({ kind: 'pictures', parts })).rejects.toThrow('one to 5 parts');
});
