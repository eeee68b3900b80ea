import { styleText } from 'node:util';
import type { Assessment, FlagKind, SeenKind, UnseenPart, Verdict } from '#contract';
import { printable } from './terminal.ts';

const VERDICTS: Record<Verdict, [string, 'green' | 'yellow' | 'red' | 'gray']> = {
  fine: ['Looks fine to buy', 'green'],
  check_first: ['Check first', 'yellow'],
  dont_buy: ['Don’t buy here', 'red'],
  not_enough_data: ['Not enough data', 'gray'],
};

const TITLES: Record<FlagKind, string> = {
  payment_demanded: 'Asks for a payment you can’t undo',
  payment_pushed: 'Steers you to a riskier payment',
  checkout_unprotected: 'No protected way to pay',
  goods_unseen: 'You can’t see it first',
  off_platform: 'Wants to leave the platform',
  transport_fee: 'Free, except for the transport',
  identity_missing: 'Doesn’t say who runs it',
  template_leftovers: 'Dummy text in place of details',
  chat_orders_only: 'Orders only by message',
  address_as_name: 'No name but its web address',
  no_impressum: 'No Impressum',
  name_mismatch: 'Name and address don’t match',
  brand_in_address: 'Look-alike web address',
  brand_misspelt: 'Misspelt brand name',
  poses_as_brand: 'Poses as a brand’s own shop',
  replica: 'The goods are copies',
  countdown: 'A countdown hurries you',
  pressure: 'Urges you to buy now',
  deep_discount: 'A discount too deep to believe',
  price_too_low: 'Far below the usual price',
  storewide_discounts: 'Deep cuts on everything',
  giveaway: 'Something valuable for next to nothing',
  recurring_charge: 'A subscription in the small print',
  reviews_templated: 'The reviews sound alike',
  seller_name: 'A name of random letters',
};

const SEEN: Record<SeenKind, string> = {
  item: 'Item',
  price: 'Price',
  former_price: 'Former price',
  seller: 'Seller',
  payment: 'Ways to pay',
  company: 'Company',
};

const UNSEEN: Record<UnseenPart, string> = {
  checkout: 'the checkout',
  company_details: 'the company’s details',
  rest_of_page: 'the rest of the page',
};

export function report(assessment: Assessment, inColour: boolean): string {
  const { verdict, summary, knownRetailer, flags, seen, suggestReadReviews, notSeen } = assessment;
  const [title, colour] = VERDICTS[verdict];
  const paragraphs = [
    [
      inColour ? styleText(['bold', colour], title) : title,
      printable(summary),
      knownRetailer && `Known retailer: ${knownRetailer}`,
    ],
    flags.map(
      (flag) =>
        `  ${flag.kind ? TITLES[flag.kind] : flag.category} (${flag.severity})\n    “${printable(flag.evidenceText)}”`,
    ),
    [
      seen.length > 0 && 'What we read',
      ...seen.map(({ kind, text }) => `  ${SEEN[kind]}: “${printable(text)}”`),
    ],
    [
      suggestReadReviews && 'Worth reading the reviews yourself.',
      notSeen.length > 0 && `Not seen: ${notSeen.map((part) => UNSEEN[part]).join(', ')}.`,
      'This is an opinion, not a guarantee. The decision is yours.',
    ],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
