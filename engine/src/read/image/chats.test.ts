import { expect, test } from 'vitest';
import { box, openTestReader, PHONE, screenshot, statusBar, text } from '../../testing/pictures.ts';

const read = await openTestReader();

const LIGHT = { ground: '#efeae2', seller: '#fff', buyer: '#d9fdd3', ink: '#111', pale: '#667781' };
const DARK = { ground: '#0b141a', seller: '#202c33', buyer: '#005c4b', ink: '#e9edef', pale: '#99a8b0' };
const OUTLINED = {
  ground: '#fff',
  seller: '#fff',
  buyer: '#f0f1f2',
  ink: '#111',
  pale: '#777',
  line: '#ccc',
};

/** Each message is its side, its words and their width. The time stands beside them, under them, or outside. */
async function readChat(look, messages, { time = '', place = 'beside', name = 'Robin Hale' } = {}) {
  const pale = { size: 21, fill: look.pale };
  const bubbles = messages.flatMap(([side, words, length], index) => {
    const width = length + 44 + (time && place === 'beside' ? 140 : 0);
    const [x, y] = [side === 'buyer' ? 716 - width : 24, 330 + 140 * index];
    const ticks = `<path d="M${x + width - 38} ${y + 47}l6 6 12-14m-4 12l2 2 12-14" fill="none" stroke="#53bdeb" stroke-width="2"/>`;
    return [
      box(x, y, width, place === 'under' ? 100 : 70, look[side], { radius: 18, stroke: look.line }),
      text(x + 22, y + 45, words, { fill: look.ink }),
      place === 'beside' && text(x + width - 46, y + 55, time, { ...pale, anchor: 'end' }),
      place === 'beside' && time && side === 'buyer' && ticks,
      place === 'under' && text(x + width - 20, y + 85, time, { ...pale, anchor: 'end' }),
      place === 'outside' && text(x + 8, y + 98, time, pale),
    ];
  });
  const parts = [
    statusBar({ fill: look.ink }),
    text(140, 135, name, { bold: true, fill: look.ink }),
    text(140, 168, 'typing...', pale),
    text(370, 290, 'Yesterday', { ...pale, anchor: 'middle' }),
    ...bubbles.filter(Boolean),
    box(90, 1460, 540, 76, look.seller, { radius: 38, stroke: look.pale }),
    text(120, 1508, 'Message', { fill: look.pale }),
  ];
  const blocks = await read(screenshot(parts, { ...PHONE, ground: look.ground }));
  return blocks.filter(({ role }) => role !== 'chrome').map(({ role, text }) => [role, text]);
}

const TALK = [
  ['buyer', 'Still for sale?', 180],
  ['seller', 'Yes $380', 125],
  ['buyer', 'When can I come?', 250],
  ['seller', 'Come at 17:45', 200],
];
const withoutWidths = (messages) => messages.map(([side, words]) => [side, words]);

test.each([
  ['light, 24-hour times beside', LIGHT, { time: '14:15' }],
  ['dark, 12-hour times beside', DARK, { time: '2:15 PM' }],
  ['times on a line of their own', LIGHT, { time: '2:15 pm', place: 'under' }],
  ['outlined, times outside', OUTLINED, { time: '14:15', place: 'outside' }],
  ['no times', DARK, {}],
])('%s: only the name and the messages are left', async (_, look, options) => {
  expect(await readChat(look, TALK, options)).toEqual([['siteName', 'Robin Hale'], ...withoutWidths(TALK)]);
});

test.each([
  ['one bubble from the seller', [['seller', 'Zelle only', 130]]],
  ['one bubble from the buyer', [['buyer', 'Can I pay by Zelle?', 255]]],
  [
    'a word each',
    [
      ['buyer', 'Price?', 85],
      ['seller', '250', 50],
    ],
  ],
])('%s is a chat', async (_, messages) => {
  const name = '+44 7700 900123';
  expect(await readChat(LIGHT, messages, { name })).toEqual([['siteName', name], ...withoutWidths(messages)]);
});

test('the item in a marketplace chat’s heading is not the contact', async () => {
  expect((await readChat(LIGHT, TALK, { name: 'Robin · Garden trampoline' })).slice(0, 2)).toEqual([
    ['siteName', 'Robin'],
    ['main', 'Garden trampoline'],
  ]);
});

test('the buyer’s words, quoted in a reply, are not the seller’s', async () => {
  const parts = [
    box(400, 300, 316, 70, LIGHT.buyer, { radius: 18 }) + text(422, 345, 'Can I pay by Zelle?'),
    box(24, 400, 440, 190, '#fff', { radius: 18 }) + box(34, 410, 420, 100, '#f0f0f0', { radius: 10 }),
    text(54, 448, 'You', { size: 26, bold: true, fill: '#06a77d' }),
    text(54, 488, 'Can I pay by Zelle?', { size: 26, fill: '#555' }),
    text(46, 562, 'Please use the app instead'),
  ];
  const blocks = await read(screenshot(parts, { ...PHONE, ground: LIGHT.ground }));
  expect(blocks.map(({ role, text }) => [role, text])).toEqual([
    ['buyer', 'Can I pay by Zelle?'],
    ['seller', 'Please use the app instead'],
  ]);
});
