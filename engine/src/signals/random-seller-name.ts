import type { ListingFeatures } from '../features/index.ts';
import { REACH } from '../features/measures.ts';
import { type Passage, says } from '../features/passages.ts';
import { sellerLines } from '../features/seller.ts';
import { isKeyboardNoise, noiseInAddress } from '../lexicon/name-noise.ts';
import type { Finding } from './finding.ts';
import { noiseNameSeverity } from './severity.ts';

const MAX_NAME_LINE_LENGTH = 80;
/** A lone handle, as marketplace apps show a seller. Product codes are in capitals or mix in more digits. */
const HANDLE = /^@?\p{L}?\p{Ll}{5,}[_.-]?\d{0,4}(?: \S+){0,2}$/u;

/** The words of a link are codes, and no names. */
const noiseInLine = (text: string) =>
  text
    .replace(/\S*[/=]\S*/g, '')
    .match(/[\p{L}\p{N}][\p{L}\p{N}_-]*/gu)
    ?.find((word) => /\p{L}{5}/u.test(word) && isKeyboardNoise(word));

/** The lines that name a seller or shop. */
function nameLines(features: ListingFeatures): Passage[] {
  const { offer, shopNames, item } = features;
  const isHandle = ({ text, place }: Passage) =>
    HANDLE.test(text) && Math.abs(place - (item?.place ?? place)) <= REACH.near;
  const accounts = offer.filter((passage) => says(passage, 'shop_account') || isHandle(passage));
  return [...shopNames, ...sellerLines(features), ...accounts].filter(
    ({ text }) => text.length <= MAX_NAME_LINE_LENGTH,
  );
}

export function randomSellerName(features: ListingFeatures, others: Finding[]): Finding[] {
  const addresses = features.retailer ? [] : features.listing.blocks.filter(({ role }) => role === 'address');
  const names = [
    ...nameLines(features).map(({ text, block }) => ({ block, name: noiseInLine(text) })),
    ...addresses.map((block) => ({ block, name: noiseInAddress(block.text) })),
  ];
  for (const { block, name } of names) {
    const at = name ? block.text.toLowerCase().indexOf(name.toLowerCase()) : -1;
    if (!name || at < 0) continue;
    const quote = block.text.slice(at, at + name.length);
    const severity = noiseNameSeverity(features, others.length === 0);
    return [{ kind: 'seller_name', severity, quote, block, summaryParams: { name: quote } }];
  }
  return [];
}
