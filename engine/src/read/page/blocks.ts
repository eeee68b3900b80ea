import type { Block, Span } from '../../listing.ts';
import { withoutCopies } from './copies.ts';
import { ancestorsOf } from './headline.ts';
import { isNamed, jointBefore, type Run } from './joints.ts';
import type { Layout, Part } from './layout.ts';
import { withoutExpressions } from './placeholders.ts';
import { withOneSiteName } from './site-name.ts';
import { tidy } from './tree.ts';

/** A longer paragraph goes on in the next block. */
const MAX_BLOCK_LENGTH = 2000;
const PIECE = /[^]{1,500}(?= |$)|[^]{1,500}/gu;
const MAX_ROW_LENGTH = 300;
const MAX_HEADLINE_LENGTH = 200;
const MAX_PHRASE_LENGTH = 30;
const MAX_FIGURE_LENGTH = 80;
const MAX_OLD_PRICE_LENGTH = 30;
const HAS_INK = /[^\s\p{Cf}\p{Co}]/u;

/** Sets the visible text into blocks, in reading order. `rows` are those that stand in a table or a list. */
export function blocksOf({ root, flow }: Layout): { blocks: Block[]; rows: Set<Block> } {
  const blocks: Block[] = [];
  const rows = new Set<Block>();
  let runs: Run[] = [];
  let lineLength = 0;
  /** Alt text and the like wait for the line's end, so that they do not split a sentence. */
  let asides: Block[] = [];
  let open = root;
  /** The outermost open part whose content is one line, whatever its markup. */
  let oneLine: Part | null = null;
  let afterTerm = false;
  let gap: Run['gap'] = 'tag';
  let justClosed = false;

  const endLine = () => {
    const block = blockOf(runs);
    if (block) blocks.push(block);
    if (block && runs[0] && isInRow(runs[0].part)) rows.add(block);
    for (const aside of asides) blocks.push(aside);
    [runs, asides, lineLength] = [[], [], 0];
  };
  const crossEdge = (part: Part) => {
    if (!part.isBlock) return;
    if (!oneLine && !afterTerm) endLine();
    else if (afterTerm || oneLine?.level || /^(?:t[dh]|li|br)$/.test(part.tag)) gap = 'cell';
    else if (gap === 'tag') gap = 'siblings';
  };
  const addText = (text: string) => {
    if (text.startsWith(' ') && gap !== 'cell') gap = 'space';
    if (text.trim() === '') return;
    const last = runs.at(-1)?.part;
    const moved = last && (last.role !== open.role || last.group !== open.group);
    if (moved || lineLength + text.length > MAX_BLOCK_LENGTH) endLine();
    runs.push({ text: text.trim(), part: open, struck: open.struck ?? namedOldPrice(open), gap });
    lineLength += text.length + 1;
    gap = text.endsWith(' ') ? 'space' : 'tag';
    justClosed = afterTerm = false;
  };

  for (const item of flow) {
    if (item === null) {
      if (oneLine === open) oneLine = null;
      if (open.tag === 'dt') afterTerm = true;
      else if (open.tag === 'dd' || open.tag === 'dl') afterTerm = false;
      crossEdge(open);
      justClosed = true;
      open = open.parent ?? root;
    } else if (typeof item !== 'string') {
      open = item;
      if (open.tag === 'dt') afterTerm = false;
      if (justClosed && gap === 'tag') gap = 'siblings';
      crossEdge(open);
      if (!oneLine && isOneLine(open)) oneLine = open;
      const aside = asideOf(open);
      const target = runs.length > 0 ? asides : blocks;
      // A gallery gives each of its pictures the same text.
      if (aside && !(target.at(-1)?.isAlt && target.at(-1)?.text === aside.text)) target.push(aside);
    } else if (!isUnchosenOption(open)) {
      const text = withoutExpressions(item);
      if (text.length <= MAX_BLOCK_LENGTH) addText(text);
      else text.match(PIECE)?.forEach(addText);
    }
  }
  endLine();
  return { blocks: withOneSiteName(withoutCopies(blocks)), rows };
}

const isInRow = (part: Part): boolean =>
  [part, ...ancestorsOf(part, 2)].some(({ tag }) => /^(?:tr|li|dl)$/.test(tag));

const isPlainCell = ({ runs, children }: Part): boolean =>
  runs <= 6 && (runs === 1 || !children.some(({ tag, length }) => tag === 'p' && length > MAX_PHRASE_LENGTH));

/** The headline, a row of data, or a price or timer that is set in several boxes. */
function isOneLine({
  tag,
  hints,
  length,
  runs,
  longRuns,
  numbers,
  prices,
  controls,
  children,
  level,
}: Part): boolean {
  if (level === 1) return length <= MAX_HEADLINE_LENGTH && runs <= 3 && prices === 0;
  if (tag === 'tr') return length <= MAX_ROW_LENGTH && children.every(isPlainCell);
  if (
    numbers === 0 ||
    controls > 0 ||
    length > MAX_FIGURE_LENGTH ||
    /^(?:table|tbody|dl|select)$/.test(tag)
  ) {
    return false;
  }
  if (hints.has('timer')) return true;
  const labels = runs - numbers;
  // A timer's caption is the one long run that may stand beside its digits.
  if (longRuns > (numbers > 2 ? 1 : 0)) return false;
  if (prices > longRuns || hints.has('price'))
    return runs <= 4 && longRuns === 0 && tag !== 'ul' && tag !== 'ol';
  return numbers >= 2 && labels >= numbers / 2 && labels <= 2 * numbers;
}

/** A closed drop-down shows one option. */
const isUnchosenOption = (part: Part): boolean =>
  part.tag === 'option' && !('selected' in part.attribs) && part.parent?.children[0] !== part;

/** A class can only be trusted to strike through what is no more than one price. */
function namedOldPrice(part: Part): Part | null {
  const isOld = ({ hints, length, prices, numbers }: Part) =>
    hints.has('oldPrice') &&
    length <= MAX_OLD_PRICE_LENGTH &&
    prices + numbers > 0 &&
    (prices < 2 || numbers === 1);
  if (!isNamed(part, 'oldPrice', 3)) return null;
  return [part, ...ancestorsOf(part, 3)].findLast(isOld) ?? null;
}

function asideOf(part: Part): Block | null {
  const { tag, attribs } = part;
  const type = tag === 'input' ? attribs.type?.toLowerCase() : undefined;
  const isButton = type === 'submit' || type === 'button';
  const written = isButton ? attribs.value : tag === 'img' || type === 'image' ? attribs.alt : undefined;
  const text = written && withoutExpressions(tidy(written.slice(0, MAX_BLOCK_LENGTH))).trim();
  if (!text) return null;
  const block = placed(text, part);
  if (!isButton) block.isAlt = true;
  if (type || part.control) block.controls = [{ start: 0, end: text.length }];
  return block;
}

const placed = (text: string, { role, group }: Part): Block =>
  group === undefined ? { text, role } : { text, role, group };

function blockOf(runs: Run[]): Block | null {
  const [first] = runs;
  if (!first) return null;
  let text = '';
  const controls = new Map<Part, Span>();
  const struck = new Map<Part, Span>();
  runs.forEach((run, index) => {
    text += jointBefore(runs, index);
    const span = { start: text.length, end: text.length + run.text.length };
    text += run.text;
    widen(controls, run.part.control, span);
    widen(struck, run.struck, span);
  });
  if (!HAS_INK.test(text)) return null;
  const block = placed(text, first.part);
  if (first.part.heading) block.heading = first.part.heading.level;
  if (controls.size > 0) block.controls = [...controls.values()];
  if (struck.size > 0) block.struck = [...struck.values()];
  return block;
}

function widen(spans: Map<Part, Span>, owner: Part | null, { start, end }: Span): void {
  if (owner) spans.set(owner, { start: spans.get(owner)?.start ?? start, end });
}
