import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { remembered } from './remembered.ts';
import { buildVocabulary, segment } from './vocabulary.ts';

interface TokenizerFile {
  added_tokens: { id: number; content: string }[];
  model: { vocab: [string, number][]; unk_id: number };
}

/** The normaliser's time grows with the square of a text's length. A cut between two plain letters changes nothing. */
const CHUNK = /[^]{128,}?(?<=[a-z\dа-я一-鿿])(?=[a-z\dа-я一-鿿])|[^]+/g;

/**
 * Gives the ids that the library gives for a Unigram tokenizer.json. The library still normalises and splits the
 * text, but takes over a second to load a vocabulary of this size, so that is kept in a table of our own.
 */
export async function openTokenizer(path: string): Promise<(text: string) => number[]> {
  const { vocabulary, rules } = await remembered('vocabulary-1', path, () => readTokenizer(path));
  const { normalizer, pre_tokenizer: splitIntoWords } = new Tokenizer(rules, {});
  const special = new Map(rules.added_tokens.map(({ content, id }) => [content, id]));
  const aroundSpecial = new RegExp(`(${[...special.keys()].join('|')})`);

  const idsOf = (section: string, index: number): number[] => {
    if (special.has(section)) return [special.get(section)!];
    const text: string = (section.match(CHUNK) ?? []).map((chunk) => normalizer!(chunk)).join('');
    const words: string[] = text ? splitIntoWords!(text, { section_index: index }) : [];
    return words.flatMap((word) => segment(word, vocabulary));
  };
  return (text) => [special.get('<s>')!, ...text.split(aroundSpecial).flatMap(idsOf), special.get('</s>')!];
}

async function readTokenizer(path: string) {
  const file = JSON.parse(await readFile(path, 'utf8')) as TokenizerFile;
  const { vocab, unk_id: unknownId } = file.model;
  // The library rounds the scores as the publisher's does, which settles ties alike.
  const { scores } = new Tokenizer(file, {}).model as unknown as { scores: number[] };
  return {
    vocabulary: buildVocabulary(
      vocab.map(([piece]) => piece),
      scores,
      unknownId,
    ),
    rules: { ...file, model: { ...file.model, vocab: vocab.slice(0, unknownId + 1) } },
  };
}
