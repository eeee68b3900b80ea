import { overlapY, sharesRow, widthOf } from '../geometry.ts';
import { colourDistance } from '../picture.ts';
import type { Screen } from './screen.ts';
import { type Passage, passageOf, wordCount } from './text.ts';

interface Bubble {
  passage: Passage;
  side: 'seller' | 'buyer';
  width: number;
}

/** In a chat, makes each bubble one passage. The shopper took the screenshot, so the buyer is on the right. */
export function markChat(passages: Passage[], screen: Screen): Passage[] {
  const found = passages.flatMap((passage) => bubbleOf(passage, passages, screen) ?? []);
  // Buttons and chips come in rows; messages never do.
  const bubbles = found.filter((a) => !found.some((b) => a !== b && sharesRow(a.passage, b.passage)));
  if (!isChat(bubbles, screen)) return passages;

  const messages: Passage[] = [];
  for (const { passage, side } of bubbles.sort((a, b) => a.passage.top - b.passage.top)) {
    const last = messages.at(-1);
    const isSameBubble = last?.role === side && passage.top - last.bottom < 0.9 * passage.size;
    if (isSameBubble) messages.pop();
    messages.push({ ...(isSameBubble ? passageOf([...last.lines, ...passage.lines]) : passage), role: side });
  }
  return [
    ...passages.filter((passage) => !bubbles.some((bubble) => bubble.passage === passage)),
    ...messages,
  ];
}

function bubbleOf(passage: Passage, all: Passage[], screen: Screen): Bubble | undefined {
  const widest = passage.lines.reduce((a, b) => (widthOf(b) > widthOf(a) ? b : a));
  const [left, right] = [screen.edgeBeside(widest, -1), screen.edgeBeside(widest, 1)];
  const [before, after] = [left / screen.width, 1 - right / screen.width];
  // A message's time may stand at its end.
  const isSnug = passage.left - left < 1.6 * passage.size && right - passage.right < 6 * passage.size;
  const isBoxed = isSnug && before > 0.005 && after > 0.005;
  const isCrowded = all.some(
    (other) => other !== passage && overlapY(other, passage) > 0 && wordCount(other.text) > 0,
  );
  if (!isBoxed || isCrowded || Math.min(before, after) > 0.17 || Math.abs(before - after) < 0.06) return;
  // A bubble is filled; a field or a card that is only outlined has the page's own ground.
  const outside = screen.colourAt(before < after ? right + passage.size : left - passage.size, widest.top);
  if (colourDistance(outside, passage.ground) < 8) return;
  return { passage, side: before < after ? 'seller' : 'buyer', width: right - left };
}

function isChat(bubbles: Bubble[], screen: Screen): boolean {
  const talk = bubbles.filter(({ passage }) => passage.tokens.length >= 3);
  const [seller, buyer] = ['seller', 'buyer'].map((side) => bubbles.find((bubble) => bubble.side === side));
  if (screen.width > 1.3 * screen.height || talk.length < 2) return false;
  if (seller && buyer) return colourDistance(seller.passage.ground, buyer.passage.ground) > 12;
  // One side alone: unlike cards, its bubbles are sentences of one colour and of different widths.
  const widths = talk.map((bubble) => bubble.width);
  return (
    talk.some(({ passage }) => passage.tokens.length >= 7) &&
    talk.every(({ passage }) => colourDistance(passage.ground, talk[0]!.passage.ground) < 12) &&
    Math.max(...widths) - Math.min(...widths) > 0.01 * screen.width
  );
}
