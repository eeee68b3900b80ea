import type { Finding } from '../verdict/judgement.ts';
import type { Passage } from '../features/passages.ts';
import { clip } from '../features/quotes.ts';

/** The quote that runs from one passage to the same or the next; only the first, if they stand apart or are too long. */
export function citing(first: Passage, last = first): Pick<Finding, 'quote' | 'block'> {
  const { block } = first;
  const together =
    block === last.block
      ? block.text.slice(first.start, last.end)
      : `${block.text.slice(first.start)} ${last.block.text.slice(0, last.end)}`;
  const fits = last.place - first.place <= 1 && clip(together) === together;
  return { block, quote: fits ? together : clip(first.text) };
}
