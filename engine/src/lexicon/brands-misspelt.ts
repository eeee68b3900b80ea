import type { Span } from '../listing.ts';
import { brandIndex, type BrandIndex, remnantsOf, type Spelling } from './brand-index.ts';
import type { Brand } from './brand-list.ts';
import { isLikelySlip, isOcrSlip, nearestSpelling, slipBetween } from './brand-slips.ts';
import { lazy, readWords } from './data-file.ts';
import {
  fold,
  hasForeignTwin,
  isCapitalised,
  keyOf,
  shapeOf,
  soundOf,
  undoubled,
  unmask,
} from './letters.ts';

export interface Misspelling extends Span {
  brand: Brand;
  /** Written with look-alike characters or broken up, rather than mistyped. */
  disguised: boolean;
  ocrCouldCause: boolean;
}

type Finding = Omit<Misspelling, 'start' | 'end'>;

interface Token extends Span {
  text: string;
  key: string;
}

const LETTER = String.raw`[\p{L}\p{N}\p{M}\p{Cf}$€]`;
const SPELT_OUT = String.raw`(?:[\p{L}\d][.\-_*·/]){3,20}[\p{L}\d](?![\p{L}\d])`;
const TOKEN = new RegExp(`${SPELT_OUT}|${LETTER}+(?:[!@|*'’]${LETTER}+){0,4}`, 'gu');
const JOINS_A_NAME = /^(?:[\s\-‐‑.]|\. | ?& ?)$/;
const PLAIN = /^[a-z]+$/;
const HONORIFIC = /^(?:mr|mrs|ms|prof|herr|frau|mme|madame|monsieur|sr|sra|sig|dhr|mevr)$/;

const givenNames = lazy(() => new Set(readWords('words-given-names.txt')));

/** A word typed in lower case is less likely to be meant as a name. */
const doubtOf = (text: string) => (isCapitalised(text) ? 0 : 1);

export function isRealWord(key: string, { realWords, byKey }: BrandIndex): boolean {
  const singular = key.replace(/(?<!s)s$/, '');
  return realWords.has(key) || byKey.has(key) || realWords.has(singular) || byKey.has(singular);
}

function mistyped(key: string, { brand, key: right }: Spelling): Finding {
  const disguised = shapeOf(key) === shapeOf(right);
  return { brand, disguised, ocrCouldCause: isOcrSlip(key, right) };
}

/** G.u.c.c.i. Hyphens alone are forgiven, and so are short names, which may be initials. */
function speltOut(text: string, index: BrandIndex): Finding | null {
  const spelling = index.byShape.get(shapeOf(keyOf(unmask(text))));
  if (!spelling || spelling.brand.isWord || !/[._*·/]/.test(text)) return null;
  if (spelling.key.length < 5 && (!spelling.brand.isFamous || !/\p{Ll}/u.test(text))) return null;
  return { brand: spelling.brand, disguised: true, ocrCouldCause: false };
}

/** Ch*nel */
function starred(text: string, index: BrandIndex): Finding | null {
  const pattern = new RegExp(`^${fold(text).replace(/[^a-z]/g, '.')}$`);
  const candidates = index.byRemnant.get(keyOf(text)) ?? [];
  const brand = candidates.find(({ key, brand }) => brand.isFamous && pattern.test(key))?.brand;
  return brand && !brand.isWord ? { brand, disguised: true, ocrCouldCause: false } : null;
}

/** Digits in a short or obscure name, or many of them, make a model code. */
function couldBeCode(text: string, { brand, key }: Spelling): boolean {
  const digits = text.replace(/\D/g, '').length;
  if (digits === 0) return false;
  if (key.length < 5 && /[24-9]/.test(text) && !/\p{Ll}/u.test(text)) return true;
  if (brand.isFamous) return digits > key.length / 2 || /\d\d$/.test(text);
  return key.length < 5 || digits > key.length / 3 || /^\d|\d$/.test(text);
}

/** R0lex, CA$IO, and Latin mixed with Cyrillic. */
function masked(text: string, index: BrandIndex): Finding | null {
  const seen = unmask(text);
  if (!PLAIN.test(seen) || index.byKey.has(fold(text))) return null;
  const isForeign = hasForeignTwin(text);
  const exact = index.byShape.get(shapeOf(seen));
  const spelling = exact ?? (isRealWord(seen, index) ? null : nearestSpelling(seen, index, 1));
  if (!spelling || couldBeCode(text, spelling)) return null;
  if (!exact && (!spelling.brand.isFamous || /^[\d$€]|[\d$€]$/.test(text))) return null;
  // A short word wholly in another script is just a word of that language.
  if (isForeign && !/[a-z]/i.test(text) && (seen.length < 5 || !spelling.brand.isFamous)) return null;
  const swaps = text.replace(/[\p{L}\p{M}]/gu, '');
  const ocrCouldCause = exact !== undefined && !isForeign && /^[0158|]$/.test(swaps);
  return { brand: spelling.brand, disguised: true, ocrCouldCause };
}

/** "Natrual" and "Lavendar" are slips for ordinary words, whichever brand lies as near. */
function isOrdinarySlip(written: string, { brand, key }: Spelling, index: BrandIndex): boolean {
  if (shapeOf(written) === shapeOf(key)) return false;
  if (brand.isWord && !brand.isFamous) return true;
  if (brand.isFamous && undoubled(written) === undoubled(key)) return false;
  const neighbours = remnantsOf(written).flatMap((remnant) => index.commonByRemnant.get(remnant) ?? []);
  return neighbours.some((word) => word !== key && (!brand.isFamous || slipBetween(written, word) !== null));
}

/** After "Mrs" or "Sarah" comes a surname, unless it is all but a household name. */
function isSurname({ brand, disguised }: Finding, before: Token | undefined, token: Token): boolean {
  if (disguised || !before || token.start - before.end > 2 || !isCapitalised(before.text)) return false;
  return HONORIFIC.test(before.key) || (!brand.isFamous && givenNames().has(before.key));
}

function inOneWord({ text, key }: Token, index: BrandIndex): Finding | null {
  if (text.length < 4 || text.length > 41) return null;
  if (PLAIN.test(key)) {
    const spelling = isRealWord(key, index) ? null : nearestSpelling(key, index, doubtOf(text));
    return spelling && !isOrdinarySlip(key, spelling, index) ? mistyped(key, spelling) : null;
  }
  if (/^.[.\-_*·/].[.\-_*·/]/u.test(text)) return speltOut(text, index);
  return text.includes('*') ? starred(text, index) : masked(text, index);
}

/** A name of several words, of which one is mistyped or any are disguised. */
function inPhrase(tokens: Token[], spelling: Spelling, index: BrandIndex): Finding | null {
  const wrong = tokens.filter((token, at) => token.key !== spelling.parts[at]);
  const [token] = wrong;
  if (!token || (wrong.length > 1 && wrong.some(({ key }) => PLAIN.test(key)))) return null;
  const key = tokens.map((each) => each.key).join('');
  if (index.byKey.has(key)) return null;
  if (!PLAIN.test(token.key)) {
    const finding = /\p{L}/u.test(token.text) ? masked(tokens.map(({ text }) => text).join(''), index) : null;
    return finding?.brand === spelling.brand ? finding : null;
  }
  const right = spelling.parts[tokens.indexOf(token)] ?? '';
  const slip = slipBetween(token.key, right) && slipBetween(key, spelling.key);
  if (!slip || right.length < 3 || !isLikelySlip(slip, spelling, doubtOf(token.text))) return null;
  // "Luis Vuitton" can mean nothing else, but "Michael Kers" or "New Valance" can.
  const isAnchored = tokens.some(
    (each) => each !== token && each.key.length > 4 && !index.realWords.has(each.key),
  );
  if (isAnchored) return mistyped(key, spelling);
  const isClose = ['shape', 'doubled', 'undoubled', 'swapped', 'sound'].includes(slip);
  if (token.key.length < 3 || (!isClose && right.length < (spelling.brand.isFamous ? 5 : 6))) return null;
  const isFamousName =
    spelling.brand.isFamous && !spelling.brand.isWord && tokens.every(({ text }) => isCapitalised(text));
  const soundsRight = isFamousName && soundOf(key) === soundOf(spelling.key);
  return isRealWord(token.key, index) && !soundsRight ? null : mistyped(key, spelling);
}

function phrasesAround(text: string, tokens: Token[], at: number, index: BrandIndex): Misspelling[] {
  const { key: folded, text: written } = tokens[at]!;
  const key = index.byPart.has(folded) || PLAIN.test(folded) ? folded : unmask(written);
  return (index.byPart.get(key) ?? []).flatMap((spelling) => {
    const first = at - spelling.parts.indexOf(key);
    const phrase = first < 0 ? [] : tokens.slice(first, first + spelling.parts.length);
    const finding = phrase.length === spelling.parts.length && inPhrase(phrase, spelling, index);
    if (!finding) return [];
    const isJoined = phrase
      .slice(1)
      .every((token, n) => JOINS_A_NAME.test(text.slice(phrase[n]!.end, token.start)));
    return isJoined ? [{ start: phrase[0]!.start, end: phrase.at(-1)!.end, ...finding }] : [];
  });
}

function toToken(written: string, start: number): Token {
  const text = written.replace(/['’]/g, '');
  return { start, end: start + written.length, text, key: fold(text) };
}

/** An apostrophe stays inside a name that has one (Arc'teryx), and otherwise parts words (d'Addidas). */
function tokenize(text: string, index: BrandIndex): Token[] {
  return Array.from(text.matchAll(TOKEN)).flatMap(({ 0: written, index: start }) => {
    const whole = toToken(written, start);
    if (whole.text === written || index.byKey.has(whole.key) || index.byPart.has(whole.key)) return whole;
    if (inOneWord(whole, index)?.brand.name.includes("'")) return whole;
    return Array.from(written.matchAll(/[^'’]+/g), (piece) => toToken(piece[0], start + piece.index));
  });
}

/** Brands and retailers that are spelt wrongly or disguised. */
export function findMisspeltBrands(text: string, index = brandIndex()): Misspelling[] {
  const tokens = tokenize(text, index);
  const byWord = new Map<string, Finding | null>();
  const found = tokens.flatMap((token, at) => {
    if (!byWord.has(token.text)) byWord.set(token.text, inOneWord(token, index));
    // A word that belongs to one brand's name is not a slip for another.
    const finding = index.byPart.has(token.key) ? null : byWord.get(token.text);
    return finding && !isSurname(finding, tokens[at - 1], token)
      ? [{ start: token.start, end: token.end, ...finding }]
      : phrasesAround(text, tokens, at, index);
  });
  let reached = 0;
  return found
    .sort((a, b) => a.start - b.start || b.end - a.end)
    .filter(({ start, end }) => {
      if (start < reached) return false;
      reached = end;
      return true;
    });
}
