import { z } from 'zod';
import { FlagKind } from './flag-kind.ts';

export const SummaryKey = z.enum([
  'no_flags',
  'minor_flags',
  ...FlagKind.options,
  'no_text',
  'no_offer',
  'unsupported_language',
  'unclear_image',
  'preview_only',
  'price_unread',
  'partly_read',
  'evidence_missing',
]);
export type SummaryKey = z.infer<typeof SummaryKey>;

export const SummaryParams = z.object({
  /** The item or shop, in the listing's own words. */
  item: z.string().optional(),
  /** The brand or seller that the leading flag is about. */
  name: z.string().optional(),
  percent: z.number().optional(),
  /** How many flags there are besides the leading one. */
  more: z.number().optional(),
});
export type SummaryParams = z.infer<typeof SummaryParams>;

/** One language's summaries. Each finding is a clause that can open a sentence or follow the item. */
export interface SummaryWording {
  findings: Record<SummaryKey, (params: SummaryParams) => string>;
  aboutItem: (item: string, finding: string) => string;
  more: (count: number) => string;
}

export const englishSummaries: SummaryWording = {
  findings: {
    no_flags: () => 'we found no warning signs in what we could read',
    minor_flags: () => 'we found only minor points in what we could read',
    payment_demanded: () => 'the seller wants a payment that has no buyer protection',
    payment_pushed: () => 'the seller pushes a payment that has no buyer protection',
    checkout_unprotected: () => 'the checkout offers only payments that have no buyer protection',
    goods_unseen: () => 'the seller says that you cannot see it before the deal is done',
    off_platform: () => 'the seller wants to deal outside the site and its protection',
    transport_fee: () => 'it is offered for nothing but a transport fee, which is a common trick',
    identity_missing: () => 'the shop does not say who runs it',
    template_leftovers: () => 'the shop shows a template’s dummy text in place of its details',
    chat_orders_only: () => 'the shop takes orders only by message and does not say who runs it',
    address_as_name: () => 'the shop gives no name but its web address',
    no_impressum: () => 'the shop sells in German without the Impressum that the law requires',
    name_mismatch: () => 'the shop’s name has nothing to do with its web address',
    brand_in_address: ({ name }) => `the web address imitates ${name ?? 'a well-known brand'}`,
    brand_misspelt: ({ name }) => `${name ? `the name ${name}` : 'a well-known brand'} is misspelt`,
    poses_as_brand: ({ name }) => `the page poses as ${name ?? 'a brand'}, with no company behind it`,
    replica: () => 'the listing admits that the goods are copies',
    countdown: () => 'a countdown pushes you to buy in a hurry',
    pressure: () => 'the listing pushes you to buy in a hurry',
    deep_discount: ({ percent }) => `${percent ? `${percent}% off` : 'the discount'} is hard to believe`,
    price_too_low: () => 'the price is far below what this normally costs',
    storewide_discounts: () => 'so many deep discounts at once are hard to believe',
    giveaway: () => 'something valuable is offered to strangers for little or nothing',
    recurring_charge: () => 'a small first payment starts a much larger recurring charge',
    reviews_templated: () => 'the reviews look written from a template',
    seller_name: ({ name }) => `the seller’s name${name ? `, ${name},` : ''} looks like random letters`,
    no_text: () =>
      'we could read almost nothing here, so send a screenshot that shows the item and its price',
    no_offer: () => 'we found nothing for sale here, so send the page that shows the item and its price',
    unsupported_language: () =>
      'we cannot weigh this language, so send the listing in English, German, French, Spanish, Portuguese, Italian or Dutch',
    unclear_image: () => 'the text is too unclear to rely on, so send a sharper screenshot or the link',
    preview_only: () => 'only the link’s preview could be read, so send a screenshot of the listing',
    price_unread: () => 'we could not read the price, so send a screenshot that shows it',
    partly_read: () => 'there was more than we could read, so send a screenshot of the part that matters',
    evidence_missing: () => 'we could not back up what we suspected, so send a screenshot of the whole offer',
  },
  aboutItem: (item, finding) => `“${item}”: ${finding}`,
  more: (count) => `, plus ${count} more warning ${count === 1 ? 'sign' : 'signs'}`,
};

export function writeSummary(key: SummaryKey, params: SummaryParams, wording = englishSummaries): string {
  const finding = wording.findings[key](params) + (params.more ? wording.more(params.more) : '');
  const sentence = params.item ? wording.aboutItem(params.item, finding) : finding;
  return `${sentence.charAt(0).toUpperCase()}${sentence.slice(1)}.`;
}
