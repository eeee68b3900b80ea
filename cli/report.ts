import { styleText } from 'node:util';
import type { Assessment, FlagCategory, UnseenPart, Verdict } from '#contract';
import { printable } from './terminal.ts';

const VERDICTS: Record<Verdict, [string, 'green' | 'yellow' | 'red' | 'gray']> = {
  fine: ['Looks fine to buy', 'green'],
  check_first: ['Check first', 'yellow'],
  dont_buy: ['Don’t buy here', 'red'],
  not_enough_data: ['Not enough data', 'gray'],
};

const CATEGORIES: Record<FlagCategory, string> = {
  unprotected_payment: 'Payment without protection',
  missing_identity: 'Missing business identity',
  brand_misspelling: 'Misspelt or borrowed brand',
  pressure_tactic: 'Pressure to buy',
  implausible_discount: 'Implausible discount',
  templated_reviews: 'Templated reviews',
  random_seller_name: 'Random seller name',
};

const UNSEEN: Record<UnseenPart, string> = {
  checkout: 'the checkout',
  company_details: 'the company’s details',
  rest_of_page: 'the rest of the page',
};

export function report(assessment: Assessment, inColour: boolean): string {
  const { verdict, summary, knownRetailer, flags, suggestReadReviews, notSeen } = assessment;
  const [title, colour] = VERDICTS[verdict];
  const paragraphs = [
    [
      inColour ? styleText(['bold', colour], title) : title,
      printable(summary),
      knownRetailer && `Known retailer: ${knownRetailer}`,
    ],
    flags.map(
      (flag) => `  ${CATEGORIES[flag.category]} (${flag.severity})\n    “${printable(flag.evidenceText)}”`,
    ),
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
