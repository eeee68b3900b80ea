import { type Layout, type Part, textsOf } from './layout.ts';

const MAX_PRICE_LENGTH = 20;
const MAX_LEAD_LENGTH = 600;
const MAX_BUTTONS = 50;
const BUY_LABEL =
  /\b(?:add to (?:cart|bag|basket)|buy (?:it )?now|sold out|out of stock|in den warenkorb|ausverkauft|ajouter au panier|añadir al? (?:carrito|la cesta)|agotado|aggiungi al carrello|esaurito|adicionar ao (?:carrinho|cesto)|esgotado|in winkel(?:wagen|mand)|uitverkocht)/i;

/** Whether a price or a buy button of the page's own stands by its headline, before the tiles. */
export function hasOwnOffer(layout: Layout, headline: Part | null, tiles: Part[]): boolean {
  if (!headline) return false;
  const end = tiles.reduce(
    (first, { index, role }) => (role === 'main' && index > headline.index ? Math.min(first, index) : first),
    layout.parts.length,
  );
  const own = layout.parts.filter((part) => part.lastIndex < end && part.role === 'main');
  if (own.some((part) => isOwnPrice(part, headline))) return true;
  const buttons = own
    .filter(
      ({ tag, index, group }) =>
        /^(?:button|input)$/.test(tag) && index > headline.index && group === undefined,
    )
    .slice(0, MAX_BUTTONS);
  const labels = textsOf(layout, new Set(buttons));
  const labelOf = (button: Part) => (button.attribs.type === 'submit' && button.attribs.value) || '';
  return buttons.some((button) => BUY_LABEL.test(labels.get(button) ?? labelOf(button)));
}

function isOwnPrice(part: Part, headline: Part): boolean {
  if (part.prices === 0 || part.links > 0 || part.control?.tag === 'a') return false;
  const marked = part.hints.has('price') || part.struck !== null;
  if (part.index <= headline.lastIndex) {
    return marked && part.group === undefined && headline.offset - part.offset < MAX_LEAD_LENGTH;
  }
  return marked || (part.length <= MAX_PRICE_LENGTH && !/^(?:label|li)$/.test(part.tag));
}
