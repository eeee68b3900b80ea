import { fileURLToPath } from 'node:url';
import { CATEGORY_OF_KIND, FlagKind } from '#contract';
import { priceIn } from '../data/cases.ts';
import { CORPUS, readListings, type WrittenListing } from '../data/corpus.ts';
import { randomFor } from '../data/hashing.ts';
import { toHtml } from '../data/render.ts';
import { casesInFolder, type TestCase } from './cases.ts';
import { padded } from './padding.ts';

/** Takes a phone's screenshot of a page. */
export type Camera = (html: string) => Promise<Uint8Array>;

const VERDICTS: Record<WrittenListing['outcome'], string> = {
  fine: 'fine',
  check_first: 'check_first',
  dont_buy: 'dont_buy',
  no_offer: 'not_enough_data',
  wall: 'fetch_failed',
  gone: 'fetch_failed',
  closed: 'fetch_failed',
  empty: 'fetch_failed',
};
/** Paragraphs added to a shop's page, which gives the test split the lengths of real ones. */
const PADDINGS = [0, 25, 150];

const PHONE_STYLE = `<meta name="viewport" content="width=device-width"><style>
body{margin:16px;font:15px/1.35 "Liberation Sans",sans-serif}a{color:inherit;text-decoration:none}h1{font-size:21px}h2{font-size:17px}
.logo{display:block;font-size:18px;font-weight:bold;margin-bottom:12px}button{padding:10px 20px;margin:6px 0;font:inherit}
.tile,.review{margin:14px 0}footer{margin-top:28px;padding:12px;background:#eee;font-size:13px}
.bubble{width:fit-content;max-width:250px;margin:10px 0;padding:9px 13px;border-radius:17px;background:#e9e9eb}
.mine{margin-left:auto;background:#0a7cff;color:#fff}</style>`;

function caseOf(written: WrittenListing, camera: Camera): TestCase {
  const { id, language, url, outcome, place, facts, lines } = written;
  const isLink = url !== null && place !== 'chat';
  const inAddress = facts.flatMap((fact) => FlagKind.safeParse(fact.slice(1)).data ?? []);
  const evidence = [
    ...inAddress.map((kind) => ({ category: CATEGORY_OF_KIND[kind], text: url ?? '' })),
    ...lines.flatMap(({ kinds, text }) => kinds.map((kind) => ({ category: CATEGORY_OF_KIND[kind], text }))),
  ];
  const isShopsOffer = (place === 'shop' || place === 'market') && VERDICTS[outcome] === outcome;
  const html = padded(toHtml(written), language, isLink && isShopsOffer ? randomFor(id).pick(PADDINGS) : 0);
  return {
    id,
    input: isLink ? 'link' : 'screenshot',
    url: isLink ? url : null,
    lang: language,
    verdict: VERDICTS[outcome],
    flags: [...new Set(evidence.map(({ category }) => category))],
    evidence,
    item: lines.find(({ shows }) => shows.includes('item'))?.text,
    price: priceIn(written) ?? undefined,
    bytes: async () => (isLink ? Buffer.from(html) : camera(html + PHONE_STYLE)),
  };
}

/** The listings of corpus/test. Its screenshots are kept as HTML, and photographed when they are asked for. */
export function testSplit(camera: Camera): TestCase[] {
  const pages = casesInFolder(fileURLToPath(new URL('test/pages', CORPUS))).map((page) =>
    page.input === 'link' ? page : { ...page, bytes: async () => camera(String(await page.bytes())) },
  );
  return [...pages, ...readListings('test').map((written) => caseOf(written, camera))];
}
