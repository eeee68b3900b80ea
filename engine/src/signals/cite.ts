import type { Passage } from '../features/passages.ts';
import { clip } from '../features/quotes.ts';
import type { Citation } from './finding.ts';

/** The quote that runs from one passage to the same or the next; only the first, if they stand apart or are too long. */
export function citing(first: Passage, last = first): Citation {
  const { block } = first;
  const together =
    block === last.block
      ? block.text.slice(first.start, last.end)
      : `${block.text.slice(first.start)} ${last.block.text.slice(0, last.end)}`;
  const fits =
    last.place - first.place <= 1 && block.picture === last.block.picture && clip(together) === together;
  return { block, quote: fits ? together : first.text };
}

/** A passage together with a neighbour, on whichever side that stands, or alone if both will not fit. */
export function citingWith(passage: Passage, neighbour?: Passage): Citation {
  const joined =
    neighbour && (neighbour.index < passage.index ? citing(neighbour, passage) : citing(passage, neighbour));
  return joined?.quote.includes(passage.text) ? joined : citing(passage);
}
