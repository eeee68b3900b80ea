import fc from 'fast-check';
import { expect, test } from 'vitest';
import { read, textsIn } from './testing/read.ts';

test.each([
  ['<p>Warm <b>wool</b>\n socks<br>Two&nbsp;pairs &amp; a b\0ag', ['Warm wool socks', 'Two pairs & a bag']],
  ['<ul><li>38<li>39<li>40</ul>', ['38', '39', '40']],
  ['<table><tr><th>Size<td><p>38</p><td>40<tr><th>Fit<td>Slim</table>', ['Size 38 40', 'Fit Slim']],
  ['<dl><dt>Colour<dd><p>Moss green<dt>Made in<dd>Portugal</dl>', ['Colour Moss green', 'Made in Portugal']],
  ['<button>Buy</button><a href=/w>save</a>', ['Buy save']],
  ['<span>Sneak</span><span>ers</span> by R<i>0</i>lex', ['Sneakers by R0lex']],
  ['<span>Sale</span><span>Free delivery</span>', ['Sale Free delivery']],
  ['<span>$40</span><span>$25</span><span>-37%</span>', ['$40 $25 -37%']],
  ['<span>40 €</span><span>25 €</span>', ['40 € 25 €']],
  ['Pay <img alt="Visa"> at the door<input type=submit value=Order>', ['Pay at the door', 'Visa', 'Order']],
  ['<select><option>Red<option>Blue</select>', ['Red']],
])('sets %s', (html, texts) => expect(textsIn(html)).toEqual(texts));

test.each([
  ['<span>68</span><span>50</span> €', '68,50 €'],
  ['$68<sup>50</sup>', '$68.50'],
  ['R$ 1.299 <span class="price__cents">90</span>', 'R$ 1.299,90'],
  ['<b>$</b><b>1,068<i>.</i></b><b>50</b>', '$1,068.50'],
  ['<div><div>68</div><div>,50</div><div>€</div></div>', '68,50 €'],
  ['<div class="price"><div>68</div><div>50</div></div>', '68,50'],
  ['<s>€68</s><b>50</b>', '€68 50'],
  ['<span class="sr-only">£9.50</span><span aria-hidden="true">£9<sup>50</sup></span>', '£9.50'],
  ['<ul class="countdown"><li><b>02</b><li><b>14</b><li><b>59</b></ul>', '02 14 59'],
  ['<span>02</span><span>:</span><span>14</span>', '02:14'],
  [
    '<div><p>The offer ends in</p><div><p>1</p><p>h</p></div><div><p>05</p><p>min</p></div><div><p>30</p><p>s</p></div></div>',
    'The offer ends in 1h 05 min 30 s',
  ],
])('rejoins %s', (html, text) => expect(textsIn(html)).toEqual([text]));

test.each([
  '<p hidden>X</p>',
  '<p STYLE="color:red; DISPLAY : none !important"><b>X</b></p>',
  '<p style="visibility:hidden">X</p>',
  '<p style="opacity:0">X</p>',
  '<p style="font-size:0px"><b>X</b></p>',
  '<p style="position:absolute;left:-9999px">X</p>',
  '<p class="a b">X</p><style>/* { */ @import "x"; h2,.a.b{display:none}</style>',
  '<style>#n > p:not(.open){display:none}</style><div id=n><p>X</p></div>',
  '<style>.a{display:none}@media print{.a{display:block}}</style><p class=a>X</p>',
  '<style>.a{display:none!important}#b{display:block}</style><p class=a id=b style="display:block">X</p>',
  '<style>@layer base{.a{display:none}}</style><p class=a>X</p>',
  '<style>@layer x,y;@layer y{p.a{display:none}}@layer x{#b{display:block}}</style><p class=a id=b>X</p>',
  '<style>@layer x{.a{display:none!important}}.a{display:block!important}</style><p class=a>X</p>',
  '<style>[data-state="off" i],[data-old]{display:none}</style><p data-state=OFF>X</p><p data-old>X</p>',
  '<style>hr + p,:is(h5,h6):last-of-type{display:none}</style><hr><p>X</p><h5>X</h5>',
  '<style>.a{.b{display:none}}</style><div class=a><p class=b>X</p></div>',
  '<style>@supports (display:grid){@media screen{.md\\:a{display:none}}}</style><p class="md:a">X</p>',
  '<style>p{color}} .a{content:"}";display:none</style><p class=a>X</p>',
  '<style>.a:not(:focus){clip-path:inset(50%)}</style><p class=a>X</p>',
  '<p class="d-none">X</p><p class="hidden">X</p>',
  '<template><p>X</p></template><noscript>X</noscript><script>"<p>X"</script><!-- X -->',
  '<svg><title>X</title><text>X</text></svg><iframe>X</iframe>',
  '<dialog>X</dialog><div role=dialog aria-hidden=true>X</div>',
])('drops %s', (html) => expect(textsIn(`${html}<p>Seen`)).toEqual(['Seen']));

test.each([
  '<p class="hidden md:block">Seen',
  '<p class="d-none d-lg-flex overflow-hidden">Seen',
  '<p style="opacity:0.9;font-size:0.8em">Seen',
  '<p style="font-size:0"><b style="font-size:14px">Seen</b>',
  '<style>@media (max-width:600px){.a{display:none}}</style><p class=a>Seen',
  '<style>.a.on{display:block}.a{display:none}</style><p class="a on">Seen',
  '<style>.b .a,.a:empty,.a::after{display:none}</style><p class=a>Seen',
  '<style>.a{display:block}@layer x{#b{display:none}}</style><p class=a id=b>Seen',
  '<style>p:contains(Seen),p:hover{display:none}</style><p>Seen',
  '<style media=print>p{display:none}</style><style>/*# sourceMappingURL=data:application/json;x,y */</style><p>Seen',
  '<style>[v-cloak]{display:none}</style><p v-cloak>Seen',
  '<html class=no-js><style>.no-js p{display:none}</style><p>Seen',
  '<body style="display:none">Seen',
  '<details><summary>Seen</summary></details>',
])('keeps %s', (html) => expect(textsIn(html)).toEqual(['Seen']));

test('a page veiled until its scripts load is read, but not a hidden extra beside a shown page', () => {
  const veiled = `<div style="display:none"><h1>Kettle</h1><p>${'Boils fast. '.repeat(60)}</div>`;
  expect(textsIn(veiled)[0]).toBe('Kettle');
  expect(textsIn(`${veiled}<h1>Toaster</h1>`)).toEqual(['Toaster']);
});

test.each([
  '<del>£40</del>',
  '<span style="text-decoration: line-through"><b>£</b>40</span>',
  '<span class="price--compare">£40</span>',
  '<style>.x{text-decoration-line:line-through}</style><span class=x>£40</span>',
])('%s is struck', (old) => {
  expect(read(`<h2>${old}<a href=/buy>£25</a></h2>`).blocks).toEqual([
    {
      text: '£40 £25',
      role: 'main',
      heading: 2,
      struck: [{ start: 0, end: 3 }],
      controls: [{ start: 4, end: 7 }],
    },
  ]);
});

test('no soup of CSS makes a page unreadable', () => {
  const pieces =
    `{ } ( ) [ ] : ; , " ' \\ /* */ @ & > + ~ * # . = | ! @media @layer @supports p a.b :not( :is( :has( :nth-child(
    2n display none !important --x url(`.split(/\s+/);
  const css = fc.array(fc.constantFrom(...pieces, ' ', '{display:none}'), { maxLength: 25, size: 'max' });
  fc.assert(
    fc.property(css, (parts) => {
      const soup = parts.join('');
      const html = `<style>${soup}</style><body>Seen<p><a class=b style="${soup.replaceAll('"', '&quot;')}"></a>`;
      expect(textsIn(html)).toEqual(['Seen']);
    }),
    { seed: 5, numRuns: 1000 },
  );
});
