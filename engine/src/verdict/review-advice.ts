import type { ListingFeatures } from '../features/index.ts';
import { says } from '../features/passages.ts';
import { isPraise } from '../features/sections.ts';
import { hasThirdPartySeller } from '../features/seller.ts';
import type { Finding } from '../signals/finding.ts';

const POOR_RATING = 3.6;
const FEW_REVIEWS = 5;
const STARS = /(?<![\d.,])([1-5][.,]\d)\d?(?![\d.,%])/;
const OUT_OF_FIVE = /(?:\/|\p{L}+ )\s?5(?:[.,]0)?(?!\d)/u;

function isWeakRating(text: string): boolean {
  const stars = STARS.exec(text);
  if (stars && Number(stars[1]!.replace(',', '.')) < POOR_RATING) return true;
  const rest = stars ? text.replace(stars[0], ' ').replace(OUT_OF_FIVE, ' ') : '';
  const count = Number(/\d[\d.,]*k?/i.exec(rest)?.[0].replace(/[.,]/g, ''));
  return count > 0 && count <= FEW_REVIEWS;
}

/** Templated reviews, a poor or thin rating, or a marketplace seller's reviews that the page does not show. */
export function shouldReadReviews(features: ListingFeatures, findings: Finding[]): boolean {
  const { passages, retailer, isCatalogue } = features;
  if (findings.some(({ kind }) => kind === 'reviews_templated')) return true;
  const rating = passages.find(
    (passage) => ['main', 'reviews'].includes(passage.role) && says(passage, 'rating'),
  );
  if (!rating || isCatalogue) return false;
  if (isWeakRating(rating.block.text)) return true;

  const showsReviews = passages.some((passage) => passage.role === 'reviews' && isPraise(passage));
  return hasThirdPartySeller(features) && retailer?.marketplace !== false && !showsReviews;
}
