import { FlagKind } from '#contract';
import { type Label, OUTPUTS } from '../../src/model/labels.ts';

const LABELS = new Set<string>(OUTPUTS.flatMap(({ labels }) => labels));
const SEEN_MARKS = ['item', 'price', 'seller'] as const;

/** What the corpus says of a line: see its README. */
export interface Annotation {
  labels: Label[];
  /** The kinds of flag that it is evidence for. */
  kinds: FlagKind[];
  shows: (typeof SEEN_MARKS)[number][];
}

export function parseAnnotation(field: string): Annotation {
  const annotation: Annotation = { labels: [], kinds: [], shows: [] };
  for (const word of field === '-' ? [] : field.split(',')) {
    const shown = SEEN_MARKS.find((mark) => word === `=${mark}`);
    if (shown) annotation.shows.push(shown);
    else if (word.startsWith('!')) annotation.kinds.push(FlagKind.parse(word.slice(1)));
    else if (LABELS.has(word)) annotation.labels.push(word as Label);
    else throw new Error(`The corpus has an unknown label in "${field}"`);
  }
  return annotation;
}
