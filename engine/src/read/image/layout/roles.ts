import { parse } from 'tldts';
import { centreX, centreY, overlapY, sharesRow } from '../geometry.ts';
import { colourDistance, median } from '../picture.ts';
import type { Screen } from './screen.ts';
import { hasPrice, type Passage, type Run, wordCount } from './text.ts';

/** The lines of a phone's status bar and keyboard, which are set aside before anything is joined to them. */
export function findPhoneChrome(lines: Run[], screen: Screen): Run[] {
  const top = Math.min(...lines.map(centreY));
  const isAtTop = screen.isPhone && top < 0.2 * screen.width;
  const bar = lines.filter((line) => isAtTop && centreY(line) < top + 0.045 * screen.width);
  // A carrier's name is the most that a status bar says; more words make the time a countdown.
  const isStatusBar =
    bar.some(({ text }) => /^\D{0,12}\d{1,2}[:.]\d\d(?![:.]?\d)/.test(text)) &&
    bar.every(
      ({ text, tokens }) =>
        !hasPrice(text.replace('.', ':')) &&
        tokens.filter((token) => /\p{Ll}{2}/u.test(token.text)).length < 2,
    );
  const keyboardTop = findKeyboardTop(lines, screen);
  return lines.filter((line) => (isStatusBar && bar.includes(line)) || line.bottom > keyboardTop);
}

/** A keyboard shows as rows of single letters across the lower half. */
function findKeyboardTop(lines: Run[], screen: Screen): number {
  const keys = lines
    .flatMap((line) => line.tokens)
    .filter((token) => token.top > screen.height - screen.width && /^\p{L}$/u.test(token.text));
  const inRows = keys.filter((key) => keys.filter((other) => sharesRow(key, other)).length >= 5);
  return inRows.length >= 12 ? Math.min(...inRows.map((key) => key.top)) : Infinity;
}

/** Gives roles to the address, the browser's controls, the site's name and the footer. */
export function markPageParts(passages: Passage[], screen: Screen): void {
  const unplaced = () => passages.filter((passage) => passage.role === 'main');
  const barDepth = screen.isPhone ? 0.3 * screen.width : 0.13 * screen.height;
  for (const address of unplaced().filter((passage) => isAddress(passage.text))) {
    const isTopBar = address.bottom < barDepth;
    // On a desktop, a bare domain is a logo: of the shop, or of any of its partners.
    if (!screen.isPhone && !address.text.includes('/') && !(isTopBar && hasTabsAbove(address, passages)))
      continue;
    address.role = 'address';
    const controls = unplaced().filter((other) => isTopBar && centreY(other) < address.bottom);
    for (const other of controls) if (!screen.isPhone || wordCount(other.text) === 0) other.role = 'chrome';
  }
  const name = findSiteName(unplaced(), passages, screen);
  if (name) name.role = 'siteName';
  for (const passage of findFooter(unplaced(), screen)) passage.role = 'footer';
}

/** Tabs are one row of small titles, and the address under them is no larger. */
function hasTabsAbove(address: Passage, passages: Passage[]): boolean {
  const above = passages.filter((passage) => passage.bottom < address.top);
  return (
    above.length > 0 &&
    above.every((tab) => sharesRow(tab, above[0]!) && address.size < 1.3 * tab.size) &&
    address.top - above[0]!.bottom < 3 * address.size
  );
}

function isAddress(text: string): boolean {
  // The padlock, the text size button and the reload arrow are read as a character or two.
  const words = text.split(' ').filter((word) => word.length > 2);
  if (words.length !== 1 || words[0]!.includes('@') || /\d/.test(text.replace(words[0]!, ''))) return false;
  const { domain, isIcann, publicSuffix } = parse(words[0]!);
  return domain !== null && (isIcann === true || publicSuffix === 'example') && /\p{L}{2}.*\./u.test(domain);
}

function findSiteName(candidates: Passage[], all: Passage[], screen: Screen): Passage | undefined {
  const chrome = all.filter((passage) => passage.role === 'chrome' && passage.top < screen.height / 4);
  const top = Math.max(0, ...chrome.map((passage) => passage.bottom));
  const depth = screen.isPhone ? 0.3 * screen.width : 0.11 * screen.width;
  const isCentred = (passage: Passage) => Math.abs(centreX(passage) / screen.width - 0.5) < 0.06;
  const names = candidates.filter(
    (passage) =>
      passage.bottom < top + depth &&
      passage.lines.length === 1 &&
      passage.tokens.length <= 5 &&
      wordCount(passage.text) > 0 &&
      !/[%!?:\p{Sc}]|\d[.,]\d\d/u.test(passage.text) &&
      (isCentred(passage) ||
        (passage.left < 0.3 * screen.width && !(screen.isPhone && screen.isBoxed(passage)))),
  );
  if (screen.isPhone) {
    // The top bar is the first row with a name. Without a status bar, the first row may be mid-page.
    const first = names.toSorted((a, b) => a.top - b.top)[0];
    const row = names.filter((passage) => overlapY(passage, first!) > 0);
    return (
      row.find(isCentred) ?? (chrome.length > 0 && first && first.top < top + depth / 2 ? first : undefined)
    );
  }
  const largest = names.toSorted((a, b) => b.size - a.size)[0];
  return largest && largest.size > 1.3 * median(all.map((passage) => passage.size)) ? largest : undefined;
}

/** Only a copyright line near the bottom shows that the page's end is in view. */
function findFooter(passages: Passage[], screen: Screen): Passage[] {
  const notice = passages.findLast(
    ({ text }) => /© ?\S|\(c\) ?20\d\d/i.test(text) && (text.startsWith('©') || /20\d\d/.test(text)),
  );
  if (!notice || notice.top < 0.6 * screen.height) return [];
  const margin = 0.015 * screen.width;
  const band = screen.colourAt(margin, centreY(notice));
  let top = notice.top;
  while (top > 0 && colourDistance(screen.colourAt(margin, top), band) < 6) top--;
  // Without a band of its own colour, the footer is what stands close to the notice.
  if (top < 0.25 * screen.height) top = notice.top - 4 * notice.size;
  return passages.filter((passage) => passage.top >= top);
}
