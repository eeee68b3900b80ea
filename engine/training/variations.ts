import { fold } from '../src/lexicon/letters.ts';
import type { Label } from '../src/model/labels.ts';
import type { Random } from './random.ts';
import type { Example } from './examples.ts';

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

const saysNothing = ({ answers }: Example) => Object.values(answers).every((label) => label === null);
const isFiller = (example: Example) =>
  'part' in example.answers && saysNothing(example) && example.text.split(' ').length >= 5;

/** Copies of some examples as they turn up in listings: beside other words, or typed and read carelessly. */
export function variations(examples: Example[], random: Random): Example[] {
  const partners = new Map<string, string[]>();
  for (const example of examples) {
    const key = `${example.language} ${isFiller(example) ? 'filler' : example.answers.payment}`;
    if (!partners.get(key)?.push(example.text)) partners.set(key, [example.text]);
  }

  function beside({ text, language }: Example, kind: string): string {
    const partner = random.pick(partners.get(`${language} ${kind}`)!);
    const parts = random.pick([
      [text, partner],
      [partner, text],
    ]);
    return parts.map((part) => part.replace(/\.$/, '')).join(random.pick(['. ', ', ', ' ']));
  }

  return examples.flatMap((example): Example[] => {
    const { text, language, answers } = example;
    const { payment, pressure, condition, seller } = answers;
    const roll = random.between(1, 10);
    if (roll <= 3 && (payment || pressure || condition || seller)) {
      return [
        { language, text: beside(example, 'filler'), answers: { payment, pressure, condition, seller } },
      ];
    }
    const rules = TOGETHER.filter(([first]) => first === payment);
    if (rules.length > 0 && roll <= (payment === 'pay_demand' ? 4 : 8)) {
      const [, second, outcome] = random.pick(rules);
      return [{ language, text: beside(example, second), answers: { payment: outcome } }];
    }
    if ('amount' in answers) return [example];
    if (roll <= 7) return [];
    const careless = /[.!?]$/.test(text)
      ? fold(text).replace(/[.,!?](?!\d)/g, '')
      : `${fold(text)}${random.pick(['.', '!', ''])}`;
    return [{ ...example, text: careless }];
  });
}
