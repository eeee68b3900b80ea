import { best, type Passage } from './passages.ts';
import { wordsIn } from './quotes.ts';

/** The passage that names what is for sale. */
export function findTitle(passages: Passage[], firstPrice?: Passage): Passage | undefined {
  const pageTitle = new Set(
    passages.filter(({ role }) => role === 'title').flatMap(({ text }) => wordsIn(text)),
  );
  const candidates = passages.filter(
    ({ role, block }) => ['main', 'seller', 'siteName', 'title'].includes(role) && !block.isAlt,
  );
  return best(
    candidates,
    ({ text, block, place, role, is }) => {
      const words = wordsIn(text);
      if (!/\p{L}{3}/u.test(text)) return 0;
      if (role === 'title' || role === 'siteName') return 0.7 * is.item;
      const inPageTitle = words.filter((word) => pageTitle.has(word)).length / Math.max(3, words.length);
      const prominence = block.heading === 1 ? (block.box ? 0.3 : 0.8) : block.heading ? 0.15 : 0;
      const nearPrice = firstPrice ? 0.4 / (1 + Math.abs(place - firstPrice.place) / 3) : 0;
      return is.item + inPageTitle + prominence + nearPrice - (block.group === undefined ? 0 : 0.5);
    },
    0.6,
  );
}
