/** What the heads are asked about a passage. Each question has one answer, which may be none of its labels. */
export const QUESTIONS = {
  payment: [
    'pay_demand',
    'pay_push',
    'pay_discount',
    'pay_risky',
    'pay_protected',
    'pay_in_person',
    'pay_refusal',
    'pay_unavailable',
  ],
  pressure: ['countdown', 'deadline', 'low_stock', 'in_demand', 'calm_time'],
  condition: ['new', 'used'],
  price: ['price', 'side_price', 'up_to', 'postage_only'],
  seller: ['private', 'shop_account', 'dm_orders', 'official', 'independent', 'sold_by'],
  identity: ['company', 'policy_link', 'copyright', 'placeholder', 'empty_label', 'informal_contact'],
  part: [
    'item',
    'buy',
    'reviews_heading',
    'related_heading',
    'rating',
    'generic_review',
    'specific_review',
    'article',
    'wall',
    'consent',
    'instruction',
  ],
  sale: ['basket', 'auction'],
  goods: ['luxury', 'flagship', 'electronics', 'accessory'],
  access: ['unseen_goods', 'viewable'],
  handler: ['middleman'],
  channel: ['off_platform', 'first_to_reply'],
  fee: ['fee_asked'],
  gift: ['given_away', 'unclaimed', 'promotion'],
  worth: ['valuable'],
  motive: ['hardship'],
  copy: ['replica'],
  billing: ['recurring_charge', 'subscription'],
  share: ['not_full_price'],
  absence: ['gone', 'closed'],
  notice: ['safety_tip', 'review_note', 'keywords', 'checkout'],
  amount: ['asking', 'former', 'saving'],
} as const;

export type Question = keyof typeof QUESTIONS;
export type Label = (typeof QUESTIONS)[Question][number];

/** The probability of each label. */
export type Scores = Readonly<Record<Label, number>>;

/** The heads' outputs in order: for each question its "none" at `offset`, then its labels. */
export const OUTPUTS = Object.entries(QUESTIONS).map(([question, labels], index, all) => ({
  question: question as Question,
  labels: labels as readonly Label[],
  offset: all.slice(0, index).reduce((sum, [, earlier]) => sum + earlier.length + 1, 0),
}));

export const OUTPUT_COUNT = OUTPUTS.reduce((sum, { labels }) => sum + labels.length + 1, 0);

// A long page has thousands of passages, so their scores are views of the heads' output and not copies.
class ScoresView {
  readonly row: Float32Array;

  constructor(row: Float32Array) {
    this.row = row;
  }
}
for (const { offset, labels } of OUTPUTS) {
  labels.forEach((label, index) =>
    Object.defineProperty(ScoresView.prototype, label, {
      get(this: ScoresView) {
        return this.row[offset + index + 1];
      },
    }),
  );
}

export const scoresOver = (row: Float32Array): Scores => new ScoresView(row) as unknown as Scores;
