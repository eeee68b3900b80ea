import { expect, test } from 'vitest';
import { isCheapSuffix } from './host.ts';
import { wrappedHost } from './proxies.ts';

test.each([
  ['https://www-my--shop-co-uk.translate.goog/a?_x_tr_sl=en', 'www.my-shop.co.uk'],
  ['https://0-mazon--3ve-com.translate.goog/?_x_tr_enc=0', 'xn--mazon-3ve.com'],
  ['www-shop-com.cdn.ampproject.org/c/s/other.example/a', 'other.example'],
  ['www-shop-com.cdn.ampproject.org', 'www.shop.com'],
  ['https://www.google.co.uk/amp/s/shop.example/a', 'shop.example'],
  ['https://translate.google.com/translate?u=https%3A%2F%2Fshop.example%2Fa', 'shop.example'],
  ['https://www.google.com/search?u=shop.example', null],
  ['https://shop-com.translate.goog.evil.example/', null],
  ['https://shop.example/amp/s/amazon.com', null],
  ['', null],
])('%s wraps %s', (url, host) => {
  expect(wrappedHost(url)).toBe(host);
});

test.each(['https://a.top/x', 'a.shop', 'www.a.us.com', 'a.co.com', 'a-xyz.translate.goog'])(
  '%s has a cheap suffix',
  (address) => {
    expect(isCheapSuffix(address)).toBe(true);
  },
);

test.each(['a.com', 'top.co.uk', 'a.com.co', 'a.myshopify.com', 'nonsense'])('%s has none', (address) => {
  expect(isCheapSuffix(address)).toBe(false);
});
