import { centreX, centreY, overlapX, sharesRow } from '../geometry.ts';
import { colourDistance } from '../picture.ts';
import type { Screen } from './screen.ts';
import { fuse, ratio, type Run, runOf, type Token } from './text.ts';

/** Digits, perhaps with a short unit each: "01", "04m 31s", "00 : 12". */
const isCounter = (run: Run) =>
  /\d/.test(run.text) && run.tokens.every(({ text }) => /^[\d:]+\p{L}?$/u.test(text));
const isUnits = (run: Run) => run.tokens.every(({ text }) => /^(\p{L}[\p{L}.()]{0,10}|:)$/u.test(text));

/** Rejoins a countdown whose digits stand in boxes of their own, each with the unit above or below it. */
export function joinTimers(pieces: Run[], screen: Screen): { timers: Run[]; rest: Run[] } {
  const rest = new Set(pieces);
  const timers: Run[] = [];
  for (const row of counterRows(pieces)) {
    const digits = runOf(row.flatMap((piece) => piece.tokens));
    const others = [...rest].filter((piece) => !row.includes(piece) && isUnits(piece));
    const inline = others.filter((piece) => isUnitBeside(piece, digits));
    const stacked = [1, -1].map((side) => others.filter((piece) => isUnitStacked(piece, digits, side)));
    const units = stacked.find((candidates) => withUnits(digits, candidates)) ?? [];
    const beside = units.length > 0 ? [] : inline;
    const clock = units.length + beside.length === 0 ? asClock(digits.tokens, screen) : undefined;
    if (!clock && units.length === 0 && row.length < 2) continue;

    const tokens = clock ? [clock] : [...digits.tokens, ...beside.flatMap((piece) => piece.tokens)];
    timers.push(runOf(withUnits(digits, units) ?? tokens.sort((a, b) => a.left - b.left)));
    for (const piece of [...row, ...units, ...beside]) rest.delete(piece);
  }
  return { timers, rest: [...rest] };
}

/** "02" "14" "37" as "02:14:37", if colons stand between them. Those outside the boxes are seldom read. */
function asClock(tokens: Token[], screen: Screen): Token | undefined {
  const digits = tokens.flatMap(characters);
  if (tokens.length < 2 || ![4, 6, 8].includes(digits.length) || /\p{L}/u.test(runOf(tokens).text)) return;
  const pairs = digits.flatMap((digit, index) =>
    index % 2 ? [] : fuse([digit, digits[index + 1]!], digit.text + digits[index + 1]!.text),
  );
  const hasColon =
    tokens.some(({ text }) => text.includes(':')) ||
    pairs.slice(1).some((pair, index) => showsColon(pairs[index]!, pair, screen));
  return hasColon ? fuse(tokens, pairs.map((pair) => pair.text).join(':')) : undefined;
}

/** Whether a column about midway between two numbers crosses two dots. */
function showsColon(before: Token, after: Token, screen: Screen): boolean {
  const [middle, reach] = [(before.right + after.left) / 2, (after.left - before.right) / 4];
  for (let x = middle - reach; x <= middle + reach; x++) {
    const ground = screen.colourAt(x, before.top);
    let marks = '';
    for (let y = before.top; y < before.bottom + 0.3 * before.size; y++)
      marks += colourDistance(screen.colourAt(x, y), ground) > 60 ? 'x' : ' ';
    if (/^ +x{2,} +x{2,} +$/.test(marks)) return true;
  }
  return false;
}

function counterRows(pieces: Run[]): Run[][] {
  const rows: Run[][] = [];
  for (const piece of pieces.filter(isCounter).sort((a, b) => a.left - b.left)) {
    const row = rows.find((candidate) => {
      const last = candidate.at(-1)!;
      const size = Math.min(last.size, piece.size);
      const isLevel = Math.abs(centreY(last) - centreY(piece)) < 0.3 * size;
      // The box around a pair of digits may be measured with them.
      const isSameSize = ratio(last.size, piece.size) < (/^\d{4}$/.test(last.text + piece.text) ? 2.2 : 1.35);
      return isLevel && isSameSize && piece.left - last.right < 4.5 * size;
    });
    if (row) row.push(piece);
    else rows.push([piece]);
  }
  return rows;
}

const isUnitBeside = (piece: Run, digits: Run) =>
  piece.tokens.length === 1 &&
  sharesRow(piece, digits) &&
  piece.left > digits.left &&
  piece.left - digits.right < digits.size;

function isUnitStacked(piece: Run, digits: Run, side: number): boolean {
  const gap = side > 0 ? piece.top - digits.bottom : digits.top - piece.bottom;
  return (
    gap > -0.2 * digits.size &&
    gap < 1.4 * digits.size &&
    piece.size < 1.15 * digits.size &&
    overlapX(piece, digits) > 0 &&
    piece.left > digits.left - 2.5 * digits.size &&
    piece.right < digits.right + 2.5 * digits.size
  );
}

/** Each number followed by its unit, if there are two to four units and each has one number of its own. */
function withUnits(digits: Run, pieces: Run[]): Token[] | undefined {
  const units = pieces
    .flatMap((piece) => piece.tokens)
    .filter((token) => token.text !== ':')
    .sort((a, b) => a.left - b.left);
  if (units.length < 2 || units.length > 4 || !units.every((unit) => sharesRow(unit, units[0]!))) return;

  const shares = units.map((): Token[] => []);
  for (const digit of digits.tokens.flatMap(characters)) {
    const distances = units.map((unit) => Math.abs(centreX(unit) - centreX(digit)));
    shares[distances.indexOf(Math.min(...distances))]!.push(digit);
  }
  if (shares.some((share) => share.length === 0 || share.length > 3)) return;
  const numbers = shares.map((share) => fuse(share, share.map((digit) => digit.text).join('')));
  if (numbers.some((number, index) => overlapX(number, units[index]!) <= 0)) return;
  return numbers.flatMap((number, index) => [number, units[index]!]);
}

/** A word's digits, spread evenly over its width, since one word may span several units. */
function characters(token: Token): Token[] {
  const slice = <Box extends { left: number; right: number }>(box: Box, index: number): Box => {
    const step = (box.right - box.left) / token.text.length;
    return { ...box, left: box.left + index * step, right: box.left + (index + 1) * step };
  };
  return [...token.text].flatMap((text, index) =>
    /\d/.test(text) ? [{ ...slice(token, index), text, bounds: slice(token.bounds, index) }] : [],
  );
}
