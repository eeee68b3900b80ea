import { around, centreX, overlapX, sharesRow, widthOf } from '../geometry.ts';
import { colourDistance, median } from '../picture.ts';
import { type Bubble, findBubbles, messagesOf } from './bubbles.ts';
import { joinIntoLines } from './lines.ts';
import type { Screen } from './screen.ts';
import { hasPrice, type Passage, passageOf, type Run, runOf, wordCount } from './text.ts';

/** In fractions of the screen's width: how deep the bars above and below the messages reach. */
const TOP_BAR = 0.3;
const BOTTOM_BAR = 0.27;
/** In text sizes. Anything wider is a desktop, on which a screen's sides are not a chat's. */
const MAX_WIDTH = 48;
const CLOCK = /(?<![\d:.])\d{1,2}[:.]\d\d(?![:.]?\d)/;

/** If the screen is a chat: its messages, the contact's name and the app's own text, and the runs left over. */
export function findChat(
  runs: Run[],
  chrome: Run[],
  screen: Screen,
): { passages: Passage[]; rest: Run[] } | undefined {
  if (screen.width > MAX_WIDTH * median(runs.map((run) => run.size))) return;
  const isUpper = (run: Run) => run.top < 0.2 * screen.width;
  const top = Math.max(0, ...chrome.filter(isUpper).map((run) => run.bottom));
  const bottom = Math.min(screen.height, ...chrome.filter((run) => !isUpper(run)).map((run) => run.top));
  const isInBottomBar = (run: Run) => run.top > bottom - BOTTOM_BAR * screen.width;

  const bubbles = findBubbles(runs, screen).filter(
    (bubble) => !(bubble.runs.every(isInBottomBar) && isField(bubble, screen)),
  );
  const said = bubbles.flatMap((bubble) => bubble.lines);
  if (said.length === 0) return;

  const thread = around(bubbles);
  const { size } = runOf(said.flatMap((line) => line.tokens));
  const others = joinIntoLines(
    runs.filter((run) => !bubbles.some((bubble) => bubble.runs.includes(run))),
    screen,
  );
  const above = others.filter((line) => line.top < thread.top).sort((a, b) => a.top - b.top);
  const bar = above.filter((line) => line.bottom < top + TOP_BAR * screen.width);
  const field = others.filter((line) => line.top > thread.bottom && isInBottomBar(line) && isLabel(line));
  const isNote = (line: Run) =>
    isLabel(line) &&
    (line.top > thread.top
      ? line.size < 0.92 * size || (isCentred(line, screen) && line.tokens.length <= 3)
      : isCentred(line, screen) &&
        (CLOCK.test(line.text) || (line === above.at(-1) && line !== bar[0] && line.size < size)));
  const notes = others.filter(isNote);
  const name = findName(
    bar.filter((line) => !notes.includes(line)),
    screen,
  );
  const own = new Set([...field, ...notes, ...bar.filter((line) => name && isAboutContact(line, name))]);
  const rest = others.filter((line) => line !== name && !own.has(line));

  const hasTimes = bubbles.some((bubble) => bubble.isStamped) || notes.some(({ text }) => CLOCK.test(text));
  const strangers = rest.filter((line) => !bar.includes(line));
  if (!isChat(bubbles, strangers, { hasTimes, hasField: field.some((line) => isHint(line, screen)) })) return;

  const [contact, subject] = name ? splitName(name) : [];
  return {
    passages: [
      ...bubbles.flatMap(messagesOf),
      ...[...own].map((line): Passage => ({ ...passageOf([line]), role: 'chrome' })),
      ...(contact ? [{ ...passageOf([contact]), role: 'siteName' as const }] : []),
    ],
    rest: subject ? [subject, ...rest] : rest,
  };
}

function isChat(
  bubbles: Bubble[],
  strangers: Run[],
  signs: { hasTimes: boolean; hasField: boolean },
): boolean {
  const lengthOf = (lines: Run[]) => lines.reduce((sum, line) => sum + line.tokens.length, 0);
  const said = lengthOf(bubbles.flatMap((bubble) => bubble.lines));
  const turns = bubbles.filter((bubble, index) => index > 0 && bubble.side !== bubbles[index - 1]!.side);
  const talk = bubbles.filter((bubble) => lengthOf(bubble.lines) >= 4);
  // A marketplace's safety notice may be longer than the talk itself.
  if (turns.length >= 2 && talk.length >= 2) return true;
  if (turns.length >= 1 && signs.hasTimes && signs.hasField) return true;
  if (said <= lengthOf(strangers)) return bubbles.every((bubble) => bubble.isStamped) && signs.hasField;
  if (signs.hasTimes || signs.hasField) return true;
  if (turns.length >= 1) return talk.length >= 1 || turns.length >= 2;
  // One side alone: unlike cards, its bubbles are sentences of one colour and of different widths.
  return (
    talk.length >= 1 &&
    new Set(bubbles.map((bubble) => Math.round(widthOf(bubble) / 8))).size > 1 &&
    bubbles.every(({ colour, side }) => side === 'seller' && colourDistance(colour, bubbles[0]!.colour) < 12)
  );
}

const isCentred = (line: Run, screen: Screen) => Math.abs(centreX(line) / screen.width - 0.5) < 0.05;
const isLabel = (line: Run) => line.tokens.length <= 7 && !/\p{Sc}/u.test(line.text);

/** The field to type in is far wider than its hint. */
const isField = ({ lines, right, isStamped, runs }: Bubble, screen: Screen) =>
  !isStamped && lines.length === 1 && right - around(runs).right > 0.12 * screen.width;

/** "Message", in grey at the left of the field. */
const isHint = (line: Run, screen: Screen) =>
  line.left < 0.55 * screen.width &&
  colourDistance(line.colour, line.ground) < 185 &&
  !isCentred(line, screen);

/** On the first row that has one, a centred name before one beside the back arrow. Initials are an avatar. */
function findName(bar: Run[], screen: Screen): Run | undefined {
  const names = bar.filter(
    ({ text, left }) =>
      left < 0.55 * screen.width &&
      !/\p{Sc}/u.test(text) &&
      (wordCount(text) > 0 || /^\+?[\d ()-]{7,}$|\p{Ll}{2}|\p{Lu}\p{Ll}/u.test(text)),
  );
  const row = names.filter((line) => sharesRow(line, names[0]!));
  return row.find((line) => isCentred(line, screen)) ?? row.toSorted((a, b) => b.size - a.size)[0];
}

/** The buttons beside the name, and "online" or "typing" under it, but not the item that the chat is about. */
function isAboutContact(line: Run, name: Run): boolean {
  if (line === name || !isLabel(line)) return false;
  if (line.top < name.bottom) return true;
  const isUnder = line.top - name.bottom < name.size && overlapX(line, name) > 0 && line.size < name.size;
  const capitals = line.text.match(/(?<!\p{L})\p{Lu}\p{Ll}|\p{Ll}\p{Lu}/gu)?.length ?? 0;
  return isUnder && (CLOCK.test(line.text) || (capitals < 2 && !hasPrice(line.text)));
}

/** Marketplaces head a chat "Name · Item". */
function splitName(name: Run): Run[] {
  const dot = name.tokens.findIndex(({ text }) => text === '·' || text === '•');
  if (dot < 1 || dot === name.tokens.length - 1) return [name];
  return [runOf(name.tokens.slice(0, dot)), runOf(name.tokens.slice(dot + 1))];
}
