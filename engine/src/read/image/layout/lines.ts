import { centreX, heightOf, overlapX, sharesRow } from '../geometry.ts';
import type { Screen } from './screen.ts';
import { fuse, hasPrice, ratio, type Run, runOf, type Token, wordCount } from './text.ts';

/** Cuts a piece where the detector ran across a gap that no space is as wide as. */
export function splitAtGaps(tokens: Token[]): Run[] {
  const { size } = runOf(tokens);
  const parts: Token[][] = [];
  tokens.forEach((token, index) => {
    if (index === 0 || token.left - tokens[index - 1]!.right > 2.2 * size) parts.push([token]);
    else parts.at(-1)!.push(token);
  });
  return parts.map(runOf);
}

/** Joins pieces that stand close on one row, such as an old and a new price. */
export function joinIntoLines(pieces: Run[], screen: Screen): Run[] {
  const lines: Run[][] = [];
  for (const piece of pieces.toSorted((a, b) => a.left - b.left)) {
    const line = lines.findLast((candidate) => continues(candidate.at(-1)!, piece, screen));
    if (line) line.push(piece);
    else lines.push([piece]);
  }
  return lines.map((line) => runOf(joinCents(withoutRepeats(line))));
}

const isFigure = (run: Run) => /\d/.test(run.text) && wordCount(run.text) === 0;

function continues(left: Run, right: Run, screen: Screen): boolean {
  if (!sharesRow(left, right) || centreX(right) < left.right) return false;
  const gap = -overlapX(left, right);
  const [small, large] = [Math.min(left.size, right.size), Math.max(left.size, right.size)];
  const isAboutPrice = hasPrice(left.text) || hasPrice(right.text) || (isFigure(left) && isFigure(right));
  if (gap > (isAboutPrice ? 1.3 * large : 0.9 * small)) return false;
  if (!isAboutPrice && !isFigure(left) && ratio(left.size, right.size) > 1.7) return false;
  // Two buttons or tiles, side by side.
  const isWalled =
    screen.edgeBeside(left, 1) < right.left - 3 && screen.edgeBeside(right, -1) > left.right + 3;
  return !isWalled || isFigure(left) || isFigure(right) || gap < 0.5 * small;
}

/** The margins of two pieces may overlap, and a character there is then read in both. */
function withoutRepeats(pieces: Run[]): Token[] {
  const tokens: Token[] = [];
  for (const { tokens: next } of pieces) {
    const [last, first] = [tokens.at(-1), next[0]!];
    const shared = last ? overlapX(last, first) : 0;
    const isCovered = (token: Token) => token.text.length === 1 && shared > 0.5 * (token.right - token.left);
    if (last && isCovered(last)) tokens.pop();
    tokens.push(...(last && !isCovered(last) && isCovered(first) ? next.slice(1) : next));
  }
  return tokens;
}

/** Puts a raised sign and raised cents back into their price: "$" "42" "99" becomes "$42.99". */
function joinCents(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  for (const token of tokens) {
    const last = joined.at(-1);
    const cents = /^(\p{Sc}?)([.,]?)(\d\d\p{Sc}?)$/u.exec(token.text);
    if (
      last &&
      cents &&
      /\d[.,]?$/.test(last.text) &&
      !/[.,]\d\d$/.test(last.text) &&
      (isRaised(token, last) ||
        (/\p{Sc}\d+[.,]$/u.test(last.text) && token.left - last.right < 0.3 * last.size))
    ) {
      const point = /[.,]$/.exec(last.text)?.[0] ?? (cents[2] || (last.text.includes('.') ? ',' : '.'));
      const units = last.text.replace(/[.,]$/, '');
      joined[joined.length - 1] = fuse([last, token], `${units}${point}${cents[3]}${cents[1]}`);
    } else if (last && /^\p{Sc}$/u.test(last.text) && /^\d/.test(token.text) && isRaised(last, token)) {
      joined[joined.length - 1] = fuse([token, last], last.text + token.text);
    } else joined.push(token);
  }
  return joined;
}

const isRaised = (small: Token, large: Token) =>
  large.bottom - small.bottom > 0.2 * heightOf(large) &&
  heightOf(small) < 0.85 * heightOf(large) &&
  -overlapX(small, large) < 0.5 * heightOf(large) &&
  small.struck === large.struck;
