import { describe, expect, test } from 'vitest';
import { outline, read, textsIn } from './testing/read.ts';

const FOOTER = '<footer><a href=/terms>Terms</a></footer>';
const slot = (id, fallback = 'Loading') => `<!--$?--><template id="${id}"></template>${fallback}<!--/$-->`;

describe('streamed segments', () => {
  test('are read in their slots, in place of what shows while they load', () => {
    const html = `<main><h1>Lamp</h1>${slot('B:0', `<p>Wait</p>${slot('B:7')}`)}<p>Brass</p></main>${FOOTER}
      <div hidden id="S:0"><p>£72</p></div>`;
    expect(outline(html)).toEqual(['main: Lamp', 'main: £72', 'main: Brass', 'footer: Terms']);
  });

  test('follow the calls that move them, into one another and into tables', () => {
    const html = `${slot('B:0')}<p>End</p>
      <div hidden id="S:4"><p>One</p><table><template id="P:2"></template></table></div>
      <table hidden><tbody id="S:9"><tr><td>Two</td></tr></tbody></table>
      <script>$RS("S:9","P:2");$RC("B:0","S:4")</script>`;
    expect(textsIn(html)).toEqual(['One', 'Two', 'End']);
  });

  test('stay hidden without a slot, even one inside themselves', () => {
    expect(textsIn(`<p>Seen</p><div hidden id="S:0">X${slot('B:0')}</div>`)).toEqual(['Seen']);
  });
});

describe('a shadow root', () => {
  const host = (shadow, light = '') =>
    `<x-box><template shadowrootmode="open">${shadow}</template>${light}</x-box>`;

  test('shows its own text, and its host’s only through slots', () => {
    const shadow = '<p><slot name=a>X</slot></p><p>Two</p><slot></slot><p><slot name=c>Four</slot></p>';
    const light = '<p>Three</p><b slot=a>One</b><b slot=b>X</b>';
    expect(textsIn(host(shadow, light))).toEqual(['One', 'Two', 'Three', 'Four']);
  });

  test('keeps its style sheets to itself', () => {
    const shadow = '<style>.in{display:none}</style><p class=in>X</p><p class=out>One</p>';
    expect(textsIn(`<style>.out{display:none}</style>${host(shadow)}<p class=in>Two`)).toEqual([
      'One',
      'Two',
    ]);
  });
});

describe('a frame', () => {
  test('is read from its srcdoc, under its own styles and not its own title', () => {
    const frame =
      '<title>X</title><style>h1,.a{display:none}</style><p class=a>X</p><p>Cash &amp;amp; carry</p>';
    expect(textsIn(`<h1>Lamp</h1><iframe srcdoc="${frame}">X</iframe>`)).toEqual(['Lamp', 'Cash & carry']);
  });

  test('that holds the description is read if it was fetched, and else makes the page partial', () => {
    const html = '<h1>Lamp</h1><p>£72</p><iframe id="desc_ifr" src="/d/1"></iframe>';
    const frames = [{ src: '/d/1', bytes: Buffer.from('<footer>Text me first</footer>') }];
    expect(read(html, { frames })).toMatchObject({
      extent: 'whole',
      blocks: [{}, {}, { role: 'main', text: 'Text me first' }],
    });
    expect(read(html).extent).toBe('partial');
    expect(read(html.replace('desc_ifr', 'video')).extent).toBe('whole');
  });
});

test.each([
  '<details><summary></summary><p>Seen</p></details>',
  '<div role=tabpanel hidden>Seen</div>',
  '<button aria-controls=pay aria-expanded=false></button><hr><div id=pay hidden>Seen</div>',
  '<ul class=product-tabs><li><a href="#pay"></a></ul><div id=pay style="display:none">Seen</div>',
  '<style>.tab-pane{display:none}</style><div class="tab-pane fade">Seen</div>',
  '<style>.collapse:not(.show){display:none}</style><div class=collapse>Seen</div>',
  '<button class=accordion></button><div style="max-height:0;overflow:hidden">Seen</div>',
  '<div hidden=until-found>Seen</div>',
  '<div role=tabpanel hidden>Seen<p hidden>X</p></div>',
])('text one tap away is read in %s', (html) => expect(textsIn(html)).toEqual(['Seen']));

test.each([
  '<button aria-controls=a aria-expanded=false></button><div id=a class=cart-drawer hidden>X</div>',
  '<button aria-controls=a aria-haspopup=dialog></button><div id=a hidden>X</div>',
  '<a data-toggle=modal data-target="#a"></a><div id=a hidden>X</div>',
  '<a href="#a"></a><div id=a hidden>X</div>',
  '<details><summary></summary><div class=search-modal>X</div></details>',
])('a closed dialog or drawer is not read in %s', (html) => expect(textsIn(html)).toEqual([]));

describe('what a theme prints twice is read once', () => {
  const dawn = (
    state,
    old,
  ) => `<div class=product__title><h1>Coat</h1><a class=product__title href=/c><h2>Coat</h2></a></div>
    <div class="price ${state}"><div><div class=price__regular>$80.00</div>
    <div class=price__sale><s>${old}</s> <span>$80.00</span></div></div>
    <span class=price__badge-sale>Sale</span> <span class=price__badge-sold-out>Sold out</span></div>`;

  test('in Shopify’s default theme', () => {
    expect(textsIn(dawn('price--on-sale', '$200.00'))).toEqual(['Coat', '$200.00 $80.00', 'Sale']);
    expect(textsIn(dawn('', ''))).toEqual(['Coat', '$80.00']);
  });

  test('in any other', () => {
    const html = '<h1>Coat</h1><h2>Coat</h2><p>80,00 €</p><p><s>200,00 €</s> 80,00 €</p>';
    expect(textsIn(html)).toEqual(['Coat', '200,00 € 80,00 €']);
    expect(textsIn('<p>$80</p><p><s>$80</s> $60</p>')).toEqual(['$80', '$80 $60']);
  });
});

describe('template expressions', () => {
  test.each([
    ['<h1>{{ goods.title }}</h1><p>$20</p>', ['$20']],
    [
      '<h1>Lamp</h1><p>${{ goods.now | money }}</p><p>Free delivery over $49</p>',
      ['Lamp', 'Free delivery over $49'],
    ],
    ['<h1>Lamp</h1><p class=price>{{ sign }}{{ format(a, "x y") }}</p>', ['Lamp']],
  ])('in place of the title or price mark %s as unfilled', (html, texts) => {
    expect(textsIn(html)).toEqual(texts);
    expect(read(html).unfilled).toBe(true);
  });

  test('elsewhere are only dropped', () => {
    const html =
      '<h1>Lamp</h1><p>£72</p><p>Basket {{ cart.count }}</p><p>{{ line.price }}</p><img alt="{{ a.b }}">';
    expect(textsIn(html)).toEqual(['Lamp', '£72', 'Basket']);
    expect(read(html).unfilled).toBeUndefined();
  });

  test.each(['{{ Pay by Zelle only }}', 'I use my new {{product}} every day.'])(
    'are not confused with %s',
    (text) => expect(textsIn(text)).toEqual([text]),
  );
});
