/** A Unigram vocabulary as a hash table in flat arrays, which load from disk at once where a Map takes a second. */
export interface Vocabulary {
  /** All the pieces, one after another; piece `id` runs from `starts[id]` to `starts[id + 1]`. */
  text: string;
  starts: Uint32Array;
  scores: Float64Array;
  /** Each piece's id, at its hash or the next free place; -1 where free. */
  slots: Int32Array;
  longest: number;
  unknown: { id: number; score: number };
}

/** FNV-1a, which extends by one character at a time. */
const HASH_START = 0x811c9dc5;
const extendHash = (hash: number, unit: number) => Math.imul(hash ^ unit, 0x01000193);
/** What SentencePiece takes off the lowest score for a character that it lacks. */
const UNKNOWN_PENALTY = 10;

export function buildVocabulary(pieces: string[], scores: number[], unknownId: number): Vocabulary {
  const starts = new Uint32Array(pieces.length + 1);
  const slots = new Int32Array(2 ** Math.ceil(Math.log2(2 * pieces.length))).fill(-1);
  pieces.forEach((piece, id) => {
    starts[id + 1] = starts[id]! + piece.length;
    let slot = HASH_START;
    for (let at = 0; at < piece.length; at++) slot = extendHash(slot, piece.charCodeAt(at));
    while (slots[slot & (slots.length - 1)]! >= 0) slot++;
    slots[slot & (slots.length - 1)] = id;
  });
  return {
    text: pieces.join(''),
    starts,
    scores: Float64Array.from(scores),
    slots,
    longest: pieces.reduce((longest, piece) => Math.max(longest, piece.length), 0),
    unknown: { id: unknownId, score: scores.reduce((a, b) => Math.min(a, b)) - UNKNOWN_PENALTY },
  };
}

/** The ids of the likeliest way to cut a word into pieces. Unknown characters in a row share one id. */
export function segment(word: string, vocabulary: Vocabulary): number[] {
  const { scores, longest, unknown } = vocabulary;
  const best: ({ total: number; id: number; start: number } | undefined)[] = [{ total: 0, id: -1, start: 0 }];
  const offer = (start: number, end: number, id: number, score: number) => {
    const total = best[start]!.total + score;
    if (total > (best[end]?.total ?? -Infinity)) best[end] = { total, id, start };
  };

  for (let start = 0, next; start < word.length; start = next) {
    next = start + (word.codePointAt(start)! > 0xffff ? 2 : 1);
    let hash = HASH_START;
    let isKnown = false;
    for (let end = start + 1; end <= Math.min(word.length, start + longest); end++) {
      hash = extendHash(hash, word.charCodeAt(end - 1));
      const id = idOf(word, start, end, hash, vocabulary);
      if (id >= 0) offer(start, end, id, scores[id]!);
      isKnown ||= id >= 0 && end === next;
    }
    if (!isKnown) offer(start, next, unknown.id, unknown.score);
  }

  const ids: number[] = [];
  for (let end = word.length; end > 0; end = best[end]!.start) {
    const { id } = best[end]!;
    if (id !== unknown.id || ids.at(-1) !== id) ids.push(id);
  }
  return ids.reverse();
}

function idOf(
  word: string,
  start: number,
  end: number,
  hash: number,
  { text, starts, slots }: Vocabulary,
): number {
  for (let slot = hash; ; slot++) {
    const id = slots[slot & (slots.length - 1)]!;
    if (id < 0) return id;
    const from = starts[id]!;
    if (starts[id + 1]! - from === end - start && text.startsWith(word.slice(start, end), from)) return id;
  }
}
