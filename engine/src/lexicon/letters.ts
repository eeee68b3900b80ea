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

// Cyrillic, Greek and other letters, each followed by the Latin one it passes for.
const FOREIGN_TWINS = pairs(
  'аa Аa вb Вb сc Сc ԁd еe Еe һh Нh нh іi Іi јj Јj кk Кk ӏl мm Мm пn оo Оo рp Рp ԛq ѕs Ѕs тt Тt ԝw хx Хx уy Уy ' +
    'αa Αa Βb εe Εe Ζz Ηh ηn ιi Ιi κk Κk Μm Νn νv οo Οo ρp Ρp τt Τt υu Υy χx Χx ωw ϲc ɑa ɡg ɩi ոn սu օo',
);
const SYMBOL_TWINS = pairs('0o 1i 3e 4a 5s 7t 8b $s @a !i |i €e');

export function hasForeignTwin(word: string): boolean {
  return [...word].some((letter) => FOREIGN_TWINS.has(letter));
}

/** The letters that a reader sees in a word written with digits, symbols or foreign twins. */
export function unmask(word: string): string {
  const latin = [...word.normalize('NFKD')].map(
    (char) => FOREIGN_TWINS.get(char) ?? SYMBOL_TWINS.get(char) ?? char,
  );
  return fold(latin.join(''));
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
