import { parse } from 'tldts';
import { expect, test } from 'vitest';
import { allRetailers, retailerAt } from './retailers.ts';

test.each([
  ['https://www.amazon.co.uk/dp/B0', 'Amazon', true],
  ['https://M.EBAY.DE./itm/1', 'eBay', true],
  ['https://pt.aliexpress.com/item/1.html', 'AliExpress', true],
  ['https://produto.mercadolivre.com.br/MLB-1', 'Mercado Livre', true],
  ['https://portland.craigslist.org/x', 'Craigslist', true],
  ['https://star.aliexpress.com/share/share.htm', 'AliExpress', true],
  ['https://share.temu.com/x', 'Temu', true],
  ['https://api-shein.shein.com/h5/sharejump', 'Shein', true],
  ['https://br.shp.ee/x', 'Shopee', true],
  ['https://s.lazada.sg/x', 'Lazada', true],
  ['https://www.immobilienscout24.de/expose/1', 'ImmoScout24', true],
  ['https://www-zalando-de.translate.goog/kleid.html', 'Zalando', false],
  ['http://www2.hm.com:8080/en_gb', 'H&M', false],
  ['https://store.google.com/product', 'Google Store', false],
])('%s is %s', (url, name, marketplace) => {
  expect(retailerAt(url)).toEqual({ name, marketplace });
});

test.each([
  'https://amazon.com.evil.example/',
  'https://amazon.com@evil.example/',
  'https://evil.example/amazon.com',
  'https://notamazon.com/',
  'https://аmazon.com/',
  'https://amazon.shop/',
  'https://aws.amazon.com/',
  'https://community.ebay.com/',
  'https://amazon--com.translate.goog/',
  'https://www-amaz0n-com.translate.goog/',
  'https://amazon-com-evil-example.translate.goog/',
  'https://amazon-com.translate.goog/?_x_tr_hp=not',
  'https://www-amazon-com.cdn.ampproject.org/c/s/evil.example/x',
  'https://www-amazon-com.translate.goog.evil.example/',
  'https://www.facebook.com/marketplace',
  'https://amazon.myshopify.com/',
  'https://sites.google.com/view/x',
  'ftp://amazon.com/',
  'not a link',
])('%s is no known retailer', (url) => {
  expect(retailerAt(url)).toBeNull();
});

test('every listed domain is registrable and leads to its own retailer', () => {
  const entries = allRetailers().flatMap(({ name, domains }) => domains.map((domain) => ({ name, domain })));
  expect(entries.length).toBeGreaterThan(450);
  for (const { name, domain } of entries) {
    expect(parse(domain), domain).toMatchObject({ isIcann: true, domain: expect.any(String) });
    expect(retailerAt(`https://www.${domain}/`)?.name).toBe(name);
  }
});
