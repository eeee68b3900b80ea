import type { EvidenceBox } from '#contract';
import type { Block, Span, Word } from '../../listing.ts';
import type { Sheet } from './capture.ts';
import { clamp } from './picture.ts';

/**
 * Gives each block of a sheet to the part that shows it whole, with its boxes in fractions of that part.
 * A block that no part shows whole is divided, at the end of a sentence if the overlap holds one.
 */
export function placeOnParts(blocks: Block[], { picture, parts }: Sheet, firstPicture: number): Block[] {
  const rowsOf = ({ y, h }: EvidenceBox) => [y * picture.height, (y + h) * picture.height] as const;
  const shows = (index: number, box: EvidenceBox) => {
    const [[top, bottom], part] = [rowsOf(box), parts[index]!];
    return top > part.top - 1 && bottom < part.top + part.height + 1;
  };

  function moveTo(index: number, block: Block): Block {
    const { top, height } = parts[index]!;
    const move = (box: EvidenceBox) => {
      const [from, to] = rowsOf(box).map((row) => clamp((row - top) / height, 0, 1)) as [number, number];
      return { ...box, y: from, h: to - from };
    };
    const words = block.words!.map((word) => ({ ...word, box: move(word.box) }));
    return { ...block, box: move(block.box!), words, picture: firstPicture + index };
  }

  function place(block: Block): Block[] {
    const words = block.words!;
    const whole = parts.findIndex((_, index) => words.every(({ box }) => shows(index, box)));
    if (whole >= 0) return [moveTo(whole, block)];

    const index = Math.max(
      0,
      parts.findLastIndex(({ top }) => top <= rowsOf(words[0]!.box)[0]),
    );
    const firstCut = words.findIndex(({ box }) => !shows(index, box));
    if (firstCut < 1 || index === parts.length - 1) return [moveTo(index, block)];
    const sentence = words.findLastIndex(
      ({ start, box }, at) =>
        at > 0 && at <= firstCut && shows(index + 1, box) && /[.!?]/.test(block.text[start - 2]!),
    );
    const cut = sentence > 0 ? sentence : firstCut;
    return [moveTo(index, slice(block, words.slice(0, cut))), ...place(slice(block, words.slice(cut)))];
  }

  return blocks.flatMap(place);
}

function slice({ struck = [], ...block }: Block, words: Word[]): Block {
  const [from, to] = [words[0]!.start, words.at(-1)!.end];
  const shift = <Part extends Span>(part: Part) => ({
    ...part,
    start: Math.max(from, part.start) - from,
    end: Math.min(to, part.end) - from,
  });
  const y = Math.min(...words.map(({ box }) => box.y));
  const kept = struck.filter(({ start, end }) => start < to && end > from).map(shift);
  return {
    ...block,
    text: block.text.slice(from, to),
    box: { ...block.box!, y, h: Math.max(...words.map(({ box }) => box.y + box.h)) - y },
    words: words.map(shift),
    ...(kept.length > 0 && { struck: kept }),
  };
}
