import { centreX, centreY, overlapX, sharesRow, widthOf } from '../geometry.ts';
import { colourDistance } from '../picture.ts';
import type { Screen } from './screen.ts';
import { hasPrice, type Passage, passageOf, ratio, type Run, wordCount } from './text.ts';

/** Rejoins wrapped lines. A line goes on from the one above if it looks the same and could not have fitted there. */
export function joinParagraphs(lines: Run[], screen: Screen): Passage[] {
  const paragraphs: Run[][] = [];
  for (const line of lines.toSorted((a, b) => a.top - b.top)) {
    const paragraph = paragraphs.findLast((candidate) => {
      const above = candidate.at(-1)!;
      return (
        isDirectlyUnder(line, above) &&
        looksAlike(line, above) &&
        wraps(above, line, lines, screen) &&
        !screen.hasRuleBetween(above, line)
      );
    });
    if (paragraph) paragraph.push(line);
    else paragraphs.push([line]);
  }
  return paragraphs.map(passageOf);
}

/** Opens with a small letter, and not as a handle, an address or "iPhone" does. */
const goesOn = (line: Run) => /^\p{Ll}[\p{Ll}'’-]*[.,:;!?)]*( |$)/u.test(line.text);
const startsLevel = (a: Run, b: Run) => Math.abs(a.left - b.left) < 0.6 * a.size;
const isCentred = (a: Run, b: Run) => Math.abs(centreX(a) - centreX(b)) < 0.6 * a.size;

function isDirectlyUnder(line: Run, above: Run): boolean {
  const pitch = (centreY(line) - centreY(above)) / Math.max(line.size, above.size);
  if (pitch < 0.7 || pitch > (goesOn(line) ? 2 : 1.7) || overlapX(line, above) <= 0) return false;
  // An icon or a bullet may indent either line.
  const isIndented = goesOn(line) && Math.abs(line.left - above.left) < 2.2 * above.size;
  return startsLevel(above, line) || isCentred(above, line) || isIndented;
}

/** Compares with the end of the line above too, since a paragraph may open with a bold name. */
function looksAlike(line: Run, above: Run): boolean {
  const slack = goesOn(line) ? 1.6 : 1;
  const hasSamePen = (a: Pick<Run, 'colour' | 'stroke'>) =>
    colourDistance(a.colour, line.colour) < 50 * slack && ratio(a.stroke, line.stroke) < 1 + 0.25 * slack;
  return (
    ratio(line.size, above.size) < 1 + 0.17 * slack &&
    colourDistance(line.ground, above.ground) < 40 &&
    (hasSamePen(above) || hasSamePen(above.tokens.at(-1)!))
  );
}

function wraps(above: Run, line: Run, all: Run[], screen: Screen): boolean {
  if (/^[•·✓✔★☆*+–-]/.test(line.text) || wordCount(above.text) === 0) return false;
  const isOpen = /(,|(?:^| )\p{Ll}+|[&/–-])$/u.test(above.text);
  if (hasPrice(line.text) && wordCount(line.text) === 0 && !/[.!?]$/.test(line.text)) return false;
  if (!isOpen && (/^\p{L}{0,3}\p{Sc}/u.test(line.text) || /^[\p{L} ]{2,20}:/u.test(line.text))) return false;

  const needed = widthOf(above) + 0.3 * line.size + widthOf(line.tokens[0]!);
  if (needed < widthOf(line) - line.size) return false;
  if (/\p{L}-$/u.test(above.text)) return true;
  if (goesOn(line) && !/[.!?]$/.test(above.text)) return above.tokens.length > 1;
  return above.tokens.length > 1 && needed > (isOpen ? 0.85 : 0.96) * measureOf(above, line, all, screen);
}

/** How wide a line may grow: to its container's padding, or as far as any other line of its column goes. */
function measureOf(above: Run, line: Run, all: Run[], screen: Screen): number {
  const [left, right] = [screen.edgeBeside(above, -1), screen.edgeBeside(above, 1)];
  const padding = startsLevel(above, line) ? Math.min(above.left - left, 4 * above.size) : 2 * above.size;
  const room = startsLevel(above, line) ? right - padding - above.left : right - left - 2 * padding;
  const neighbours = all.filter((other) => sharesRow(other, above) && other.left > above.right);
  const clear = Math.min(room, ...neighbours.map((other) => other.left - above.left - above.size));
  if (screen.isPhone) return clear;
  const column = all.filter(
    (other) => startsLevel(above, other) && Math.abs(other.top - above.top) < 20 * above.size,
  );
  return Math.min(clear, Math.max(12 * above.size, ...column.map(widthOf)));
}

/** Joins a label with the price or the time that stands apart from it on the same row. */
export function joinValues(passages: Passage[], screen: Screen): Passage[] {
  const joined = new Set(passages);
  for (const value of passages.filter(isValue)) {
    const label = [...joined]
      .filter((other) => other !== value && sharesRow(other, value) && centreX(other) < value.left)
      .sort((a, b) => b.right - a.right)[0];
    if (!label || label.lines.length > 1 || wordCount(label.text) === 0 || hasPrice(label.text)) continue;
    const gap = value.left - label.right;
    const isNear = screen.isPhone || gap < 22 * Math.min(label.size, value.size);
    if (!isNear || ratio(label.size, value.size) > 2.5) continue;
    // A value with a line of its own column just above it already has its label.
    const isCaptioned = passages.some(
      (other) =>
        other !== label &&
        !isValue(other) &&
        overlapX(other, value) > 0 &&
        overlapX(other, label) < 0 &&
        Math.abs(value.top - other.bottom) < value.size,
    );
    if (isCaptioned) continue;
    joined.delete(label);
    joined.delete(value);
    joined.add(passageOf([...label.lines, ...value.lines]));
  }
  return [...joined];
}

/** A bare price, or a time in two or more parts. */
function isValue({ text, lines, tokens }: Passage): boolean {
  if (lines.length > 1) return false;
  if (hasPrice(text)) return wordCount(text) === 0;
  const numbers = text.match(/\d+/g) ?? [];
  return (
    /^\d/.test(text) &&
    numbers.length >= Math.max(2, tokens.length / 2) &&
    numbers.every((n) => n.length <= 2)
  );
}
