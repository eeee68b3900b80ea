import { kindOfWord } from './address-words.ts';
import { dataFile, lazy, readRows } from './data-file.ts';
import { fold } from './letters.ts';

export interface KnownCost {
  name: string;
  /** The lowest plausible price when new. */
  dollars: number;
}

type Phrase = string[];

interface Line {
  lead: Phrase;
  /** One of these must be in the title too, unless there are none. */
  variants: { phrase: Phrase; name: string }[];
  name: string;
  /** The variants are common nouns, which narrow a maker less than a model's name does. */
  isKind: boolean;
  isPlatform: boolean;
  dollars: number;
}

interface Match extends KnownCost {
  /** The positions of the title's words that name the product. */
  covers: number[];
  isKind: boolean;
}

const MAX_TITLE_LENGTH = 300;
const PLATFORM_WITHIN = 2;
/** What follows these is what the goods fit or resemble, not what they are. */
const REFERS_TO =
  /^(?:for|fits|fur|pour|para|voor|compatible|kompatibel|compatibile|compativel|inspired|dupe)$/;
const COMES_WITH =
  /^(?:with|w|and|incl|including|includes|no|mit|inkl|und|ohne|avec|et|sans|con|y|sin|com|sem|senza|met|en|zonder)$/;

/** Letters and digits part, so that "iPhone16", "S 25" and "S25+" read like their table entries. */
function wordsOf(text: string): Phrase {
  const plain = fold(text.replace(/[™®'’]/g, ''))
    .replace(/(?<=\d)\+/g, ' plus')
    .replace(/ [+&] (?=\d|case|charger|games?\b)| \+ /g, ' with ')
    .replace(/\blv\b/g, 'louis vuitton')
    .replace(/\bde longhi\b/g, 'delonghi');
  return plain.match(/[a-z]+|\d+/g) ?? [];
}

const table = lazy(() => {
  const rows = readRows(dataFile('known-costs.tsv'));
  const kinds = new Map(
    rows.filter(([name]) => name?.startsWith('@')).map(([name, words = '']) => [name, words]),
  );
  const byFirstWord = new Map<string, Line[]>();
  for (const [entry = '', dollars] of rows.filter(([name]) => !kinds.has(name))) {
    const [name = '', alternatives] = entry.replace('^', '').split(': ');
    const variants = (alternatives?.split('|') ?? []).flatMap((variant) =>
      (kinds.get(variant) ?? variant)
        .split('|')
        .map((words) => ({ phrase: wordsOf(words), name: `${name} ${variant.replace('@', '')}` })),
    );
    const lead = wordsOf(name);
    const line = {
      lead,
      variants,
      name,
      isKind: entry.includes('@'),
      isPlatform: entry.startsWith('^'),
      dollars: Number(dollars),
    };
    const first = lead[0] ?? '';
    byFirstWord.set(first, [...(byFirstWord.get(first) ?? []), line]);
  }
  const phrasesOf = (kind: string) => (kinds.get(kind) ?? '').split('|').map(wordsOf);
  return {
    byFirstWord,
    consoles: phrasesOf('@console'),
    editions: phrasesOf('@edition'),
    games: phrasesOf('@game'),
    accessories: phrasesOf('@accessory'),
    ownParts: phrasesOf('@own part'),
  };
});

function standsAt(words: string[], phrase: Phrase, at: number): boolean {
  return phrase.every((word, offset) => words[at + offset] === word);
}

const positions = (phrase: Phrase, from: number) => phrase.map((_, offset) => from + offset);

function matchLine(line: Line, words: string[], at: number): Match[] {
  const { lead, variants, name, dollars, isKind } = line;
  if (!standsAt(words, lead, at)) return [];
  if (line.isPlatform && !namesPlatformItself(words, at, at + lead.length)) return [];
  if (variants.length === 0) return [{ name, dollars, isKind, covers: positions(lead, at) }];
  return variants.flatMap(({ phrase, name }) => {
    const from = words.findIndex((_, start) => standsAt(words, phrase, start));
    const covers = [...positions(lead, at), ...(isKind ? [] : positions(phrase, from))];
    return from < 0 ? [] : [{ name, dollars, isKind, covers }];
  });
}

/** The positions at which any of these phrases stands. */
function placesOf(phrases: Phrase[], words: string[]): number[] {
  return words.flatMap((_, at) =>
    phrases.flatMap((phrase) => (standsAt(words, phrase, at) ? positions(phrase, at) : [])),
  );
}

/** The words before the list of what comes with the goods. */
function withoutExtras(words: string[]): string[] {
  const from = words.findIndex((word, at) => at > 0 && COMES_WITH.test(word));
  return from < 0 ? words : words.slice(0, from);
}

function namesAccessory(words: string[], { covers }: Match): boolean {
  const offered = withoutExtras(words);
  const own = [...covers, ...placesOf(table().ownParts, offered)];
  return placesOf(table().accessories, offered).some((at) => !own.includes(at));
}

/** "PS5 Slim 1TB" is the console, but "PS5 Gran Turismo" and "PS5 controller" are not. */
function namesPlatformItself(all: string[], at: number, end: number): boolean {
  const { consoles, editions, games } = table();
  const words = withoutExtras(all);
  if (placesOf(consoles, words).length > 0) return true;
  if (placesOf(games, words).some((place) => !/^\d$/.test(words[place - 1] ?? '') || place === end))
    return false;
  const next = words[end];
  const goesOnAsConsole =
    !next || placesOf(editions, [next]).length > 0 || (kindOfWord(next) ?? 'product') !== 'product';
  const opening =
    /^(?:sony|microsoft|nintendo|valve|brand|new|sealed|neue?|nuev[oa]|nov[oa]|nuov[oa]|nieuwe?)$/;
  const isFirst = at <= PLATFORM_WITHIN && words.slice(0, at).every((word) => opening.test(word));
  return isFirst && goesOnAsConsole;
}

function isNarrower(match: Match, than: Match): boolean {
  // "iPad Pro" goes on from where "Apple iPad" ends.
  const goesOn =
    match.covers[0] === than.covers.at(-1) &&
    match.covers.length > 1 &&
    than.covers.length > 1 &&
    than.covers[0]! < match.covers[0]!;
  if (goesOn) return true;
  const extra = match.covers.length - than.covers.length || Number(match.isKind) - Number(than.isKind);
  return extra > 0 && than.covers.every((position) => match.covers.includes(position));
}

/** What the goods in a title are known to cost. Where it names several things, the cheapest counts. */
export function knownCost(title: string): KnownCost | null {
  const all = wordsOf(title.slice(0, MAX_TITLE_LENGTH));
  const reference = all.findIndex(
    (word, at) => REFERS_TO.test(word) && !/^(?:sale|venda|venta)$/.test(all[at + 1] ?? ''),
  );
  const words = reference < 0 ? all : all.slice(0, reference);
  const matches = words.flatMap((word, at) =>
    words.indexOf(word) < at
      ? []
      : (table().byFirstWord.get(word) ?? []).flatMap((line) => matchLine(line, words, at)),
  );
  const [cheapest] = matches
    .filter((match) => !matches.some((other) => isNarrower(other, match)))
    .sort((a, b) => a.dollars - b.dollars);
  return cheapest && !namesAccessory(words, cheapest)
    ? { name: cheapest.name, dollars: cheapest.dollars }
    : null;
}
