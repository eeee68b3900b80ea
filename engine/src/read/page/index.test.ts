import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outline, read } from './testing/read.ts';

const tile = (name, price) => `<li><a href="/p/${name}"><img alt=""> ${name} lamp</a><p>£${price}</p></li>`;
const TILES = `<ul>${tile('Desk', 20)}${tile('Floor', 60)}${tile('Wall', 35)}</ul>`;
const review = (text, author) => `<article><p>${text}</p><footer>${author}</footer></article>`;
const SHOP = `<!doctype html><html><head><title>Café lamp | Lumen Yard</title></head>
<body class="has-header cookie-set"><div class="page menu-closed with-footer">
<div class="announcement">Free delivery</div>
<header><h1><a href="/">Lumen Yard</a></h1><nav><a href="/">Home</a> <a href="/all">Lamps</a></nav></header>
<div class="related-layout"><header><h1>Café lamp</h1></header>
<p><s>£90</s> £72</p><button>Add to basket</button></div>
<div id="customerReviews">${review('Bright enough to sew by.', 'Ines')}${review('The cord is rather short.', 'Tom')}</div>
${TILES}
<footer><a href="/returns">Returns</a><p>Lumen Yard Ltd</p></footer>
<div class="cookie-bar">We use cookies</div></div></body></html>`;

test('a product page is read part by part', () => {
  expect(outline(SHOP)).toEqual([
    'title: Café lamp | Lumen Yard',
    'header: Free delivery',
    'siteName: Lumen Yard',
    'menu: Home Lamps',
    'main: Café lamp',
    'main: £90 £72',
    'main: Add to basket',
    'reviews: Bright enough to sew by.',
    'reviews: Ines',
    'reviews: The cord is rather short.',
    'reviews: Tom',
    ...['Desk lamp', '£20', 'Floor lamp', '£60', 'Wall lamp', '£35'].map((text) => `related: ${text}`),
    'footer: Returns',
    'footer: Lumen Yard Ltd',
    'overlay: We use cookies',
  ]);
  expect(read(SHOP).blocks.flatMap(({ group }) => group ?? [])).toEqual([0, 0, 1, 1, 2, 2, 3, 3, 4, 4]);
});

test('on a category page the tiles are the offer', () => {
  const { blocks } = read(`<h1>Lamps</h1><p>Delivery is free on orders over £50.</p>${TILES}`);
  expect(blocks.map(({ role }) => role)).toEqual(Array(8).fill('main'));
  expect(blocks.at(-1).group).toBe(2);
});

test.each(['<p>© Lumen Yard</p>', '<a href=/a>Terms</a> <a href=/b>Contact</a>'])(
  'a footer with no name is found by %s',
  (content) => {
    const html = `<div><h1>Lamp</h1><p>£72. ${'Solid brass. '.repeat(9)}</div><div><p>Leeds</p>${content}</div>`;
    expect(read(html).blocks.map(({ role }) => role)).toEqual(['main', 'main', 'footer', 'footer']);
  },
);

test('recommended tiles are the offer only on a front page', () => {
  const roleAt = (url) =>
    read(`<h1>Lumen</h1><div class="recommended">${TILES}</div>`, { url }).blocks.at(-1).role;
  expect(roleAt('https://lumen.example/')).toBe('main');
  expect(roleAt('https://lumen.example/p/lamp')).toBe('related');
});

test('a consent dialog that is the whole page is its content', () => {
  expect(
    outline('<div role="dialog" class="consent"><p>Choose first</p><button>Agree</button></div>'),
  ).toEqual(['main: Choose first', 'main: Agree']);
});

test('gates are reported only where they could stand in place of the content', () => {
  const form = '<input type=PASSWORD><iframe src="https://widget.example/captcha"></iframe>';
  expect(read(`<h1>Sign in</h1>${form}`).gates).toEqual(['password', 'captcha']);
  expect(read(SHOP.replace('</nav>', `</nav>${form}`)).gates).toBeUndefined();
});

test('only an empty shell is read from its preview', () => {
  const head = '<meta property="og:title" content="Lamp"><meta name="description" content="Now £5">';
  const shell = `${head}<title>App</title><div id=root>Loading…</div><noscript>Enable scripts</noscript>`;
  expect(read(shell).extent).toBe('preview');
  expect(outline(shell)).toEqual(['title: Lamp', 'title: App', 'preview: Now £5', 'main: Loading…']);
  expect(outline(head + SHOP)).toEqual(outline(SHOP));
  expect(read('<p>Bike, £40</p>').extent).toBe('whole');
});

test('the address comes first, and a cut page is partial', () => {
  const listing = read(SHOP, { url: 'https://lumen.example/p/lamp?ref=1', truncated: true });
  expect(listing.blocks[0]).toEqual({ role: 'address', text: 'lumen.example/p/lamp' });
  expect(listing.extent).toBe('partial');
});

test('encoding, line ends and tag case change nothing', () => {
  const declared = (html) => html.replace(/<head>/i, '<head><meta charset="windows-1252">');
  const encoders = [
    (html) => Buffer.from(html),
    (html) => Buffer.from(`\ufeff${declared(html)}`),
    (html) => Buffer.from(`\ufeff${html}`, 'utf16le'),
    (html) => Buffer.from(`\ufeff${html}`, 'utf16le').swap16(),
    (html) => Buffer.from(declared(html), 'latin1'),
  ];
  const lineEnd = fc.constantFrom('\n', '\r\n', '\r');
  fc.assert(
    fc.property(
      fc.constantFrom(...encoders),
      lineEnd,
      fc.infiniteStream(fc.boolean()),
      (encode, end, coins) => {
        const recased = SHOP.replace(/<\/?\w+| \w+=/g, (name) =>
          coins.next().value ? name.toUpperCase() : name,
        );
        expect(read(encode(recased.replaceAll('\n', end)))).toEqual(read(SHOP));
      },
    ),
    { seed: 3 },
  );
});

test('any tag soup gives tidy blocks that keep the characters in order', () => {
  const tag = fc.constantFrom(
    ...'p div b s sup a li tr td table dl dt dd h1 nav footer button br'.split(' '),
  );
  const piece = fc.oneof(
    tag.map((name) => `<${name}>`),
    tag.map((name) => `</${name}>`),
    fc.constantFrom(' ', '\n', '68', '50', '€', ':', 'Lamp', 'é', '😀', '\0'),
  );
  const squeeze = (text) => text.replace(/<[^>]*>|[\s\0.,]/g, '');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
      const { blocks } = read(pieces.join(''));
      expect(squeeze(blocks.map(({ text }) => text).join(''))).toBe(squeeze(pieces.join('')));
      for (const { text, struck = [], controls = [] } of blocks) {
        expect(text).toMatch(/^[^\s\0]+(?: [^\s\0]+)*$/);
        for (const { start, end } of [...struck, ...controls])
          expect(start < end && end <= text.length).toBe(true);
      }
    }),
    { seed: 4, numRuns: 1000 },
  );
});
