import type { Finding } from './judgement.ts';
import type { Scene } from '../features/scene.ts';
import { hasThirdPartySeller } from '../features/seller.ts';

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
export function shouldReadReviews(scene: Scene, findings: Finding[]): boolean {
  const { passages, retailer, isCatalogue } = scene;
  if (findings.some(({ category }) => category === 'templated_reviews')) return true;
  const rating = passages.find(({ role, is }) => (role === 'main' || role === 'reviews') && is.rating > 0.7);
  if (!rating || isCatalogue) return false;
  if (isWeakRating(rating.block.text)) return true;

  const showsReviews = passages.some(
    ({ role, is }) => role === 'reviews' && is.generic_review + is.specific_review > 0.7,
  );
  return hasThirdPartySeller(scene) && retailer?.marketplace !== false && !showsReviews;
}
