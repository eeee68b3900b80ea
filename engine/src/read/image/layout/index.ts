import type { Block } from '../../../listing.ts';
import type { SeenText } from '../ocr/index.ts';
import type { Picture } from '../picture.ts';
import { toBlocks } from './blocks.ts';
import { findChat } from './chat.ts';
import { withoutJunk } from './junk.ts';
import { joinIntoLines, splitAtGaps } from './lines.ts';
import { inReadingOrder, inRowOrder } from './order.ts';
import { joinParagraphs, joinValues } from './paragraphs.ts';
import { markPhotoText } from './photos.ts';
import { findPhoneChrome, markPageParts } from './roles.ts';
import { Screen } from './screen.ts';
import { type Passage, passageOf } from './text.ts';
import { markTiles } from './tiles.ts';
import { joinTimers } from './timers.ts';

/** Arranges the words that were read as the shopper sees them, by geometry and colour alone. */
export function layOut({ pieces, skew }: SeenText, picture: Picture): Block[] {
  const screen = new Screen(picture, skew);
  const runs = withoutJunk(pieces).flatMap((words) => splitAtGaps(words.map((word) => screen.place(word))));
  const chrome = findPhoneChrome(runs, screen);
  const shown = runs.filter((run) => !chrome.includes(run));
  const chat = findChat(shown, chrome, screen);
  const { timers, rest } = joinTimers(chat?.rest ?? shown, screen);
  // A letter that stands alone is nearly always an icon: Q for search, f for a social network.
  const lines = joinIntoLines(rest, screen).filter((line) => !/^\p{L}$/u.test(line.text));
  const paragraphs = joinParagraphs(lines, screen);
  const content = joinValues([...paragraphs, ...timers.map((timer) => passageOf([timer]))], screen);

  const controls = inReadingOrder(joinIntoLines(chrome, screen)).map((line): Passage => ({
    ...passageOf([line]),
    role: 'chrome',
  }));
  const isStatusBar = ({ top }: Passage) => top < 0.2 * screen.width;
  const passages = [
    ...controls.filter(isStatusBar),
    // Bubbles leave a band down the middle, but are no columns.
    ...(chat ? inRowOrder([...chat.passages, ...content]) : inReadingOrder(content)),
    ...controls.filter((passage) => !isStatusBar(passage)),
  ];
  if (!chat) markPageParts(passages, screen);
  if (!chat && screen.isPhone) markPhotoText(passages, screen);
  markTiles(passages);
  return toBlocks(passages, screen);
}
