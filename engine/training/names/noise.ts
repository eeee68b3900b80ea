import type { Random } from '../random.ts';

export const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const CONSONANTS = 'bcdfghjklmnpqrstvwxyz';
// Asked for random letters, people favour the rare ones.
const HARSH = `${CONSONANTS}qqqxxxzzzkkjjvvww`;
const ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

function walk(random: Random, length: number): string {
  let word = '';
  while (word.length < length) {
    const row = random.pick(ROWS);
    const start = random.pick([0, random.between(0, row.length - 3)]);
    const keys = [...row.slice(start, start + random.between(3, 7))];
    word += (random.between(0, 3) === 0 ? keys.reverse() : keys).join('');
  }
  return word;
}

function withVowels(random: Random, length: number): string {
  const letters = [...random.letters(HARSH, length)];
  for (let left = length > 7 ? random.between(1, 2) : 1; left > 0; left--) {
    letters[random.between(0, length - 1)] = random.pick('aeiou');
  }
  return letters.join('');
}

export const NOISE_KINDS = {
  uniform: (random, length) => random.letters(ALPHABET, length),
  consonants: (random, length) => random.letters(random.pick([CONSONANTS, HARSH]), length),
  withVowels,
  walk,
  mash: (random, length) => random.letters('aassdddfffgghhjjjkkkllwen', length),
} satisfies Record<string, (random: Random, length: number) => string>;
