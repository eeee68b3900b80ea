import { expect, test } from 'vitest';
import { outline, read } from './testing/read.ts';

const DEMAND = 'Payment is by bank transfer in advance only.';
const LINKS = '<a href=/a>Share</a> <a href=/b>Save</a> <a href=/c>Print</a> <a href=/d>Report</a>';
const tile = (name) => `<li><a href="/p/${name}"><img alt=""> ${name} lamp</a><p>£20</p></li>`;
const TILES = `<ul>${['Desk', 'Floor', 'Wall'].map(tile).join('')}</ul>`;
const blockIn = (html, text) => read(html).blocks.find((block) => block.text === text);

test.each([
  `<nav>${LINKS}<p>${DEMAND}</p></nav>`,
  `<p class="menu">${DEMAND}</p>`,
  `<div class="advert-text">${DEMAND}</div>`,
  `<div class="related"><p>${DEMAND}</p>${TILES}</div>`,
  `<div class="seller-comments"><p>${DEMAND}</p></div>`,
  `<div class="description"><div class="popup"><p>${DEMAND}</p></div></div>`,
  `<div class="description"><p>Solid brass.</p><footer><p>${DEMAND}</p>© Ann</footer></div>`,
  `<table><tr><td>Price</td><td><b>£72</b><p>${DEMAND}</p></td></tr></table>`,
])('a seller’s paragraph is content in %s', (html) => {
  expect(blockIn(`<h1>Lamp</h1><p>£72</p>${html}`, DEMAND)).toEqual({ role: 'main', text: DEMAND });
});

test.each([
  '<h2>Brass café lamp</h2>',
  '<div class="product-name">Brass café lamp</div>',
  '<h1><div>Brass</div><div>café lamp</div></h1>',
])('the item’s name is the one top heading in %s', (name) => {
  const { blocks } = read(`<title>Brass café lamp</title>${name}<p>£72</p><h1>About this item</h1>`);
  expect(blocks.filter(({ heading }) => heading === 1)).toEqual([
    { role: 'main', text: 'Brass café lamp', heading: 1 },
  ]);
});

test.each([
  ['<a href="/"><img alt="Lumen Yard logo"></a>', ['Lumen Yard']],
  ['<a class=logo href="/"><p>Lumen Yard</p><p>Light for less</p></a>', ['Lumen Yard']],
  ['<a class=navbar-brand href="#">Menu</a><a href="/"><img alt="Lumen Yard"></a>', ['Lumen Yard']],
  ['<a class=logo href="/">.co.uk</a>', []],
  ['<a href="/"><img alt="Logo"></a>', []],
])('the site’s name is a name alone in %s', (logo, names) => {
  const { blocks } = read(`<header>${logo}</header><main><h1>Lamp</h1><p>£72</p></main>`);
  expect(blocks.filter(({ role }) => role === 'siteName').map(({ text }) => text)).toEqual(names);
});

test.each(['Add to cart', 'Sold out'])('tiles lend no price to an item with the button "%s"', (label) => {
  const html = `<h1>Lamp</h1><div id=price></div><button>${label}</button>${TILES}`;
  expect(blockIn(html, '£20')).toEqual({ role: 'related', text: '£20', group: 0 });
});

test('a country switch is a menu', () => {
  const html = '<h1>Lamp</h1><div class=country-selector><p>Austria (EUR €)</p><p>Japan (JPY ¥)</p></div>';
  expect(outline(html)).toEqual(['main: Lamp', 'menu: Austria (EUR €)', 'menu: Japan (JPY ¥)']);
});

test('specifications are not grouped as reviews are', () => {
  const specs = ['Material', 'Finish', 'Shade'].map((name) => `<p><b>${name}:</b> <i>brushed brass</i></p>`);
  const { blocks } = read(`<h1>Lamp</h1><div>${specs.join('')}</div>`);
  expect(blocks.map(({ group }) => group)).toEqual(Array(4).fill(undefined));
});
