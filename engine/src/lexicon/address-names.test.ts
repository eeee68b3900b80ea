import { expect, test } from 'vitest';
import { namesMatchAddress, nameWithAddedWords, readingForName } from './address-names.ts';

test.each([
  ['https://www.zorbel-outlet-uk.example/a', 'outlet:lure uk:place'],
  ['zorbelhamburg.example', 'hamburg:place'],
  ['zorbelschuhesale.example', 'schuhe:product sale:lure'],
  ['tiendazorbel2026.us.com', 'tienda:shop 2026:number'],
  ['zorbelmagyarorszag.example', 'magyarorszag:place'],
])('%s is Zorbel with %s', (address, words) => {
  const [{ name, added, start, end }] = nameWithAddedWords(address);
  expect(name).toBe('zorbel');
  expect(added.map(({ word, kind }) => `${word}:${kind}`).join(' ')).toBe(words);
  expect(address.slice(start, end)).toMatch(/^[^/]*zorbel[^/]*$/);
});

test.each([
  'zorbel.example',
  'lemonade.example',
  'myzorbel24.example',
  'shoe-outlet.example',
  'keenfootwear.com',
  'mountainwarehouse.com',
  '',
])('%s is no name with selling words', (address) => {
  expect(nameWithAddedWords(address)).toEqual([]);
});

test.each([
  ['Zorbel®', 'zorbel-outlet-uk.example', true],
  ['Sandals | The Zorbel Official Store', 'zorbeloutletuk.example', true],
  ['Grün & Berg', 'gruenberg-sale.example', true],
  ['Zorbel Hamburg GmbH', 'zorbelhamburg.example', false],
  ['Miller Shoes, a Zorbel dealer', 'zorbelhamburg.example', undefined],
  ['Zorbel', 'zorbel.example', undefined],
])('%s on %s is the bare name: %s', (name, address, isBare) => {
  expect(readingForName(name, address)?.isBare).toBe(isBare);
});

test.each([
  ['Linen dress – The Harlow Goods Co.', 'harlowgoods.example'],
  ['Müller & Söhne GmbH', 'mueller-und-soehne.example'],
  ['Fox & Fern', 'shopfoxandfern.example'],
  ['Northern Trail Supply', 'nts-online.example'],
  ['J&K Photo Video', 'jkphoto.example'],
  ['Black Market', 'blckmrkt.example'],
  ['Zorbel', 'zorbel.myshopify.com'],
  ['Zorbel', 'www-zorbel-de.translate.goog'],
])('%s agrees with %s', (name, address) => {
  expect(namesMatchAddress(['Basket', name], address)).toBeGreaterThanOrEqual(0.7);
});

test.each([
  ['Zorbel Outdoor Shop', 'dentist-meier.example'],
  ['Harlow Goods Online Store', 'quixvane-store.example'],
  ['Sneaker Outlet', 'kirchenchor-altdorf.example'],
])('%s is unrelated to %s', (name, address) => {
  expect(namesMatchAddress([name], address)).toBeLessThan(0.35);
});

test('says nothing of a name that it cannot read', () => {
  expect(namesMatchAddress(['山田商店'], 'yamada.example')).toBe(0.5);
});
