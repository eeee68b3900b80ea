import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allBrands, brandsByShortName } from './brand-list.ts';
import { findBrands, findMisspeltBrands, imitatedInAddress, tradeFit } from './brands.ts';

describe('findBrands', () => {
  test.each([
    ['NIKE air max and rayban shades', ['Nike', 'Ray-Ban']],
    ['hermes scarf, Levis 501, Levi’s jacket', ['Hermès', "Levi's", "Levi's"]],
    ['Dolce and Gabbana, Dolce&Gabbana', ['Dolce & Gabbana', 'Dolce & Gabbana']],
    ['The North Face by Hugo Boss', ['The North Face', 'Hugo Boss']],
    ['Kaercher, Dr Martens, De Longhi, Go Pro', ['Kärcher', 'Dr. Martens', "De'Longhi", 'GoPro']],
    ['an apple for the coach, an Apple for me', ['Apple']],
    ['son y son, pineapple, sold on Amazon', []],
  ])('%s', (text, names) => {
    expect(findBrands(text).map(({ brand }) => brand.name)).toEqual(names);
  });

  test('gives the span and the kind of brand', () => {
    expect(findBrands('New Coach bag')).toMatchObject([{ start: 4, end: 9, brand: { isWord: true } }]);
  });

  test('finds every listed brand by its own name, and calls none misspelt', () => {
    const brands = allBrands().filter(({ isRetailer }) => !isRetailer);
    expect(brands.length).toBeGreaterThan(3800);
    expect(brands.filter((brand) => findBrands(brand.name)[0]?.brand !== brand)).toEqual([]);
    expect(allBrands().filter(({ name }) => findMisspeltBrands(name).length > 0)).toEqual([]);
  });
});

describe('findMisspeltBrands', () => {
  const found = (written: string) => findMisspeltBrands(`Brand new ${written}, boxed`);

  test.each(
    `Adiddas Addidas addidas Lacosste Barbuor Birkenstok Nespreso Luis_Vuitton Rayband Dewallt Samsonight Guccci
    Nikee Tommy_Hilfinger Calvin_Klien New_Ballance Michael_Korrs Arc'terix Pumma Ralph_Loren Ray-Bann Playmobile Versache Balenciagga Amazoon`
      .split(/\s+/)
      .map((written) => written.replace('_', ' ')),
  )('%s is mistyped', (written) => {
    expect(found(written)).toMatchObject([{ start: 10, end: 10 + written.length, disguised: false }]);
  });

  test.each([
    ['R0lex', 'Rolex', true],
    ['SanDlsk', 'SanDisk', true],
    ['Sarnsung', 'Samsung', true],
    ['CA$IO', 'Casio', false],
    ['G-$H0CK', 'G-Shock', false],
    ['Lu1u1emon', 'Lululemon', false],
    ['B0SE', 'Bose', true],
    ['N!ke', 'Nike', false],
    ['G.u.c.c.i', 'Gucci', false],
    ['Ch*nel', 'Chanel', false],
    ['L0uis Vuitt0n', 'Louis Vuitton', false],
    ['Аpple', 'Apple', false],
    ["Arс'tеryx", "Arc'teryx", false],
    ['Rοlex', 'Rolex', false],
    ['ɴike', 'Nike', false],
    ['ʀᴏʟᴇx', 'Rolex', false],
    ['𝐆ᴜᴄᴄɪ', 'Gucci', false],
    ['Ｒ０ｌｅｘ', 'Rolex', false],
  ])('%s disguises %s', (written, name, ocrCouldCause) => {
    expect(found(written)).toMatchObject([{ brand: { name }, disguised: true, ocrCouldCause }]);
  });

  test.each([
    ['Birkenstoc', true],
    ['Uitimate Ears', true],
    ['Adiddas', false],
    ['Barbuor', false],
  ])('OCR could cause %s: %s', (written, ocrCouldCause) => {
    expect(found(written)).toMatchObject([{ ocrCouldCause }]);
  });

  test.each([
    'Nikko, Rollei and Phillips screws',
    "Nikes, Rolexes, Adidas' and Gucci's",
    'Channel Cannon Solomon Colombia Carter Barber',
    'Hermes Lancome RAYBAN Ray Ban',
    'New Valance, north fence, Michael Kerr, Under Armor',
    'A5US B05E-200 iPhone15 PS5 Xbox1',
    'Нока сосо Samsunga',
    'A.P.C. I.K.E.A. Nike!',
    'Natrual linen dress in Lavendar, great Fetures',
    'Sold by Mrs Lacosta and Sarah Berkeman',
    'ZIKO Zheen',
    '𝐍𝐢𝐤𝐞 Ｒｏｌｅｘ ɴᴇᴡ ɪɴ',
  ])('leaves %s alone', (text) => {
    expect(findMisspeltBrands(text)).toEqual([]);
  });
});

describe('imitatedInAddress', () => {
  test.each([
    ['amaz0n.example', 'Amazon', 'misspelt', []],
    ['https://xn--mazon-3ve.com/x', 'Amazon', 'misspelt', []],
    ['adídas.com', 'Adidas', 'misspelt', []],
    ['addidas-shop.example', 'Adidas', 'misspelt', ['shop']],
    ['addidasoutlet.example', 'Adidas', 'misspelt', ['outlet']],
    ['wallmart-deals.example', 'Walmart', 'misspelt', ['deals']],
    ['bestbuy.com.member-checkout.example', 'Best Buy', 'embedded', ['member', 'checkout']],
    ['https://amazon.com@evil.example/', 'Amazon', 'embedded', ['evil']],
    ['www.amazon.de-konto.example', 'Amazon', 'embedded', ['konto']],
    ['salomon-trailstore-uk.example', 'Salomon', 'words_added', ['trailstore', 'uk']],
    ['birkenstockleipzig.de', 'Birkenstock', 'words_added', ['leipzig']],
    ['nike.cheap-sale.example', 'Nike', 'words_added', ['cheap', 'sale']],
    ['hokashoesuk.example', 'Hoka', 'words_added', ['shoes', 'uk']],
    ['the-north-face-outlet.example', 'The North Face', 'words_added', ['outlet']],
    ['coach-clearance.example', 'Coach', 'words_added', ['clearance']],
    ['salomonhrvatska.example', 'Salomon', 'words_added', ['hrvatska']],
    ['vejaskonorge.example', 'Veja', 'words_added', ['sko', 'norge']],
    ['hokaoutlett2026.us.com', 'Hoka', 'words_added', ['outlett', '2026']],
    ['ukhoka.example', 'Hoka', 'words_added', ['uk']],
    ['hoka.vbnshop.example', 'Hoka', 'words_added', ['vbnshop']],
    ['remonte-schuhe.example', 'Remonte', 'words_added', ['schuhe']],
    ['birkenstocksandalen.example', 'Birkenstock', 'words_added', ['sandalen']],
    ['merell-schuhe.example', 'Merrell', 'words_added', ['schuhe']],
    ['tnfoutlet.example', 'The North Face', 'words_added', ['outlet']],
    ['wilko-clearance.example', 'Wilko', 'words_added', ['clearance']],
    ['rolex.store', 'Rolex', 'suffix', ['store']],
    ['amazon.cc', 'Amazon', 'suffix', ['cc']],
    ['www.meindl.de.com', 'Meindl', 'suffix', ['de.com']],
    ['https://www-amaz0n-com.translate.goog/dp/1', 'Amazon', 'misspelt', []],
  ])('%s imitates %s', (address, name, how, added) => {
    expect(imitatedInAddress(address)).toMatchObject({ name, how, added });
  });

  test.each([
    'https://www.amazon.com.au/nike-outlet',
    'store.nike.com',
    'ray-ban.com',
    'hermès.fr',
    'coachoutlet.com',
    'milwaukeetool.eu',
    'rolex.ch',
    'adidas.com.co',
    'meindl.shop',
    'apple.club',
    'shein.top',
    'keenfootwear.de',
    'columbiasportswear.co.uk',
    'targetsports.example',
    'appletoys.example',
    'mk-plumbing.example',
    'nbshoes.example',
    'https://www-amazon-com.translate.goog/dp/1',
    'www-ebay-com.cdn.ampproject.org/c/s/www.ebay.com/itm/1',
    'pineapple.example',
    'snikers.example',
    'apple-orchard-farm.example',
    'coach-and-horses.example',
    'next-day-flowers.example',
    'http://192.0.2.1/',
    'not an address',
    '',
  ])('%s imitates nothing', (address) => {
    expect(imitatedInAddress(address)).toBeNull();
  });

  test('gives the brand and the kinds of the added words', () => {
    expect(imitatedInAddress('skecher-shoesale-uk.example')).toMatchObject({
      brand: { name: 'Skechers', trade: 'shoes' },
      isSpeltRightly: false,
      addedKinds: [{ kind: 'product' }, { kind: 'lure' }, { kind: 'place' }],
    });
  });

  test('every short name stands for a listed brand', () => {
    expect([...brandsByShortName()].filter(([, brand]) => !brand)).toEqual([]);
  });

  test('spans the host as it was written', () => {
    expect(imitatedInAddress('HTTPS://Nike-Outlet.example:8443/a')).toMatchObject({ start: 8, end: 27 });
  });
});

test.each([
  ['Rolex', 'Automatic watch, 41 mm', 'same'],
  ['Rolex', 'Blackout roller blinds', 'other'],
  ['Dyson', 'Hair dryer', 'same'],
  ['Dyson', 'Printer paper A4', 'other'],
  ['Nike', 'Veste de running', 'same'],
  ['Garnier', 'Robe longue', 'other'],
  ['Target', 'Recurve bow for archery', 'other'],
  ['Walmart', 'Recurve bow for archery', 'same'],
  ['Rolex', 'Submariner 126610', 'unknown'],
])('the trade of %s beside "%s" is %s', (name, text, fit) => {
  expect(
    tradeFit(
      allBrands().find((brand) => brand.name === name),
      text,
    ),
  ).toBe(fit);
});

test('any text gives spans that lie within it', () => {
  const piece = fc.constantFrom('Nike', 'addidas', 'Louis', 'Vuiton', 'com', 'xn--', ...' .-*$0а@/(\u200b😀');
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 12 }), (text) => {
      const spans = [...findBrands(text), ...findMisspeltBrands(text), imitatedInAddress(text) ?? []].flat();
      expect(spans.filter(({ start, end }) => start < 0 || end <= start || end > text.length)).toEqual([]);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

// Fails when the slips or the brands change and `write-words.ts` is not run again.
test('everyday words next to a brand are no misspellings', () => {
  expect(
    findMisspeltBrands('School Tissue Channel Marshal Stella Canon Omen Brown Apply Lever Diesel Sonic'),
  ).toEqual([]);
});
