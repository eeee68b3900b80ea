import type { Dice } from '../dice.ts';

export const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const CONSONANTS = 'bcdfghjklmnpqrstvwxyz';
// Asked for random letters, people favour the rare ones.
const HARSH = `${CONSONANTS}qqqxxxzzzkkjjvvww`;
const ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

function walk(dice: Dice, length: number): string {
  let word = '';
  while (word.length < length) {
    const row = dice.pick(ROWS);
    const start = dice.pick([0, dice.between(0, row.length - 3)]);
    const keys = [...row.slice(start, start + dice.between(3, 7))];
    word += (dice.between(0, 3) === 0 ? keys.reverse() : keys).join('');
  }
  return word;
}

function withVowels(dice: Dice, length: number): string {
  const letters = [...dice.letters(HARSH, length)];
  for (let left = length > 7 ? dice.between(1, 2) : 1; left > 0; left--) {
    letters[dice.between(0, length - 1)] = dice.pick('aeiou');
  }
  return letters.join('');
}

export const NOISE_KINDS = {
  uniform: (dice, length) => dice.letters(ALPHABET, length),
  consonants: (dice, length) => dice.letters(dice.pick([CONSONANTS, HARSH]), length),
  withVowels,
  walk,
  mash: (dice, length) => dice.letters('aassdddfffgghhjjjkkkllwen', length),
} satisfies Record<string, (dice: Dice, length: number) => string>;
