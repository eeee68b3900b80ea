import { remove as withoutConfusables } from 'confusables';

const UNDECOMPOSED: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', æ: 'ae', œ: 'oe', đ: 'd', ı: 'i' };

/** Lower case without accents or invisible characters. */
export function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[ßøłæœđı]/g, (letter) => UNDECOMPOSED[letter] ?? letter);
}

/** A name without case, accents, spaces or punctuation. */
export function keyOf(name: string): string {
  return fold(name).replace(/[^\p{L}\p{N}]/gu, '');
}

export function isCapitalised(word: string): boolean {
  return /\p{Lu}/u.test(word);
}

function pairs(list: string): Map<string, string> {
  return new Map(list.split(' ').map((pair) => [pair.charAt(0), pair.charAt(1)]));
}

const SYMBOL_TWINS = pairs('0o 1i 3e 4a 5s 7t 8b $s @a !i |i €e');

/** The Latin letter that one of another script, a small capital or a boxed letter passes for. */
const latinTwinOf = (char: string) => (/[a-z\d]/.test(fold(char)) ? char : withoutConfusables(char));

export function hasForeignTwin(word: string): boolean {
  return [...word].some((letter) => latinTwinOf(letter) !== letter);
}

/** The letters that a reader sees in a word written with digits, symbols or foreign twins. */
export function unmask(word: string): string {
  return fold(
    [...word.normalize('NFKD')].map((char) => SYMBOL_TWINS.get(char) ?? latinTwinOf(char)).join(''),
  );
}

/** Equal for spellings that look the same at a glance. */
export function shapeOf(key: string): string {
  return key.replaceAll('l', 'i').replaceAll('rn', 'm').replaceAll('vv', 'w');
}

const SOUND_RULES: [RegExp, string][] = [
  [/ight/g, 'ite'],
  [/ph/g, 'f'],
  [/sch/g, 'sh'],
  [/ck|q|c(?![eiyh])/g, 'k'],
  [/c(?=[eiy])|z/g, 's'],
  [/x/g, 'ks'],
  [/(?<=[^s])y|ee|ea|ie|ei/g, 'i'],
  [/oo|ou/g, 'u'],
  [/e?au/g, 'o'],
  [/(?<=[rtgk])h/g, ''],
];

export function undoubled(key: string): string {
  return key.replace(/(.)\1+/g, '$1');
}

/** Equal for spellings that an English or Romance speaker would read aloud alike. */
export function soundOf(key: string): string {
  return undoubled(SOUND_RULES.reduce((sound, [letters, same]) => sound.replace(letters, same), key));
}
