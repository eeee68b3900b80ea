import { foldFinder, isClosedDrawer } from './folds.ts';
import type { Style } from './style/index.ts';
import { type Element, setOf, type Token } from './tree.ts';

const HIDING_CLASS =
  /^(?:(?:is|u|a|aok|tw|js|uk|ng|w)-{1,2})?(?:hidden|hide|d-none|invisible|display-?none|w-condition-invisible)$/i;
const SHOWN_ON_SOME_SCREEN =
  /^(?:d-(?:sm|md|lg|xx?l)-(?!none)|(?:tw-)?(?:sm|md|lg|2?xl|tablet|desktop):(?:tw-)?(?:block|flex|grid|inline|table|contents|visible|not-sr-only)|visible-(?:xs|sm|md|lg)|show-for-(?:small|medium|large))/;
const SCREEN_READER_CLASS =
  /sr-?only|visually-?hidden|hidden-?visually|screen-?reader|off-?screen|show-for-sr|assistive|a11y-(?:hidden|text)|^clipped$|^skip(?:-to|-?link)/i;
const ALWAYS_SHOWN = setOf('html body head');
const FAR_OFF_SCREEN_PX = -999;
const MIN_VEILED_TEXT = 500;

const isZero = (value: string | undefined) => value !== undefined && parseFloat(value) === 0;
const isFarOff = (value = '') => parseFloat(value) * (/r?em$/.test(value) ? 16 : 1) <= FAR_OFF_SCREEN_PX;

/** The elements that the shopper cannot see, even after a tap on a tab or an accordion. */
export function hiddenAmong(elements: Element[], styles: Map<Element, Style>): Set<Element> {
  const isFolded = foldFinder(elements);
  return new Set(
    elements.filter((element) => {
      if (ALWAYS_SHOWN.has(element.tag)) return false;
      if (isClosedDialog(element) || isClosedDrawer(element)) return true;
      const style = styles.get(element);
      const isHidden = 'hidden' in element.attribs || hasHidingClass(element) || (style && hides(style));
      return isHidden && !isFolded(element);
    }),
  );
}

/** Unlike the other ways to hide, a zero font size is undone by any descendant that sets its own. */
export const hasNoFontSize = (style: Style, inherited: boolean): boolean =>
  style['font-size'] === undefined ? inherited : isZero(style['font-size']);

function isClosedDialog({ tag, attribs, classes }: Element): boolean {
  if (tag === 'dialog') return !('open' in attribs);
  const isDialog = attribs.role === 'dialog' || classes.includes('modal');
  const fadedOut = classes.includes('fade') && !classes.includes('show') && !classes.includes('in');
  return isDialog && (attribs['aria-hidden'] === 'true' || fadedOut);
}

const hasHidingClass = ({ classes }: Element): boolean =>
  classes.some(
    (name) => HIDING_CLASS.test(name) || (SCREEN_READER_CLASS.test(name) && !name.includes(':')),
  ) && !classes.some((name) => SHOWN_ON_SOME_SCREEN.test(name));

function hides(style: Style): boolean {
  const positioned = style.position === 'absolute' || style.position === 'fixed';
  const fadesIn = [style.animation, style.transform, style.transition].some(
    (value) => value && value !== 'none',
  );
  return (
    style.display === 'none' ||
    style.visibility === 'hidden' ||
    style.visibility === 'collapse' ||
    style['content-visibility'] === 'hidden' ||
    /^inset\((?:50|100)%\)/.test(style['clip-path'] ?? '') ||
    (isZero(style.opacity) && !fadesIn) ||
    (positioned && (isFarOff(style.left) || isFarOff(style.top) || /^rect\([01]\D/.test(style.clip ?? ''))) ||
    isFarOff(style['text-indent']) ||
    (style.overflow === 'hidden' && (isZero(style['max-height']) || (positioned && style.height === '1px')))
  );
}

/**
 * Some shops keep the whole page hidden until their scripts have loaded. Such a veil is told from a hidden
 * extra by holding the only top heading and much of the text.
 */
export function liftVeil(tokens: Token[], hidden: Set<Element>): void {
  const lengthAtOpen: number[] = [];
  const lengths = new Map<Element, number>();
  const open: Element[] = [];
  const headings: Element[] = [];
  let length = 0;
  let hiddenDepth = 0;
  for (const token of tokens) {
    if (typeof token === 'string') length += token.trim().length;
    else if (token) {
      open.push(token);
      if (hidden.has(token)) hiddenDepth = lengthAtOpen.push(length);
      if (token.tag !== 'h1') continue;
      if (hiddenDepth === 0) return;
      headings.push(token);
    } else {
      const closed = open.pop();
      if (!closed || !hidden.has(closed)) continue;
      lengths.set(closed, length - (lengthAtOpen.pop() ?? 0));
      hiddenDepth--;
    }
  }
  for (let at = headings[0] ?? null; at; at = at.parent) {
    if ((lengths.get(at) ?? 0) > Math.max(MIN_VEILED_TEXT, length / 5)) hidden.delete(at);
  }
}
