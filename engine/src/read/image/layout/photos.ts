import { centreY, contains, heightOf } from '../geometry.ts';
import { type Colour, colourDistance } from '../picture.ts';
import type { Screen } from './screen.ts';
import { findSurfaces } from './surfaces.ts';
import { hasPrice, type Passage, wordCount } from './text.ts';

/** Samples across the screen's width. */
const GRID = 48;
/** A colour that covers this share of the screen, unchanged, is a ground of the page. */
const MIN_GROUND_SHARE = 0.1;
/** Print on goods is a name or a claim. Anything longer may be the seller's message. */
const MAX_PRINT_WORDS = 8;
const OFFER = /\p{Sc}|\d\d ?% ?off|[-–]\d\d ?%|\d:\d\d|^\d\d \S+ \d\d /iu;

/**
 * Marks the print on goods in a photograph, where the page has an offer of its own outside it. A picture that
 * carries a price, a percentage or a timer is an advert, and stays the content.
 */
export function markPhotoText(passages: Passage[], screen: Screen): void {
  const grounds = pageGrounds(screen);
  if (grounds.length === 0) return;
  const isGround = (colour: Colour) => grounds.some((ground) => colourDistance(ground, colour) < 6);
  const content = passages.filter((passage) => passage.role === 'main');
  const pictured = content.filter((passage) => isInPhoto(passage, passages, isGround, screen));
  const onPage = content.filter((passage) => !pictured.includes(passage));
  const hasOwnOffer =
    onPage.some(({ text }) => hasPrice(text)) && onPage.some(({ text }) => wordCount(text) >= 2);
  if (!hasOwnOffer) return;

  for (const passage of pictured) {
    passage.isInPhoto = true;
    passage.isAlt = passage.tokens.length <= MAX_PRINT_WORDS;
  }
}

/** None for a photo of a screen, in which no colour is even. */
function pageGrounds(screen: Screen): Colour[] {
  const step = screen.width / GRID;
  const counts = new Map<string, Colour[]>();
  for (let y = step / 2; y < screen.height; y += step) {
    for (let x = step / 2; x < screen.width; x += step) {
      const colour = screen.colourAt(x, y);
      if (!counts.get(colour.join())?.push(colour)) counts.set(colour.join(), [colour]);
    }
  }
  const least = (MIN_GROUND_SHARE * GRID * screen.height) / step;
  const grounds = [...counts.values()].filter((same) => same.length > least).map((same) => same[0]!);
  // Plain packaging is even too, but does not reach the side.
  const side = Array.from({ length: screen.height / step }, (_, row) => screen.colourAt(1, row * step));
  return grounds.filter((ground) => side.some((colour) => colourDistance(colour, ground) < 3));
}

function isInPhoto(passage: Passage, all: Passage[], isGround: (colour: Colour) => boolean, screen: Screen) {
  const line = passage.lines[0]!;
  if (isGround(passage.ground) && !screen.isBoxed(line)) return false;
  const isOnBar = [1, screen.width - 2].every(
    (x) => colourDistance(screen.colourAt(x, centreY(line)), line.ground) < 4,
  );
  if (isOnBar) return false;
  // A button, a banner or a notice is little taller than its text.
  const [surface] = findSurfaces([passage], screen);
  if (surface && heightOf(surface) < heightOf(passage) + 3 * passage.size) return false;

  const step = screen.width / GRID;
  const isPhotoRow = (y: number) => {
    const columns = Array.from({ length: GRID }, (_, index) => (index + 0.5) * step);
    const shown = columns.filter(
      (x) => !all.some((text) => contains(text, { left: x, right: x, top: y, bottom: y })),
    );
    return shown.filter((x) => !isGround(screen.colourAt(x, y))).length > 0.2 * shown.length;
  };
  let [top, bottom] = [passage.top, passage.bottom];
  while (top > passage.top - screen.width && top > 0 && isPhotoRow(top - step / 2)) top -= step / 2;
  while (bottom < passage.bottom + screen.width && bottom < screen.height && isPhotoRow(bottom + step / 2))
    bottom += step / 2;
  const isAtRim = Math.min(passage.top - top, bottom - passage.bottom) < passage.size / 2;
  const inside = all.filter((text) => text.top >= top && text.bottom <= bottom);
  const covered = inside.reduce((sum, text) => sum + heightOf(text), 0);
  // A tinted panel of the page is full of text, and a picture with an offer on it is an advert.
  const isContent = covered > 0.55 * (bottom - top) || inside.some(({ text }) => OFFER.test(text));
  return bottom - top > 0.45 * screen.width && !isAtRim && !isContent;
}
