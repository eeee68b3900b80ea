import { parse } from 'tldts';
import { isKeyboardNoise } from '../lexicon/name-noise.ts';
import type { Finding } from '../verdict/judgement.ts';
import { wordsIn } from '../features/quotes.ts';
import type { Scene } from '../features/scene.ts';
import type { Block } from '../listing.ts';

const LONGEST_NAME_LINE = 80;
const NEAR_TITLE = 10;
/** A lone handle, as marketplace apps show a seller. Product codes are in capitals or mix in more digits. */
const HANDLE = /^@?\p{L}?\p{Ll}{5,}[_.-]?\d{0,4}(?: \S+){0,2}$/u;

/** The places where a seller or shop is named. */
function nameLines({ offer, listing, retailer, shopNames, title }: Scene): { text: string; block: Block }[] {
  const sellers = offer.filter(({ is, text, place }, index) => {
    const label = offer[index - 1];
    if (is.sold_by + is.shop_account > 0.5) return true;
    if (label && label.is.sold_by > 0.5 && wordsIn(label.text).length <= 3 && label.place === place - 1)
      return true;
    return HANDLE.test(text) && Math.abs(place - (title?.place ?? place)) <= NEAR_TITLE;
  });
  const hosts = listing.blocks
    .filter(({ role }) => role === 'address' && !retailer)
    .map((block) => ({
      block,
      text: parse(block.text, { allowPrivateDomains: true }).domainWithoutSuffix ?? '',
    }));
  return [...shopNames, ...sellers, ...hosts].filter(({ text }) => text.length <= LONGEST_NAME_LINE);
}

export function randomSellerName(scene: Scene, others: Finding[]): Finding[] {
  for (const { text, block } of nameLines(scene)) {
    const name = text
      .match(/[\p{L}\p{N}][\p{L}\p{N}_-]*/gu)
      ?.find((word) => /\p{L}{5}/u.test(word) && isKeyboardNoise(word));
    if (!name) continue;
    const at = block.text.toLowerCase().indexOf(name.toLowerCase());
    const quote = block.text.slice(at, at + name.length);
    const severity = scene.retailer && others.length === 0 ? 'low' : 'medium';
    return [
      {
        category: 'random_seller_name',
        severity,
        quote,
        block,
        summaryKey: 'seller_name',
        summaryParams: { name: quote },
      },
    ];
  }
  return [];
}
