import { beforeAll, expect, test } from 'vitest';
import {
  box,
  DESKTOP,
  lines,
  openTestReader,
  PHONE,
  screenshot,
  statusBar,
  text,
} from '../../testing/pictures.ts';

let read;
beforeAll(async () => {
  read = await openTestReader();
});

const rolesOf = async (parts, canvas) =>
  (await read(screenshot(parts, canvas))).map(({ role, text }) => [role, text]);

const bubble = (side, y, rows, width) => {
  const x = side === 'left' ? 24 : 716 - width;
  const [ground, fill] = side === 'left' ? ['#e9e9eb', '#111'] : ['#0a7cff', '#fff'];
  return (
    box(x, y, width, 32 + 40 * rows.length, ground, { radius: 30 }) + lines(x + 24, y + 46, rows, { fill })
  );
};

test('a chat has a seller on the left and a buyer on the right', async () => {
  const parts = [
    bubble('right', 300, ['Could I collect it tonight?'], 385),
    bubble('left', 400, ['Sorry, I am abroad.', 'Send a deposit and my cousin', 'will bring it round'], 450),
    bubble('right', 580, ['No thanks'], 185),
  ];
  expect(await rolesOf(parts)).toEqual([
    ['buyer', 'Could I collect it tonight?'],
    ['seller', 'Sorry, I am abroad. Send a deposit and my cousin will bring it round'],
    ['buyer', 'No thanks'],
  ]);
});

test('review cards are no chat', async () => {
  const card = (y, words) => box(24, y, 692, 90, '#eee', { radius: 20 }) + text(48, y + 55, words);
  const roles = await rolesOf([
    card(400, 'Fits well and the colour is just right'),
    card(520, 'Took a week to arrive but worth the wait'),
  ]);
  expect(roles.map(([role]) => role)).toEqual(['main', 'main']);
});

test('a phone shows its status bar, a name, a footer and an address', async () => {
  const parts = [
    statusBar(),
    text(370, 140, 'Harbour Goods', { bold: true, anchor: 'middle' }),
    text(32, 700, 'Enamel camping mug'),
    box(0, 1150, 740, 330, '#1f2937'),
    text(32, 1220, 'Write to us any time', { fill: '#fff' }),
    text(32, 1420, '© 2026 Harbour Goods', { fill: '#fff', size: 24 }),
    text(370, 1545, 'harbourgoods.example', { size: 26, anchor: 'middle' }),
  ];
  expect(await rolesOf(parts)).toEqual([
    ['chrome', '9:41'],
    ['chrome', '5G 81%'],
    ['siteName', 'Harbour Goods'],
    ['main', 'Enamel camping mug'],
    ['footer', 'Write to us any time'],
    ['footer', '© 2026 Harbour Goods'],
    ['address', 'harbourgoods.example'],
  ]);
});

test('a countdown at the top of a cropped screenshot is no status bar, and a mailbox no address', async () => {
  const parts = [
    text(32, 50, 'Ends in'),
    text(708, 50, '11:52:08', { anchor: 'end' }),
    text(32, 900, 'orders@mail.example'),
  ];
  expect(await rolesOf(parts)).toEqual([
    ['main', 'Ends in 11:52:08'],
    ['main', 'orders@mail.example'],
  ]);
});

test('a keyboard is chrome', async () => {
  const keys = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'].flatMap((row, y) =>
    [...row].map((key, x) => {
      const [left, top] = [370 + 73 * (x - row.length / 2), 1130 + 104 * y];
      return (
        box(left + 5, top, 63, 84, '#fff', { radius: 9 }) +
        text(left + 36, top + 55, key, { size: 42, anchor: 'middle' })
      );
    }),
  );
  const parts = [
    text(32, 700, 'Enamel camping mug'),
    box(0, 1100, 740, 500, '#d1d5db'),
    ...keys,
    text(370, 1500, 'space', { anchor: 'middle' }),
  ];
  expect((await rolesOf(parts, PHONE)).filter(([role]) => role !== 'chrome')).toEqual([
    ['main', 'Enamel camping mug'],
  ]);
});

test('a desktop browser shows tabs above its address', async () => {
  const parts = [
    box(0, 0, 1600, 80, '#dee1e6'),
    text(40, 26, 'Cheap flights to Oslo', { size: 13 }),
    text(140, 64, 'lampworks.example/desk-lamps/brass', { size: 14 }),
    text(800, 400, 'Brass desk lamp', { size: 16 }),
  ];
  expect(await rolesOf(parts, DESKTOP)).toEqual([
    ['chrome', 'Cheap flights to Oslo'],
    ['address', 'lampworks.example/desk-lamps/brass'],
    ['main', 'Brass desk lamp'],
  ]);
});
