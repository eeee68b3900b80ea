import { isNamed } from './joints.ts';
import { type Layout, type Part, textRuns } from './layout.ts';

/** With the currency sign that waits for it. */
const EXPRESSION = /\p{Sc}? ?(?:\{\{\{?([^{}]{1,200})\}\}\}?|\$\{([^{}]{1,200})\})/gu;
const TWO_WORDS = /[\p{L}\d][,.!]? [\p{L}\d]/u;
const SENTENCE = /\p{L} \p{L}+ \p{L}/u;
const BARE_NAME =
  /\{\{ ?(?:product|item|(?:product|item|shop|store|brand|company|customer)[_ ]?name|name|brand) ?\}\}/i;
const MAX_PRICE_LENGTH = 15;
const PRICE_NAME = /price|amount|preis|prix|precio|preco|prezzo|prijs/i;

/** Words between braces are a seller's decoration, and the shopper sees them. */
const isCode = (inner: string): boolean =>
  /^\s*[#/]\w+/.test(inner) || !TWO_WORDS.test(inner.replace(/'[^']*'|"[^"]*"|\([^()]*\)/g, ''));

/** The text without the template expressions that a script would have filled in. */
export function withoutExpressions(text: string): string {
  if (!text.includes('{')) return text;
  const rest = text.replace(EXPRESSION, (whole, inner, other) => (isCode(inner ?? other) ? ' ' : whole));
  // A bare name in a sentence is more often a blank that the writer forgot, as in a review made to order.
  return SENTENCE.test(rest) && BARE_NAME.test(text) ? text : rest.replace(/ {2,}/g, ' ');
}

/** Whether expressions stand in place of the item's title or price, with no real one beside them. */
export function isUnfilled(layout: Layout): boolean {
  const [awaited, shown] = [new Set<string | null>(), new Set<string | null>()];
  for (const [text, part] of textRuns(layout)) {
    if (part.role !== 'main' || part.group !== undefined) continue;
    const rest = withoutExpressions(text).trim();
    if (rest !== text.trim() && !SENTENCE.test(rest)) awaited.add(awaitedIn(text, part));
    if (part.heading?.level === 1 && /\p{L}/u.test(rest)) shown.add('title');
    const isPrice = isNamed(part, 'price', 2) || (part.prices > 0 && rest.length <= MAX_PRICE_LENGTH);
    if (isPrice && /[1-9]/.test(rest) && !SENTENCE.test(rest)) shown.add('price');
  }
  return ['title', 'price'].some((what) => awaited.has(what) && !shown.has(what));
}

/** What an expression in this text stands in place of, if it is the item's title or price. */
function awaitedIn(text: string, part: Part): 'title' | 'price' | null {
  if (part.heading?.level === 1) return 'title';
  const isPrice =
    PRICE_NAME.test(text) || /\p{Sc} ?\{\{|\}\} ?\p{Sc}/u.test(text) || isNamed(part, 'price', 1);
  return isPrice ? 'price' : null;
}
