import { z } from 'zod';

export const FlagCategory = z.enum([
  'unprotected_payment',
  'missing_identity',
  'brand_misspelling',
  'pressure_tactic',
  'implausible_discount',
  'templated_reviews',
  'random_seller_name',
]);
export type FlagCategory = z.infer<typeof FlagCategory>;

/** Each kind of flag has its own title, reason, advice and summary. */
export const CATEGORY_OF_KIND = {
  /** An unprotected method is the only way, or is wanted before the goods are seen. */
  payment_demanded: 'unprotected_payment',
  /** It is preferred or rewarded, though a protected one exists. */
  payment_pushed: 'unprotected_payment',
  /** A checkout lists only unprotected methods. */
  checkout_unprotected: 'unprotected_payment',
  /** The goods or the home cannot be seen, and a courier, an agent or a "programme" handles the deal. */
  goods_unseen: 'unprotected_payment',
  /** The seller steers the buyer away from the platform's messages or checkout. */
  off_platform: 'unprotected_payment',
  /** Something valuable is free but for its transport. */
  transport_fee: 'unprotected_payment',
  /** The footer has no company details, or only empty labels, a free-mail address or a stranger's name. */
  identity_missing: 'missing_identity',
  /** "Your Company Name" and the like. */
  template_leftovers: 'missing_identity',
  /** A shop takes orders only by direct message. */
  chat_orders_only: 'missing_identity',
  /** The shop's only name is its web address. */
  address_as_name: 'missing_identity',
  /** It sells in German and has no Impressum. */
  no_impressum: 'missing_identity',
  /** The title names one business, and the address an unrelated one. */
  name_mismatch: 'missing_identity',
  /** The address imitates a listed brand or retailer. */
  brand_in_address: 'brand_misspelling',
  brand_misspelt: 'brand_misspelling',
  /** The page poses as the shop of a brand that is on no list of ours. */
  poses_as_brand: 'brand_misspelling',
  /** The listing admits that the goods are copies. */
  replica: 'brand_misspelling',
  countdown: 'pressure_tactic',
  /** Low stock, high demand or "ends tonight". */
  pressure: 'pressure_tactic',
  deep_discount: 'implausible_discount',
  /** A small fraction of what the goods are known to cost, or "free, just pay shipping". */
  price_too_low: 'implausible_discount',
  /** Deep cuts on many goods of one page. */
  storewide_discounts: 'implausible_discount',
  /** Something valuable, or "unclaimed" parcels, for nothing or a token price. */
  giveaway: 'implausible_discount',
  /** A token price starts a much larger recurring charge. */
  recurring_charge: 'implausible_discount',
  reviews_templated: 'templated_reviews',
  seller_name: 'random_seller_name',
} as const satisfies Record<string, FlagCategory>;

export type FlagKind = keyof typeof CATEGORY_OF_KIND;
export const FlagKind = z.enum(Object.keys(CATEGORY_OF_KIND) as [FlagKind, ...FlagKind[]]);
