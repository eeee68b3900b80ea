import fc from 'fast-check';
import { expect, test } from 'vitest';
import { displayDomain, findLink, prefersScreenshot } from './link.ts';

test.each([
  ['  https://shop.example/a?b=1&c=2#d \n', 'https://shop.example/a?b=1&c=2#d'],
  ['HTTPS://WWW.Shop.Example/Item', 'https://www.shop.example/Item'],
  ['Kettles.co.uk/red', 'https://kettles.co.uk/red'],
  ['www.kettles.de', 'https://www.kettles.de/'],
  ['Link:kettles.de/rot', 'https://kettles.de/rot'],
  ['münchen-räder.de/helm', 'https://xn--mnchen-rder-s8a81a.de/helm'],
  ['https:// shop.example/a', 'https://shop.example/a'],
  ['Amazon.de: Kettle, 1.7 l\nhttps://amzn.eu/d/abc', 'https://amzn.eu/d/abc'],
  ['Look at this kettlehttps://a.co/d/abc', 'https://a.co/d/abc'],
  ['Is it real?https://a.co/d/abc', 'https://a.co/d/abc'],
  ['Sizes S/M/https://a.co/d/abc', 'https://a.co/d/abc'],
  ['URL=https://a.co/d/abc?to=https://a.co/', 'https://a.co/d/abc?to=https://a.co/'],
  ['€9.99 | Kettle\r\nhttps://a.aliexpress.com/_mAbc_\r\nThanks', 'https://a.aliexpress.com/_mAbc_'],
  ['Is this real (https://shop.example/a)?!', 'https://shop.example/a'],
  ['“https://shop.example/lamp_(red)”.', 'https://shop.example/lamp_(red)'],
  ['[shop.com](https://shop.example/a)', 'https://shop.example/a'],
  ['看看https://shop.example/a，很好', 'https://shop.example/a'],
  ['\u200ehttps://shop.example/a🔥', 'https://shop.example/a'],
  ['https://shop.com/products/backfix™-pro®', 'https://shop.com/products/backfix%E2%84%A2-pro%C2%AE'],
  ['https://shop.example/red-\nkettle?size=2\nThanks', 'https://shop.example/red-kettle?size=2'],
  ['https://shop.example/kitchen/kett\nles/red-steel', 'https://shop.example/kitchen/kettles/red-steel'],
  ['https://a.co/d/abc1234\nH&M', 'https://a.co/d/abc1234'],
  ['https://amzn.eu/d/abc1234\n-70%', 'https://amzn.eu/d/abc1234'],
  ['https://amzn.eu/d/abc1234\n12/01/2027', 'https://amzn.eu/d/abc1234'],
  ['https://user:secret@shop.example/a', 'https://shop.example/a'],
  ['https://www.amazon.com@shop.example/a', 'https://shop.example/a'],
  [
    'intent://item/7#Intent;scheme=shopapp;S.browser_fallback_url=https%3A%2F%2Fshop.example%2Fa%3Fb%3D1%26c%3D2;end',
    'https://shop.example/a?b=1&c=2',
  ],
  [
    'See intent://shop.example/a#Intent;scheme=https;S.browser_fallback_url=https://play.google.com/store/apps;end',
    'https://shop.example/a',
  ],
  ['Get the app https://shop.example/a', 'https://shop.example/a'],
  ['https://shop.example/https://shop.example/', 'https://shop.example/'],
  ['https://shop.example/a and again http://www.shop.example/a/', 'https://shop.example/a'],
  ['google.com/url?q=https://shop.example/a', 'https://google.com/url?q=https://shop.example/a'],
  ['http://127.0.0.1:4100/x', 'http://127.0.0.1:4100/x'],
  ['http://localhost:4100/', 'http://localhost:4100/'],
])('finds the link in %j', (text, url) => {
  expect(findLink(text)).toEqual({ ok: true, url });
});

test.each([
  '',
  'notaurl',
  'https://',
  'https://notaurl',
  'anna@kettles.com',
  'mailto:anna@kettles.com',
  '9.99',
  '1.299.00',
  'photo.jpeg',
  'co.uk',
  'ftp://kettles.com/a',
  'javascript:alert(1)',
  'javascript:window.top',
  'file:///tmp/a.html',
  'intent://item/7#Intent;scheme=shopapp;S.browser_fallback_url=javascript:alert(1);end',
])('%j holds no link', (text) => {
  expect(findLink(text)).toEqual({ ok: false, reason: 'no_link' });
});

test.each([
  'https://shop.example/a https://shop.example/b',
  'https://shop.example/a\nkettles.com/b',
  'https://shop.example/a,https://other.example/a',
  'https://shop.example/a?seller=1 https://shop.example/a?seller=2',
  'kettles.com or toasters.com',
])('%j holds several links', (text) => {
  expect(findLink(text)).toEqual({ ok: false, reason: 'several_links' });
});

const ITEM = 'https://www.shop.example/products/linen-shirt-blue';

test.each([
  'S/M',
  '50%',
  '-70%',
  'H&M',
  '12/01/2027',
  '2027-01-12',
  'Black/White',
  'UK9/EU43',
  'new/unused',
  'ready-to-wear',
  'anna_sells',
  '100%cotton',
  'Size=M',
])('the next line %j is no part of a link', (line) => {
  expect(findLink(`${ITEM}\n${line}`)).toEqual({ ok: true, url: ITEM });
});

test.each([
  `${ITEM}?variant=4411&utm_source=newsletter&utm_campaign=spring-2027&ref=a%20b`,
  'https://www.shop.example/Linen-Shirt-Regular-Fit-Blue-Medium/dp/B0ABCD1234',
  'https://www.shop.example/clothing/shirts/linen-shirt-regular-fit-blue-7.html',
])('%s is rejoined when mail wraps it', (link) => {
  for (const width of [40, 50, 60]) {
    expect(findLink(`${link.slice(0, width)}\r\n${link.slice(width)}`)).toEqual({ ok: true, url: link });
  }
});

test.each([
  `Case for Kindle.Fire/Echo ${ITEM}`,
  `Drill incl.case/charger ${ITEM}`,
  `${ITEM}\n\n-- \nAnna Berg\nhttps://berg.example/team/anna`,
  `Is it real? ${ITEM}\r\nKind regards,\r\nAnna\r\nhttps://berg.example/team`,
  `${ITEM}\nAnna Berg | https://berg.example | linkedin.com/in/annaberg`,
  `${ITEM}\n\nGet Outlook for iOS<https://aka.ms/o0ukef>`,
  `${ITEM}\nSent from Fastpost: https://fastpost.example/mobile`,
  `${ITEM} This post is shared via TikTok Lite. Enjoy more posts: https://www.tiktok.com/tiktoklite`,
  `Download the Swapit app: https://swapit.example/get\nLinen shirt ${ITEM}`,
  `${ITEM} Lade die App herunter: https://swapit.example/app`,
  `${ITEM} https://play.google.com/store/apps/details?id=example.swapit`,
])('the listing’s link is taken from %j', (text) => {
  expect(findLink(text)).toEqual({ ok: true, url: ITEM });
});

test('a link survives any sentence around it', () => {
  const words = fc.array(fc.stringMatching(/^[A-Za-zé]{1,9}$/)).map((list) => list.join(' '));
  const link = fc.stringMatching(/^https:\/\/[a-z]{3,9}\.(com|de)\/[A-Za-z0-9/_-]{0,20}(\?id=\d{1,5})?$/);
  const before = fc.constantFrom('', ' ', '\n', ': ', ' (', ' "');
  const after = fc.constantFrom(' ', '\r\n', '. ', '), ', '!" ', '… ');
  fc.assert(
    fc.property(words, before, link, after, words, (...parts) => {
      expect(findLink(parts.join(''))).toEqual({ ok: true, url: parts[2] });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any text gives a refusal or a web link that is found again unchanged', () => {
  const piece = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 4 }), fc.webUrl(), fc.domain());
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 3 }), (pieces) => {
      const found = findLink(pieces.join(' '));
      if (!found.ok) return;
      expect(found.url).toMatch(/^https?:\/\//);
      expect(findLink(found.url)).toEqual(found);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('the domain shown is the real host', () => {
  expect(displayDomain('https://WWW.Kettles.com:8443/a')).toBe('kettles.com');
  expect(displayDomain('https://amazon.com@evil.example/')).toBe('evil.example');
});

test.each([
  ['https://m.facebook.com/marketplace/item/1', true],
  ['https://fb.watch/a', true],
  ['https://www.instagram.com/p/a', true],
  ['https://vm.tiktok.com/a', true],
  ['https://l.facebook.com/l.php?u=https%3A%2F%2Fshop.example', false],
  ['https://facebook.com.shop.example/', false],
  ['https://nottiktok.com/', false],
])('a screenshot works better for %s: %s', (url, expected) => {
  expect(prefersScreenshot(url)).toBe(expected);
});
