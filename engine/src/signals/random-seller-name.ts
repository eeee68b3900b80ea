import { parse } from 'tldts';
import { isKeyboardNoise } from '../facts/name-noise.ts';
import type { Finding } from '../judge/judgement.ts';
import type { Scene } from '../judge/scene.ts';
import type { Block } from '../listing.ts';

const LONGEST_NAME_LINE = 80;

/** The places where a seller or shop is named. */
function nameLines({ passages, offer, listing, retailer }: Scene): { text: string; block: Block }[] {
  const sellers = offer.flatMap((passage, index) => {
    const next = offer[index + 1];
    if (passage.is.sold_by + passage.is.shop_account < 0.5) return [];
    return next && !/\d/.test(passage.text) ? [passage, next] : [passage];
  });
  const hosts = listing.blocks
    .filter(({ role }) => role === 'address' && !retailer)
    .map((block) => ({
      block,
      text: parse(block.text, { allowPrivateDomains: true }).domainWithoutSuffix ?? '',
    }));
  const shops = passages.filter(({ role }) => role === 'siteName');
  return [...shops, ...sellers, ...hosts].filter(({ text }) => text.length <= LONGEST_NAME_LINE);
}

export function randomSellerName(scene: Scene, others: Finding[]): Finding[] {
  for (const { text, block } of nameLines(scene)) {
    const name = text.match(/[\p{L}\p{N}][\p{L}\p{N}_-]*/gu)?.find((word) => isKeyboardNoise(word));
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
