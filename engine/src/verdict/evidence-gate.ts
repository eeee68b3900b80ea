import { type EvidenceBox, MAX_QUOTE_LENGTH, type Seen } from '#contract';
import type { Block, Listing } from '../listing.ts';
import type { Citation } from '../signals/finding.ts';

export type Evidence = Omit<Seen, 'kind'>;

function enclose(boxes: EvidenceBox[]): EvidenceBox | null {
  if (boxes.length === 0) return null;
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.min(1, Math.max(...boxes.map((box) => box.x + box.w)));
  const bottom = Math.min(1, Math.max(...boxes.map((box) => box.y + box.h)));
  return { x, y, w: right - x, h: bottom - y };
}

/** Looks for each quote in the listing's text, where it may run on from one block into the next. */
export function evidenceGate({ blocks }: Listing): (citation: Citation) => Evidence | null {
  const whole = blocks.map((block) => block.text).join(' ');
  const starts = new Map<Block, number>();
  blocks.reduce((start, block) => (starts.set(block, start), start + block.text.length + 1), 0);

  function placeOf(from: number, to: number): Omit<Evidence, 'text'> {
    const picture = blocks.findLast((block) => starts.get(block)! <= from)?.picture;
    if (picture === undefined) return { box: null, picture: null };
    const quoted = [...starts]
      .filter(([block]) => block.picture === picture)
      .flatMap(([{ words = [] }, offset]) =>
        words.filter(({ start, end }) => offset + start < to && from < offset + end),
      );
    return { box: enclose(quoted.map(({ box }) => box)), picture };
  }

  return ({ quote, block }) => {
    const text = quote.replace(/\s+/g, ' ').trim();
    if (text.length < 2 || text.length > MAX_QUOTE_LENGTH) return null;
    const at = whole.indexOf(text, block && starts.get(block));
    return at < 0 ? null : { text, ...placeOf(at, at + text.length) };
  };
}
