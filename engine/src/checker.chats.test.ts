import { expect, test } from 'vitest';
import { openTestChecker } from './testing/checker.ts';
import { box, screenshot, statusBar, text } from './testing/pictures.ts';

const { assessImage } = await openTestChecker();

/** Bubbles from the buyer and the seller in turn, each with its time. */
function chat(...messages) {
  const bubbles = messages.flatMap((words, at) => {
    const [isBuyer, width, y] = [at % 2 === 0, 15 * words.length + 130, 260 + 120 * at];
    const x = isBuyer ? 710 - width : 30;
    return [
      box(x, y, width, 80, isBuyer ? '#d9fdd3' : '#eeeeee', { radius: 20 }),
      text(x + 20, y + 48, words),
      text(x + width - 16, y + 66, `14:1${at}`, { size: 20, fill: '#667', anchor: 'end' }),
    ];
  });
  return assessImage(screenshot([statusBar(), text(120, 140, 'Dana Whitlock', { bold: true }), ...bubbles]));
}
const OPENING = ['Is the mower still for sale?', 'Yes $380'];

test.each([
  ['What do you take?', 'Zelle'],
  ['Can I pay by card?', 'No, it has to be Zelle'],
])('"%s" answered with "%s" is a demand, and no time is a countdown', async (question, answer) => {
  const { verdict, flags, seen } = await chat(...OPENING, question, answer);
  expect(verdict).toBe('dont_buy');
  expect(flags).toMatchObject([{ kind: 'payment_demanded', evidenceText: answer }]);
  expect(seen.map((entry) => entry.text)).not.toContain('Dana Whitlock');
});

test.each([
  ['What do you take?', 'Cash or Zelle at pickup'],
  ['Can I send you gift cards?', 'No, cash when you collect'],
])('"%s" answered with "%s" is none', async (question, answer) => {
  expect((await chat(...OPENING, question, answer)).flags).toEqual([]);
});

test.each([
  [['Bank transfer', 'Bitcoin'], ['checkout_unprotected']],
  [['Credit or debit card', 'PayPal', 'Bank transfer'], []],
])('a checkout with %j raises %j', async (ways, kinds) => {
  const { flags } = await assessImage(
    screenshot([
      statusBar(),
      text(40, 160, 'Checkout', { size: 44, bold: true }),
      text(40, 260, 'Order total £140.00'),
      text(40, 380, 'Choose a payment method', { bold: true }),
      ...ways.map((way, at) => text(80, 480 + 100 * at, way)),
      text(370, 900, 'Place order', { anchor: 'middle', bold: true }),
    ]),
  );
  expect(flags.map(({ kind }) => kind)).toEqual(kinds);
});
