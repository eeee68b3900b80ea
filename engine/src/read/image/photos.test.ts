import { expect, test } from 'vitest';
import { box, openTestReader, screenshot, text } from '../../testing/pictures.ts';

const read = await openTestReader();

const PHOTO = `<filter id="grain"><feTurbulence baseFrequency="0.01" numOctaves="4"/></filter>
  ${box(0, 150, 740, 640, '#678')}<rect y="150" width="740" height="640" filter="url(#grain)" opacity="0.4"/>`;
const print = (y, words) => text(370, y, words, { size: 56, bold: true, fill: '#fff', anchor: 'middle' });
const OFFER = [
  text(32, 860, 'Whey protein powder, chocolate, 2 kg', { bold: true }),
  text(32, 930, '$49.99', { size: 44 }),
  text(32, 1030, 'Returns are accepted within thirty days.', { size: 28 }),
];
const marksOf = async (parts) =>
  (await read(screenshot(parts))).map(({ text, isAlt, heading }) => [text, isAlt ? 'alt' : heading]);

test('print in a photograph is alt text, and the small title by the price is the heading', async () => {
  expect((await marksOf([PHOTO, print(450, 'Gold Blend'), ...OFFER])).slice(0, 2)).toEqual([
    ['Gold Blend', 'alt'],
    ['Whey protein powder, chocolate, 2 kg', 1],
  ]);
});

test.each([
  ['with its price on the picture', [print(600, 'Only $99'), ...OFFER]],
  ['with no offer outside the picture', [text(32, 860, 'View all comments')]],
])('an advert %s stays the content', async (_, more) => {
  const marks = await marksOf([PHOTO, print(350, 'Pay by Cash App'), ...more]);
  expect(marks[0][0]).toBe('Pay by Cash App');
  expect(marks.filter(([, mark]) => mark === 'alt')).toEqual([]);
});

test('a map pin is no copyright sign', async () => {
  const pin = `<g transform="translate(30 1272) scale(1.4)" fill="none" stroke="#555" stroke-width="2">
    <path d="M12 22s8-7 8-12a8 8 0 10-16 0c0 5 8 12 8 12z"/><circle cx="12" cy="10" r="3"/></g>`;
  const blocks = await read(screenshot([pin, text(70, 1300, 'Leeds, West Yorkshire', { fill: '#555' })]));
  expect(blocks).toMatchObject([{ role: 'main', text: 'Leeds, West Yorkshire' }]);
});
