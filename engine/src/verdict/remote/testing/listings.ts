import { readPage } from '../../../read/page/index.ts';

export const page = (body: string, url = 'https://fernhill-kitchen.example/kettle') =>
  readPage({ kind: 'page', bytes: Buffer.from(`<html><body>${body}</body></html>`), url, truncated: false });

/** An ordinary shop's product page, with more of the seller's words if given. */
export const shop = (more = '', url?: string) =>
  page(
    `<header><a class="logo" href="/">Fernhill Kitchen</a></header>
    <main>
      <h1>Enamel stovetop kettle, 1.8 litres</h1>
      <p>£42.00</p>
      <button>Add to basket</button>
      <p>A steel kettle with a beech handle, suitable for gas, electric and induction hobs.</p>
      ${more}
    </main>
    <footer>
      <a href="/returns">Returns policy</a> <a href="/contact">Contact us</a>
      <p>Fernhill Kitchen Ltd, 14 Mill Lane, Ludlow SY8 1AB. Company number 08812345.</p>
    </footer>`,
    url,
  );

export const DEMAND = 'We accept payment by Western Union only, sent before we ship.';
