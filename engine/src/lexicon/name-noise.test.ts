import { expect, test } from 'vitest';
import { isKeyboardNoise, noiseInAddress } from './name-noise.ts';

const names = (list: string) => list.split(/,\s+/);

test.each(
  names(`XKQZTRV, hjkwqz8812, Qzvtrkwx, KJXWQPF Direct, wrtgbnxk-US, vbnqzkrt-73, Wxkjdfq, hjkzpq88,
    asdkjhqwe Store, Xuqzjvok, qwertyuiop, zxqvbkjshop, x7kq2zv9wj, ZQXJKVStore`),
)('%s is noise', (name) => {
  expect(isKeyboardNoise(name)).toBe(true);
});

test.each([
  ...names(`HDKW, JBK Hobbies, JBKHobbies, BVLGARI, HSBC, DKNY, BLK MKT, Tumblr, Krzesiwo, Schrijfwaren,
    Strumpfwerk, Szczęście, Cwtch, Shenzhen Xinqizhi, Zhuangxiu, Bhattacharjya Textiles, gregk_1967, jmcknght84,
    Chrzaszczyk, Skrzypczak, Zmrzlinarstvi, Llwyngwril, Gwlyptir, Yildizkaya, Skjaergaard, Xuzhiqiang, Nguyenthuy,
    Kshirsagar, Nkwenkwezi, Mkhwanazi, djkrystof22, Northwick Supply, 山田商店, 1234567`),
  '',
])('%s is not noise', (name) => {
  expect(isKeyboardNoise(name)).toBe(false);
});

test.each([
  ['https://www.xkqztv.example/a', 'xkqztv'],
  ['jhgfdsa-outlet.example', 'jhgfdsa'],
  ['shopvbnqzk.example', 'shopvbnqzk'],
  ['a8k3x9.top', 'a8k3x9'],
  ['jbkgolf.shop', null],
  ['wszystkodladomu.example', null],
  ['b2b4you.example', null],
  ['x7kq2z-9w.myshopify.com', null],
  ['xkqztv.zorbel.example', null],
])('the noise in %s is %s', (address, word) => {
  expect(noiseInAddress(address)).toBe(word);
});
