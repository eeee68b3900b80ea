import type { Label } from '../model/labels.ts';

export const RISKY_PAYMENT: Label[] = ['pay_demand', 'pay_push', 'pay_risky', 'pay_discount'];
export const URGENCY: Label[] = ['countdown', 'deadline', 'low_stock', 'in_demand'];

/** What can be a finding by its meaning alone, and so is read with its neighbours too. */
export const CLAIM_TOPICS = {
  payment: RISKY_PAYMENT,
  story: ['unseen_goods', 'middleman'],
  offPlatform: ['off_platform'],
  gift: ['given_away', 'unclaimed', 'postage_only'],
  replica: ['replica'],
  rebilling: ['recurring_charge'],
  timer: ['countdown'],
} satisfies Record<string, Label[]>;

/** Each has its own share of the encoder's time, so that no amount of one can crowd out another. */
export const TOPICS: Label[][] = [
  ...Object.values(CLAIM_TOPICS),
  ['deadline'],
  ['low_stock'],
  ['in_demand'],
  ['pay_protected', 'pay_in_person', 'pay_unavailable', 'checkout', 'fee_asked', 'viewable'],
  ['placeholder', 'empty_label', 'informal_contact', 'dm_orders', 'copyright'],
  ['company'],
  ['sold_by', 'official', 'independent', 'private', 'shop_account'],
  ['used', 'not_full_price', 'auction', 'subscription'],
  ['buy', 'basket'],
  ['related_heading', 'reviews_heading'],
  ['generic_review', 'specific_review'],
  ['wall', 'gone', 'closed'],
];

/** Hours and minutes, or minutes and seconds: "04:59", "2h 15m", "02 14 09". */
export const TIMER =
  /\d{1,2} ?: ?\d\d|\d ?[dhjmstu]\p{L}{0,7}[ .:,]{0,3}(?:\p{L}{1,3} )?\d{1,2} ?[hmsu]\p{L}{0,7}\b|\b\d\d \d\d \d\d\b/iu;
