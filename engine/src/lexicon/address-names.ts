import { distance } from 'fastest-levenshtein';
import type { Span } from '../listing.ts';
import { type AddedWord, addedWordsIn, kindOfWord, splitAddedWords } from './address-words.ts';
import { brandIndex } from './brand-index.ts';
import { ownerOfHost } from './brand-list.ts';
import { type Host, hostOf, wordsOfLabels } from './host.ts';
import { fold, keyOf } from './letters.ts';

/** A host read as a name with words added. The span is the host's, in the address. */
export interface NameReading extends Span {
  /** In lower case, without accents or hyphens. */
  name: string;
  added: AddedWord[];
}

const MAX_NAME_LENGTH = 200;
const MAX_NAMES = 40;
/** Country codes that few words end in. Any other one counts only after a hyphen or beside another added word. */
export const isGluedCountry = (word: string): boolean =>
  /^(?:uk|nz|nl|fr|eu|dk|cz|pl|mx|br|gb|jp|sg)$/.test(word);
const LEGAL_FORM_OR_ARTICLE =
  /^(?:the|and|und|et|y|e|en|of|der|die|das|le|la|les|l|el|los|il|de|het|o|a|ltd|limited|llc|llp|inc|corp|co|company|plc|pty|gmbh|ug|ag|kg|ohg|gbr|ek|sarl|sas|sa|sl|slu|srl|spa|snc|bv|nv|vof|ltda|lda|me|eireli|ab|aps|oy|www|com)$/;

function splitAll(words: string[]): string[] | null {
  const parts = words.map((word) => splitAddedWords(word));
  return parts.includes(null) ? null : (parts as string[][]).flat();
}

/** Every way to read a label as one name with known words before and after it, the shortest name first. */
export function readingsOfLabel(label: string, shortest?: number): Omit<NameReading, 'start' | 'end'>[] {
  const text = wordsOfLabels(fold(label)).join('-');
  const cuts = [...Array(text.length + 1).keys()].filter((at) => !/^\d\d$/.test(text.slice(at - 1, at + 1)));
  const isGlued = (at: number) => at > 0 && at < text.length && !/-/.test(text.slice(at - 1, at + 1));
  const heads = cuts.flatMap((at) => {
    const words = text[at] === '-' ? null : splitAll(text.slice(0, at).split('-'));
    return words && !(isGlued(at) && words.at(-1)!.length < 3) ? [{ at, words }] : [];
  });
  const tails = cuts.flatMap((at) => {
    const words = text[at - 1] === '-' ? null : splitAll(text.slice(at).split('-'));
    const isStray = isGlued(at) && words?.length === 1 && words[0]!.length < 3 && !isGluedCountry(words[0]!);
    return words && !isStray ? [{ at, words }] : [];
  });
  return heads
    .flatMap((head) =>
      tails.flatMap((tail) => {
        const name = text.slice(head.at, Math.max(head.at, tail.at)).replaceAll('-', '');
        const needed = shortest ?? (isGlued(head.at) || isGlued(tail.at) ? 4 : 3);
        const added = addedWordsIn([...head.words, ...tail.words]);
        return name.length >= needed && added.length > 0 ? [{ name, added }] : [];
      }),
    )
    .sort((a, b) => a.name.length - b.name.length);
}

/**
 * The readings of a host as any name plus selling words or a place, the shortest name first. Many honest hosts have
 * one, so it tells only together with a page that goes by that name: see `readingForName`.
 */
export function nameWithAddedWords(address: string): NameReading[] {
  const host = hostOf(address);
  if (!host || ownerOfHost(host) || brandIndex().byKey.has(keyOf(host.label))) return [];
  const isDescriptive = (name: string) => splitAddedWords(name, 2)?.every((word) => word.length > 2);
  return readingsOfLabel(host.label)
    .filter(
      ({ name, added }) =>
        !isDescriptive(name) && added.some(({ kind }) => kind !== 'plain' && kind !== 'number'),
    )
    .map((reading) => ({ ...reading, start: host.start, end: host.end }));
}

/** The words of each part of a title, once with umlauts as "u" and once as "ue". */
function phrasesOf(title: string): string[][] {
  const parts = title
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[®™©'’]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .split(/[|:·•–—,»]| - /);
  const spellings = parts.flatMap((part) => [
    part,
    part.replace(/[äöü]/g, '$&e'),
    part.replace(/[&+]/g, ' and '),
  ]);
  return [...new Set(spellings)]
    .map((part) => fold(part).match(/[a-z\d]+/g) ?? [])
    .filter((words) => words.length > 0);
}

const isFiller = (word: string) => LEGAL_FORM_OR_ARTICLE.test(word);
const isGeneric = (word: string) => isFiller(word) || kindOfWord(word) !== undefined;

/**
 * The reading in which a shop's name, or a part of its title, is the host less its added words: "Zorbel®" or "Zorbel
 * Official Store" on zorbel-outlet-uk.com. `isBare` is false where the name repeats them all, as "Zorbel Hamburg" does
 * on zorbelhamburg.de, which is also how an honest local firm names itself.
 */
export function readingForName(
  shopName: string,
  address: string,
): (NameReading & { isBare: boolean }) | null {
  const phrases = phrasesOf(shopName);
  for (const reading of nameWithAddedWords(address).toReversed()) {
    const phrase = phrases.find((words) =>
      words.some(
        (_, from) =>
          words.slice(0, from).every(isGeneric) &&
          words.some(
            (_, to) =>
              words.slice(from, to + 1).join('') === reading.name && words.slice(to + 1).every(isGeneric),
          ),
      ),
    );
    if (phrase)
      return { ...reading, isBare: !reading.added.every(({ word }) => phrase.join('').includes(word)) };
  }
  return null;
}

/** Whether a name is made of the beginnings of two or more of the words, in their order: "bhphoto", "jlp". */
function abbreviates(name: string, words: string[]): boolean {
  let reached = new Set<number>();
  for (const word of words) {
    const next = new Set(isFiller(word) ? reached : []);
    for (const from of [0, ...reached]) {
      for (let length = 1; length <= word.length && word[length - 1] === name[from + length - 1]; length++) {
        if (from > 0 && from + length === name.length) return true;
        next.add(from + length);
      }
    }
    reached = next;
  }
  return false;
}

const consonantsOf = (key: string) => key.charAt(0) + key.slice(1).replace(/[aeiou]/g, '');

function likeness(words: string[], name: string): number {
  const keys = [words, words.filter((word) => !isFiller(word)), words.filter((word) => !isGeneric(word))]
    .map((kept) => kept.join(''))
    .filter((key) => key !== '');
  if (keys.includes(name) || words.includes(name)) return 1;
  if (keys.some((key) => (name.length > 3 && key.includes(name)) || (key.length > 3 && name.includes(key))))
    return 0.9;
  if (abbreviates(name, words) || keys.some((key) => consonantsOf(key) === consonantsOf(name))) return 0.8;
  const own = words.filter((word) => !isGeneric(word));
  const initials = words.flatMap((word) => (isFiller(word) ? [] : word.charAt(0))).join('');
  const opens = (piece: string) => piece.length > 2 && name.startsWith(piece);
  if (
    opens(initials) ||
    own.some((word) => opens(word) || (word.length > 3 && name.includes(word.slice(0, 5))))
  )
    return 0.7;
  const nearness = Math.max(
    ...keys.map((key) => 1 - distance(key, name) / Math.max(key.length, name.length)),
  );
  // Unrelated names share a third of their letters by chance.
  return nearness >= 0.7 ? nearness : nearness / 2;
}

function namesOfHost({ label, subdomain, suffix }: Host): string[] {
  const words = wordsOfLabels(fold(`${subdomain}.${label}`));
  const whole = wordsOfLabels(fold(label)).join('');
  const inner = [...words, ...readingsOfLabel(label).map(({ name }) => name)];
  return [
    ...new Set([whole, whole + suffix, ...inner.filter((name) => name.length > 1 && !isGeneric(name))]),
  ];
}

/**
 * How well the best of a page's names (title, logo, copyright holder) agrees with its host, from 0 to 1. From 0.7 they
 * are one name, and below 0.35 unrelated. With no host, or no name in Latin letters, it is 0.5.
 */
export function namesMatchAddress(names: string[], address: string): number {
  const host = hostOf(address);
  const phrases = names
    .slice(0, MAX_NAMES)
    .flatMap(phrasesOf)
    .filter((words) => /[a-z]/.test(words.join('')));
  if (!host || phrases.length === 0) return 0.5;
  return Math.max(...namesOfHost(host).flatMap((name) => phrases.map((words) => likeness(words, name))));
}
