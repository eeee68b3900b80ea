import { heightOf, type Rect, widthOf } from '../geometry.ts';
import { colourAt, median, type Picture } from '../picture.ts';
import type { Ink } from './ink.ts';

const MIN_CONTRAST = 18;
/** In a strip's pixels: a little over two characters. */
const MIN_LENGTH = 40;
/** Rows above and below a line at which the ground must show again between letters. */
const CLEARANCE = 6;

/** Finds the thin, unbroken lines that run through the middle of letters, left to right. */
export function findStrikes(ink: Ink): Rect[] {
  const { width, height } = ink.strip;
  const found: { line: Rect; strength: number }[] = [];
  for (let y = Math.round(0.3 * height); y < 0.75 * height; y++) {
    for (let left = 0; left < width; left++) {
      let right = left;
      while (levelAt(ink, right, y) > MIN_CONTRAST) right++;
      if (right - left >= MIN_LENGTH) found.push(...linesIn(ink, y, left, right));
      left = right;
    }
  }
  const strikes: Rect[] = [];
  for (const { line } of found.sort((a, b) => b.strength - a.strength)) {
    if (strikes.every((other) => other.right <= line.left || other.left >= line.right)) strikes.push(line);
  }
  return strikes.sort((a, b) => a.left - b.left);
}

/** Allows for a line that is not quite level. */
const levelAt = (ink: Ink, x: number, y: number) =>
  Math.max(ink.at(x, y - 1), ink.at(x, y), ink.at(x, y + 1));

/** Blur alone can join letters, but unevenly: a drawn line is nowhere much fainter than between letters. */
function linesIn(ink: Ink, y: number, from: number, to: number): { line: Rect; strength: number }[] {
  const bare = Array.from({ length: to - from }, (_, index) => from + index).filter(
    (x) => Math.max(ink.at(x, y - CLEARANCE), ink.at(x, y + CLEARANCE)) < 0.4 * ink.at(x, y),
  );
  const level = median(bare.map((x) => ink.at(x, y)));
  const lines = [];
  for (let left = from; left < to; left++) {
    let right = left;
    while (right < to && levelAt(ink, right, y) > 0.7 * level) right++;
    const columns = bare.filter((x) => x >= left && x < right);
    if (right - left >= MIN_LENGTH && columns.length >= 0.12 * (right - left)) {
      const line = { left, right, ...thickness(ink, columns, y) };
      if (level >= 0.25 * ink.peak(left, right) && crossesLetters(ink, line)) {
        // Compression wears a thin line down in places.
        while (line.left > from && levelAt(ink, line.left - 1, y) > 0.4 * level) line.left--;
        while (line.right < to && levelAt(ink, line.right, y) > 0.4 * level) line.right++;
        lines.push({ line, strength: columns.reduce((sum, x) => sum + ink.at(x, y), 0) });
      }
    }
    left = right;
  }
  return lines;
}

function thickness(ink: Ink, columns: number[], y: number): { top: number; bottom: number } {
  const rowLevel = (row: number) => median(columns.map((x) => ink.at(x, row)));
  const faint = 0.25 * rowLevel(y);
  let [top, bottom] = [y, y + 1];
  while (top > y - CLEARANCE && rowLevel(top - 1) > faint) top--;
  while (bottom <= y + CLEARANCE && rowLevel(bottom) > faint) bottom++;
  return { top, bottom };
}

/** Unlike a dash, an underline or the edge of a box. */
function crossesLetters(ink: Ink, line: Rect): boolean {
  // The line may be of a stronger colour than the letters.
  const level = ink.level(line.left, line.right, 0, line.top - 1);
  const letters = ink.bounds(line.left, line.right, level);
  const depth = ((line.top + line.bottom) / 2 - letters.top) / heightOf(letters);
  const inkedShare = (y: number) =>
    Array.from({ length: widthOf(line) }, (_, x) => ink.at(line.left + x, y)).filter((at) => at > level)
      .length / widthOf(line);
  return (
    depth > 0.3 &&
    depth < 0.72 &&
    widthOf(line) > 1.6 * heightOf(letters) &&
    heightOf(letters) > 2.2 * heightOf(line) &&
    Math.min(inkedShare(line.top - 2), inkedShare(line.bottom + 1)) > 0.12
  );
}

/** The struck letters alone on their ground, with or without the line. Strokes that cross it stay whole. */
export function isolate(ink: Ink, line: Rect, margin: number, erase: boolean): Picture {
  const { height } = ink.strip;
  const width = widthOf(line) + 2 * margin;
  const data = new Uint8Array(3 * width * height);
  for (let column = 0; column < width; column++) {
    const x = line.left - margin + column;
    const fainter = ink.at(x, line.top - 1) < ink.at(x, line.bottom) ? line.top - 1 : line.bottom;
    for (let y = 0; y < height; y++) {
      const outside = x < line.left - 2 || x >= line.right + 2;
      const row = erase && y >= line.top && y < line.bottom ? fainter : y;
      data.set(outside ? ink.groundAt(line.left) : colourAt(ink.strip, x, row), 3 * (y * width + column));
    }
  }
  return { data, width, height };
}
