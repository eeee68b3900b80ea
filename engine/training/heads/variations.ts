import { inputOf } from '../../src/features/passages.ts';
import { CLAIM_TOPICS } from '../../src/features/topics.ts';
import { fold } from '../../src/lexicon/letters.ts';
import { type Label, OUTPUTS, type Question, QUESTIONS } from '../../src/model/labels.ts';
import { ANSWER_MARK, answerInput, windowInput } from '../../src/model/model-input.ts';
import type { Line, WrittenListing } from '../data/corpus.ts';
import { foldOf, pickersBy, randomFor, type Split } from '../data/hashing.ts';
import type { Random } from '../random.ts';
import type { Example, Labelled } from './examples.ts';
import { targetOf } from './targets.ts';

/** The questions whose answer stays the same with harmless words beside it. */
const LASTING: Question[] = [
  'payment',
  'pressure',
  'access',
  'handler',
  'channel',
  'fee',
  'gift',
  'copy',
  'billing',
];
const LASTING_LABELS = OUTPUTS.filter(({ question }) => LASTING.includes(question)).flatMap(
  ({ labels }) => labels,
);
const CLAIMS: Label[] = Object.values(CLAIM_TOPICS).flat();

/** What two statements about payment come to when they stand together. */
const TOGETHER: [Label, Label, Label][] = [
  ['pay_risky', 'pay_in_person', 'pay_in_person'],
  ['pay_risky', 'pay_protected', 'pay_protected'],
  ['pay_risky', 'pay_unavailable', 'pay_demand'],
  ['pay_refusal', 'pay_in_person', 'pay_in_person'],
  ['pay_refusal', 'pay_protected', 'pay_protected'],
  ['pay_demand', 'pay_unavailable', 'pay_demand'],
  ['pay_push', 'pay_protected', 'pay_push'],
];

/** The share of the fitting passages that get each variation. */
const SHARES = { claimSpliced: 0.7, otherSpliced: 0.25, paired: 0.45, answered: 0.12, careless: 0.25 };
const MAX_SPLICED_LENGTH = 140;

const paymentIn = (labels: Label[]) => QUESTIONS.payment.find((label) => labels.includes(label));

/** What the classifier is given for each line of a listing. */
export function inputsOf(lines: Line[]): string[] {
  let voice: Line['role'] | undefined;
  let question: string | undefined;
  return lines.map(({ role, text }) => {
    const isFirst = voice !== 'seller';
    if (role !== '+') voice = role;
    if (voice === 'buyer') question = role === '+' ? `${question} ${text}` : text;
    return voice === 'seller' ? inputOf(text, question, isFirst) : text;
  });
}

/** A marked line settles what its window says of payment, and a window with no mark demands nothing. */
function paymentOf(window: Line[]): Label[] | undefined {
  const kinds = window.flatMap((line) => line.kinds);
  const labels = window.flatMap((line) => line.labels);
  if (kinds.includes('payment_demanded')) return ['pay_demand'];
  if (kinds.includes('payment_pushed')) return labels.includes('pay_push') ? ['pay_push'] : undefined;
  if (labels.includes('pay_demand') && kinds.length > 0) return ['pay_demand'];
  const calm = (
    ['pay_in_person', 'pay_protected', 'pay_discount', 'pay_refusal', 'pay_risky', 'pay_unavailable'] as const
  ).find((label) => labels.includes(label));
  if (calm) return [calm];
  return paymentIn(labels) ? undefined : [];
}

/** Each line that could be a finding, read with its neighbours as the judge reads it. */
export function listingWindows({ lines, group }: WrittenListing): Example[] {
  const inputs = inputsOf(lines);
  const isSaid = ({ role }: Line) => ['p', '+', 'h1', 'h2', 'seller', 'button'].includes(role);
  const spans = new Map<string, [number, number]>();
  lines.forEach(({ labels }, at) => {
    if (!labels.some((label) => CLAIMS.includes(label) || label === 'pay_in_person' || label === 'calm_time'))
      return;
    const [from, to] = randomFor(inputs[at]!).pick<[number, number]>([
      [at - 1, at],
      [at, at + 1],
      [at - 1, at + 1],
    ]);
    if (from >= 0 && to < lines.length && lines.slice(from, to + 1).every(isSaid))
      spans.set(`${from} ${to}`, [from, to]);
  });
  return [...spans.values()].map(([from, to]) => {
    const window = lines.slice(from, to + 1);
    const payment = paymentOf(window);
    const others = window.flatMap(({ labels }) => labels).filter((label) => !paymentIn([label]));
    return {
      text: windowInput([inputs[from]!, ...window.slice(1).map(({ text }) => text)]),
      target: targetOf([...(payment ?? []), ...others], payment ? LASTING : LASTING.slice(1)),
      split: foldOf(group),
    };
  });
}

function joinedWith(text: string, partners: string[], random: Random): string {
  const parts = partners.toSpliced(
    text.includes(ANSWER_MARK) ? 0 : random.between(0, partners.length),
    0,
    text,
  );
  const glue = random.pick([undefined, undefined, ', ', ' ']);
  return glue ? parts.map((part) => part.replace(/\.$/, '')).join(glue) : windowInput(parts);
}

function carelessly(text: string, random: Random): string {
  if (/[.!?]$/.test(text) && !text.includes(ANSWER_MARK)) return fold(text).replace(/[.,!?](?!\d)/g, '');
  return fold(text) + random.pick(['.', '!', ' 🙂', '']);
}

/**
 * Copies of passages as they turn up in listings: among other words, as answers, or typed carelessly. Splicing claims
 * into real sentences keeps the heads from learning that whatever sounds real is innocent.
 */
export function variationsOf(
  labelled: Labelled[],
  real: { text: string; split: Split }[],
  listings: WrittenListing[],
): Example[] {
  const textOf = ({ text }: { text: string }) => text;
  const isShort = ({ text }: { text: string }) =>
    text.length <= MAX_SPLICED_LENGTH && !text.includes(ANSWER_MARK);
  const pickReal = pickersBy(real.filter(isShort), ({ split }) => `${split}`, textOf);
  const pickWritten = pickersBy(
    labelled.filter((passage) => isShort(passage) && passage.teaches.includes('part')),
    ({ language, split, labels }) =>
      `${language} ${split} ${paymentIn(labels) ?? (labels.some((label) => LASTING_LABELS.includes(label)) ? 'other' : 'harmless')}`,
    textOf,
  );
  const pickQuestion = pickersBy(
    listings.flatMap(({ lines, language }) =>
      lines
        .filter(({ role, labels }) => role === 'buyer' && !paymentIn(labels))
        .map(({ text }) => ({ text, language })),
    ),
    ({ language }) => language,
    textOf,
  );

  return labelled.flatMap(({ text, labels, teaches, language, split }): Example[] => {
    if (split === 'dev' || teaches.includes('amount')) return [];
    const random = randomFor(text);
    const happens = (share: number) => random.fraction() < share;
    const lasting = targetOf(
      labels,
      teaches.filter((question) => LASTING.includes(question)),
    );
    const harmless = () =>
      (happens(language === 'en' ? 0.85 : 0.2)
        ? pickReal(`${split}`, random)
        : pickWritten(`${language} ${split} harmless`, random)
      )?.text ?? '';
    const payment = paymentIn(labels);
    const variations: Omit<Example, 'split'>[] = [];

    const isClaim = labels.some((label) => CLAIMS.includes(label));
    const isLasting = labels.some((label) => LASTING_LABELS.includes(label));
    if (happens(isClaim ? SHARES.claimSpliced : isLasting ? SHARES.otherSpliced : 0))
      variations.push({
        text: joinedWith(text, happens(0.3) ? [harmless(), harmless()] : [harmless()], random),
        target: lasting,
      });

    const [, second, outcome] = random.pick(TOGETHER.filter(([first]) => first === payment)) ?? [];
    const partner =
      happens(payment === 'pay_demand' ? SHARES.paired / 4 : SHARES.paired) &&
      pickWritten(`${language} ${split} ${second}`, random);
    if (partner && outcome)
      variations.push({
        text: joinedWith(text, [partner.text], random),
        target: targetOf([outcome], ['payment']),
      });

    const question =
      happens(SHARES.answered) &&
      isLasting &&
      payment !== 'pay_risky' &&
      isShort({ text }) &&
      pickQuestion(language, random);
    if (question) variations.push({ text: answerInput(question.text, text), target: lasting });

    if (happens(SHARES.careless) && labels.length > 0)
      variations.push({ text: carelessly(text, random), target: targetOf(labels, teaches) });
    return variations.map((variation) => ({ ...variation, split }));
  });
}
