import { chanceOf, type Passage } from './passages.ts';
import type { Scene } from './scene.ts';

/** Whether a person is selling their own thing, weighing every sign of that against the signs of a shop. */
export function isPrivateSale(passages: Passage[], offer: Passage[]): boolean {
  const said = offer.filter(({ studied }) => studied);
  const strongest = (among: Passage[], weigh: (passage: Passage) => number) =>
    Math.max(0, ...among.map(weigh));
  if (strongest(said, (passage) => chanceOf(passage, 'shop_account', 'dm_orders')) > 0.8) return false;
  if (offer.some(({ role }) => role === 'seller')) return true;

  const [clearest = 0, next = 0] = said.map(({ is }) => is.private).sort((a, b) => b - a);
  const isSecondHand = strongest(said, ({ is }) => is.used);
  const isCollected = strongest(said, ({ is }) => is.pay_in_person);
  const hasBasket = strongest(passages, ({ is, role }) => (role === 'main' ? is.basket : 0));
  return clearest + next / 2 + 0.4 * isSecondHand + 0.5 * isCollected - 0.8 * hasBasket > 0.7;
}

/** Whether the listing names a seller, and that seller is not the retailer whose site it is. */
export function hasThirdPartySeller({ offer, retailer }: Scene): boolean {
  const sellers = offer.filter(({ is }) => is.sold_by > 0.7).map(({ text }) => text.toLowerCase());
  return (
    sellers.length > 0 && !sellers.some((text) => retailer && text.includes(retailer.name.toLowerCase()))
  );
}
