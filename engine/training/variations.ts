import { fold } from '../src/facts/letters.ts';
import type { Dice } from './dice.ts';
import type { Example } from './examples.ts';

const saysNothing = ({ answers }: Example) => Object.values(answers).every((label) => label === null);
const isSentence = ({ text }: Example) => text.split(' ').length >= 5;

/** Copies of some examples as they turn up in listings: beside other words, or typed and read carelessly. */
export function variations(examples: Example[], dice: Dice): Example[] {
  const fillers = examples.filter(
    (example) => 'payment' in example.answers && saysNothing(example) && isSentence(example),
  );
  const fillersIn = new Map(fillers.map(({ language }) => [language, [] as string[]]));
  for (const { language, text } of fillers) fillersIn.get(language)!.push(text);

  return examples.flatMap((example) => {
    const { text, language, answers } = example;
    const { payment, pressure, condition, seller } = answers;
    const roll = dice.between(1, 10);
    if (roll <= 3 && (payment || pressure || condition || seller)) {
      const filler = dice.pick(fillersIn.get(language)!);
      const parts = dice
        .pick([
          [text, filler],
          [filler, text],
        ])
        .map((part) => part.replace(/\.$/, ''));
      return [
        {
          language,
          text: parts.join(dice.pick(['. ', ', ', ' '])),
          answers: { payment, pressure, condition, seller },
        },
      ];
    }
    if ('amount' in answers || roll <= 7) return [];
    const careless = /[.!?]$/.test(text)
      ? fold(text).replace(/[.,!?](?!\d)/g, '')
      : `${fold(text)}${dice.pick(['.', '!', ''])}`;
    return [{ ...example, text: careless }];
  });
}
