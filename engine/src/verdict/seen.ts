import type { Amount } from '../features/amounts.ts';
import { companyLine } from '../features/company.ts';
import type { ListingFeatures } from '../features/index.ts';
import { best, chanceOf, isSellers, type Passage, says } from '../features/passages.ts';
import { clip } from '../features/quotes.ts';
import { sellerLines } from '../features/seller.ts';
import { RISKY_PAYMENT } from '../features/topics.ts';
import { namesPaymentMethod } from '../lexicon/payment-methods.ts';
import type { Label } from '../model/labels.ts';
import { citing } from '../signals/cite.ts';
import type { Citation } from '../signals/finding.ts';
import type { Judgement } from './judgement.ts';

const WAYS_TO_PAY: Label[] = [...RISKY_PAYMENT, 'pay_protected', 'pay_in_person'];

const citeAmount = ({ passage: { block }, start, end }: Amount): Citation => ({
  block,
  quote: block.text.slice(start, end),
});

/** A heading is quoted whole, less a price at its end. */
function citeItem(item: Passage, { price }: ListingFeatures): Citation {
  const { block } = item;
  const { start, end } = block.heading ? { start: 0, end: block.text.length } : item;
  const amount = price?.asking;
  const endsInPrice = amount?.passage.block === block && amount.end === end && amount.start > start;
  const text = endsInPrice
    ? block.text.slice(start, amount.start).replace(/[\s:,·|–—-]+$/, '')
    : block.text.slice(start, end);
  return { block, quote: clip(text) };
}

function paymentLine({ passages }: ListingFeatures): Passage | undefined {
  const lines = passages.filter(
    (passage) =>
      isSellers(passage) &&
      passage.isEncoded &&
      says(passage, ...WAYS_TO_PAY) &&
      namesPaymentMethod(passage.text),
  );
  return best(lines, ({ scores }) => chanceOf(scores, WAYS_TO_PAY));
}

/** What the verdict rests on besides its flags. */
export function seenIn(features: ListingFeatures): Judgement['seen'] {
  const { item, price, isCatalogue, shopNames, retailer, isPrivate } = features;
  const isShopsOwnPage = !retailer?.marketplace && !isPrivate;
  const seller = sellerLines(features)[0] ?? (isShopsOwnPage ? shopNames[0] : undefined);
  const [payment, company] = [paymentLine(features), companyLine(features)];
  return {
    ...(!isCatalogue && {
      item: item && citeItem(item, features),
      price: price && citeAmount(price.asking),
      former_price: price?.former && citeAmount(price.former),
    }),
    seller: seller && citing(seller),
    payment: payment && citing(payment),
    company: company && citing(company),
  };
}
