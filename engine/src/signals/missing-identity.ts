import { companyLine, showsAnyIdentity } from '../features/company.ts';
import type { ListingFeatures } from '../features/index.ts';
import { claimOdds, fullness, highest } from '../features/measures.ts';
import { isSellers, type Passage, says } from '../features/passages.ts';
import { candidatesFor } from '../features/windows.ts';
import type { Decision } from '../model/decision.ts';
import { onlyReported } from './claims.ts';
import type { Signal } from './finding.ts';
import { footOf, hollowFooter, identityFlag, unnamedShop } from './hollow-footer.ts';

/** What Cloudflare puts in place of an e-mail address until its script has run. */
const HIDDEN_ADDRESS = /\[email\sprotected\]/i;

/** Which line of a footer is a template's leftover. */
export const TEMPLATE_LEFTOVER: Decision<Passage, ListingFeatures> = {
  name: 'templateLeftover',
  features: (passage, features) => ({
    for: {
      ...claimOdds(passage, ['placeholder']),
      inFooter: passage.role === 'footer',
      amongOthers: fullness(
        footOf(features).filter((other) => other !== passage && says(other, 'placeholder')).length,
        2,
      ),
    },
    against: {
      isFormHint:
        passage.block.controls !== undefined ||
        (passage.block.box !== undefined && passage.role !== 'footer'),
      givesCompany: companyLine(features) !== undefined,
    },
  }),
};

/** Which passage shows a shop that takes orders only by direct message. */
export const CHAT_ORDERS: Decision<Passage, ListingFeatures> = {
  name: 'chatOrders',
  features: (passage, features) => ({
    for: {
      ...claimOdds(passage, ['dm_orders']),
      speaksAsShop: highest(features.offer, 'shop_account'),
      isNew: features.isNew,
    },
    against: {
      ...onlyReported(passage, features),
      givesCompany: highest(features.passages.filter(isSellers), 'company'),
      hasBasket: highest(features.offer, 'basket'),
      canBeVisited: highest(features.offer, 'viewable'),
      isPrivate: features.isPrivate,
    },
  }),
};

export const missingIdentity: Signal = (features, decisions) => {
  if (features.retailer) return [];

  const foot = footOf(features).filter(({ text }) => !HIDDEN_ADDRESS.test(text));
  const leftover = decisions.choose(TEMPLATE_LEFTOVER, candidatesFor(foot, ['placeholder']), features);
  const chatOrders = decisions.choose(CHAT_ORDERS, candidatesFor(features.offer, ['dm_orders']), features);
  const isAnonymousShop = !features.isPrivate && !companyLine(features);
  return [
    ...identityFlag('template_leftovers', leftover),
    ...identityFlag('chat_orders_only', chatOrders),
    ...(isAnonymousShop && !showsAnyIdentity(features) ? unnamedShop(features) : []),
    ...(isAnonymousShop ? identityFlag('identity_missing', hollowFooter(features)) : []),
  ].slice(0, 1);
};
