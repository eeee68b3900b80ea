import { type Label, OUTPUT_COUNT, OUTPUTS, type Question } from '../../src/model/labels.ts';

/** A 1 for each output that may be right. A question whose outputs all may be right teaches nothing. */
export type Target = Uint8Array;

/** Labels so rare in honest text that a passage which nobody labelled can be taken to have none of them. */
const ALARMS: Label[] = [
  ...([
    'pay_demand',
    'pay_push',
    'pay_unavailable',
    'countdown',
    'postage_only',
    'dm_orders',
    'placeholder',
  ] as const),
  ...(['empty_label', 'unseen_goods', 'middleman', 'off_platform', 'first_to_reply', 'given_away'] as const),
  ...(['unclaimed', 'replica', 'recurring_charge', 'gone', 'closed', 'checkout'] as const),
];

/** The corpus is not of one mind on whether these are payment demands too. */
const NEAR_DEMANDS: Label[] = ['off_platform', 'postage_only'];

/** The labels are the answers to the questions taught. The others stay open, but for their alarms if it is harmless. */
export function targetOf(labels: Label[], teaches: Question[], { isHarmless = false } = {}): Target {
  const target = new Uint8Array(OUTPUT_COUNT);
  for (const output of OUTPUTS) {
    const answer = output.labels.find((label) => labels.includes(label)) ?? null;
    const isOpen =
      output.question === 'payment' && !answer && labels.some((label) => NEAR_DEMANDS.includes(label));
    const isTaught = teaches.includes(output.question) && !isOpen;
    [null, ...output.labels].forEach((label, index) => {
      const isRuledOut = isTaught
        ? label !== answer
        : isHarmless && !isOpen && label !== null && ALARMS.includes(label);
      target[output.offset + index] = isRuledOut ? 0 : 1;
    });
  }
  return target;
}
