import { compile } from 'css-select';
import { isTraversal, parse, type Selector, SelectorType } from 'css-what';
import type { AnyNode, Element as Node } from 'domhandler';
import { type Element, setOf } from '../tree.ts';

export interface Matcher {
  /** A name that every matching element has among its `keysOf`. */
  key: string;
  specificity: number;
  matches: (node: Node) => boolean;
}

const [ID, CLASS, TAG] = [1_000_000, 1000, 1];
/** The page as it stands once loaded, before the shopper touches it. */
const STATES = {
  defined: () => true,
  focus: () => false,
  'focus-within': () => false,
  'focus-visible': () => false,
  target: () => false,
};
/** css-select also knows jQuery's pseudo-classes, which browsers do not. */
const PSEUDO_CLASSES = setOf(`not is where has root empty checked disabled enabled link any-link hover active
  visited first-child last-child only-child nth-child nth-last-child first-of-type last-of-type only-of-type
  nth-of-type nth-last-of-type ${Object.keys(STATES).join(' ')}`);

export const keysOf = ({ tag, classes, attribs }: Element): string[] => [
  '*',
  tag,
  `#${attribs.id}`,
  ...classes.map((name) => `.${name}`),
  ...Object.keys(attribs).map((name) => `[${name}`),
];

/** One matcher for each selector of a list. As in a browser, a list that does not parse matches nothing. */
export function matchersOf(selectorList: string): Matcher[] {
  return (attempt(() => parse(selectorList)) ?? []).flatMap((tokens) => {
    const specificity = specificityOf(tokens);
    if (Number.isNaN(specificity)) return [];
    // Most rules name a class that is not on the page, and are never compiled.
    let query: Matcher['matches'] | undefined;
    const matches = (node: Node) => {
      query ??= attempt(() => compile<AnyNode, Node>([tokens], { pseudos: STATES })) ?? (() => false);
      return query(node);
    };
    return { key: keyOf(tokens), specificity, matches };
  });
}

function attempt<T>(run: () => T): T | undefined {
  try {
    return run();
  } catch {
    return undefined;
  }
}

function keyOf(tokens: Selector[]): string {
  const keys = tokens.slice(tokens.findLastIndex(isTraversal) + 1).flatMap((token) => {
    if (token.type === SelectorType.Tag) return token.name.toLowerCase();
    if (token.type !== SelectorType.Attribute) return [];
    if (token.ignoreCase !== 'quirks') return `[${token.name.toLowerCase()}`;
    return (token.name === 'id' ? '#' : '.') + token.value;
  });
  return keys.find((key) => /^[#.]/.test(key)) ?? keys.at(-1) ?? '*';
}

/** NaN for a selector that styles no element, such as a pseudo-element's. */
function specificityOf(tokens: Selector[]): number {
  return tokens.reduce((sum, token) => sum + weightOf(token), 0);
}

function weightOf(token: Selector): number {
  switch (token.type) {
    case SelectorType.Tag:
      return TAG;
    case SelectorType.Attribute:
      return token.name === 'id' && token.ignoreCase === 'quirks' ? ID : CLASS;
    case SelectorType.Pseudo:
      if (!PSEUDO_CLASSES.has(token.name)) return NaN;
      if (!Array.isArray(token.data)) return CLASS;
      return Math.max(...token.data.map(specificityOf)) * (token.name === 'where' ? 0 : 1);
    case SelectorType.PseudoElement:
    case SelectorType.Parent:
      return NaN;
    default:
      return 0;
  }
}
