import { type CitedFlag, type EvidenceBox, FlagKind, MAX_QUOTE_LENGTH } from '#contract';
import type { Block, Listing } from '../listing.ts';
import type { Finding } from './judgement.ts';

function enclose(boxes: EvidenceBox[]): EvidenceBox | null {
  if (boxes.length === 0) return null;
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.min(1, Math.max(...boxes.map((box) => box.x + box.w)));
  const bottom = Math.min(1, Math.max(...boxes.map((box) => box.y + box.h)));
  return { x, y, w: right - x, h: bottom - y };
}

/** Looks for each quote in the listing's text, where it may run on from one block into the next. */
export function evidenceGate({ blocks, url }: Listing): (finding: Finding) => CitedFlag | null {
  const text = blocks.map((block) => block.text).join(' ');
  const starts = new Map<Block, number>();
  blocks.reduce((start, block) => (starts.set(block, start), start + block.text.length + 1), 0);

  function boxAround(from: number, to: number): EvidenceBox | null {
    const quoted = [...starts].flatMap(([{ words = [] }, offset]) =>
      words.filter(({ start, end }) => offset + start < to && from < offset + end),
    );
    return enclose(quoted.map(({ box }) => box));
  }

  return ({ category, severity, quote, block, summaryKey }) => {
    const evidenceText = quote.replace(/\s+/g, ' ').trim();
    if (evidenceText.length < 2 || evidenceText.length > MAX_QUOTE_LENGTH) return null;
    const at = text.indexOf(evidenceText, block && starts.get(block));
    if (at < 0) return null;
    // The shopper has no copy of a linked picture to draw a box on.
    return {
      category,
      kind: FlagKind.safeParse(summaryKey).data ?? null,
      picture: url ? null : (block?.picture ?? 0),
      severity,
      evidenceText,
      evidenceBox: url ? null : boxAround(at, at + evidenceText.length),
    };
  };
}
