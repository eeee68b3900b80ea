import { hintsOf } from './hints.ts';
import type { Element } from './tree.ts';

const TOGGLE = /^(?:tab|pill|collapse)$/;
const TARGET_ATTRIBUTES = ['aria-controls', 'data-target', 'data-bs-target', 'data-tab', 'href'];

/**
 * Returns the test for a hidden element that is one tap away: an accordion's panel, a tab, or the rest of a
 * description. A closed dialog, drawer or menu is not.
 */
export function foldFinder(elements: Element[]): (element: Element) => boolean {
  const targets = new Set(
    elements
      .filter(opensInPlace)
      .flatMap(({ attribs }) => TARGET_ATTRIBUTES.flatMap((name) => attribs[name]?.split(/[\s#]+/) ?? [])),
  );
  return (element) => {
    const { attribs, previous, parent } = element;
    if (liesOverThePage(element)) return false;
    if (attribs.role === 'tabpanel' || attribs.hidden === 'until-found' || 'x-collapse' in attribs)
      return true;
    if (attribs.id && targets.has(attribs.id)) return true;
    if (hintsOf(element).has('panel')) return true;
    if (parent?.classes.some((name) => /^tabs?[-_]*contents?$/.test(name))) return true;
    // An accordion's panel follows its heading.
    return (
      previous !== null && isToggle(previous) && !previous.attribs['aria-controls'] && !isToggle(element)
    );
  };
}

/** The shop's search box and its menu are often a dialog or a drawer inside a closed <details>. */
export const isClosedDrawer = (element: Element): boolean =>
  element.parent?.tag === 'details' &&
  !('open' in element.parent.attribs) &&
  element.tag !== 'summary' &&
  liesOverThePage(element);

function liesOverThePage(element: Element): boolean {
  const hints = hintsOf(element);
  return hints.has('overlay') || hints.has('menu') || element.attribs.role === 'tooltip';
}

function isToggle(element: Element): boolean {
  const { attribs } = element;
  if ((attribs['aria-haspopup'] ?? 'false') !== 'false') return false;
  const toggle = attribs['data-toggle'] ?? attribs['data-bs-toggle'];
  if (toggle !== undefined) return TOGGLE.test(toggle);
  return attribs.role === 'tab' || 'aria-expanded' in attribs || hintsOf(element).has('toggle');
}

function opensInPlace(element: Element): boolean {
  const { attribs, parent } = element;
  if (!TARGET_ATTRIBUTES.some((name) => name in attribs)) return false;
  if (isToggle(element)) return true;
  if ('aria-controls' in attribs) return !('aria-haspopup' in attribs);
  const isInTabStrip = [parent, parent?.parent].some((outer) => outer && hintsOf(outer).has('tabs'));
  return isInTabStrip && (attribs.href ?? '#').startsWith('#');
}
