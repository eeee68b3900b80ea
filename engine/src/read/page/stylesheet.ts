import type { Element } from './tree.ts';

/** The declarations that decide whether and how text shows, by property. */
export type Style = Record<string, string>;

interface Compound {
  tag: string | undefined;
  required: string[];
  excluded: string[];
  /** The compound to its left must match its parent, not just any ancestor. */
  isChild: boolean;
}

interface Rule {
  /** From the subject outwards. */
  compounds: Compound[];
  style: Style;
  rank: number;
}

const DECLARATION =
  /(?:^|;)\s*(display|visibility|opacity|font-size|position|left|top|text-indent|clip|clip-path|height|max-height|overflow|transform|animation|text-decoration)(?:-line|-name)?\s*:([^;]*)/g;
const COMPOUND = /^([a-z][\w-]*)?((?:[.#][\w-]+)*)((?::not\([.#][\w-]+\))*)$/i;
const NAME = /[.#][\w-]+/g;
const MAX_SELECTOR_LENGTH = 200;
/** Matching steps for one page; real pages use a small part of this. */
const MATCH_BUDGET = 2_000_000;
const NO_STYLE: Style = {};

/** Works out each element's style from the page's own simple rules and its style attribute. */
export function styleReader(stylesheets: string[]): (element: Element) => Style {
  const rulesByKey = indexRules(stylesheets);
  let budget = MATCH_BUDGET;

  const has = (element: Element, name: string) =>
    name[0] === '#' ? element.attribs.id === name.slice(1) : element.classes.includes(name.slice(1));
  const fits = (element: Element, { tag, required, excluded }: Compound) =>
    budget-- > 0 &&
    (!tag || tag === element.tag) &&
    required.every((name) => has(element, name)) &&
    !excluded.some((name) => has(element, name));
  const matches = (element: Element, { compounds }: Rule) => {
    let at: Element | null = element;
    let adjacent = true;
    for (const compound of compounds) {
      while (at && !fits(at, compound)) at = adjacent || budget <= 0 ? null : at.parent;
      if (!at) return false;
      at = at.parent;
      adjacent = compound.isChild;
    }
    return true;
  };

  return (element) => {
    const { tag, classes, attribs } = element;
    const keys = rulesByKey.size > 0 ? [tag, `#${attribs.id}`, ...classes.map((name) => `.${name}`)] : [];
    const rules: Rule[] = [];
    for (const key of budget > 0 ? keys : []) {
      for (const rule of rulesByKey.get(key) ?? []) if (matches(element, rule)) rules.push(rule);
    }
    if (rules.length === 0 && !attribs.style) return NO_STYLE;
    const style: Style = {};
    for (const rule of rules.sort((a, b) => a.rank - b.rank)) Object.assign(style, rule.style);
    return Object.assign(style, parseDeclarations(attribs.style ?? ''));
  };
}

function parseDeclarations(declarations: string): Style | null {
  let style: Style | null = null;
  for (const [, property = '', value = ''] of declarations.toLowerCase().matchAll(DECLARATION)) {
    (style ??= {})[property] = value.replace('!important', '').trim();
  }
  return style;
}

function indexRules(stylesheets: string[]): Map<string, Rule[]> {
  const rulesByKey = new Map<string, Rule[]>();
  let order = 0;
  for (const { selectors, style } of stylesheets.flatMap(rulesOf)) {
    for (const selector of selectors.split(',')) {
      const compounds = parseSelector(selector);
      const key = compounds?.[0]?.required.at(-1) ?? compounds?.[0]?.tag;
      if (!compounds || !key) continue;
      const rules = rulesByKey.get(key) ?? [];
      rules.push({ compounds, style, rank: specificity(compounds) * 1e7 + order++ });
      rulesByKey.set(key, rules);
    }
  }
  return rulesByKey;
}

/** Rules under a condition count only where they show something: some screen has it, so it is not hidden. */
function rulesOf(stylesheet: string): { selectors: string; style: Style }[] {
  const css = stylesheet.replace(/\/\*[^]*?(?:\*\/|$)/g, '');
  const rules = [];
  const preludes: string[] = [];
  let from = 0;
  for (const { 0: brace, index } of css.matchAll(/[{}]/g)) {
    const text = css.slice(from, index);
    from = index + 1;
    if (brace === '{') {
      preludes.push(text.slice(text.lastIndexOf(';') + 1).trim());
      continue;
    }
    const selectors = preludes.pop();
    const style = parseDeclarations(text);
    if (!selectors || !style) continue;
    if (preludes.length === 0) rules.push({ selectors, style });
    else if (style.display && style.display !== 'none' && !preludes[0]?.startsWith('@media print')) {
      rules.push({ selectors, style: { display: style.display } });
    }
  }
  return rules;
}

/** Tags, classes, ids and `:not()` of one name, joined by descent; null for anything else. */
function parseSelector(selector: string): Compound[] | null {
  if (selector.length > MAX_SELECTOR_LENGTH) return null;
  const compounds: Compound[] = [];
  let isChild = false;
  for (const part of selector.match(/>|[^\s>]+/g) ?? []) {
    if (part !== '>') {
      const [whole, tag, required, excluded] = COMPOUND.exec(part) ?? [];
      if (!whole) return null;
      compounds.unshift({
        tag: tag?.toLowerCase(),
        required: required?.match(NAME) ?? [],
        excluded: excluded?.match(NAME) ?? [],
        isChild,
      });
    }
    isChild = part === '>';
  }
  return compounds;
}

const specificity = (compounds: Compound[]): number =>
  compounds
    .flatMap(({ tag, required, excluded }) => [...required, ...excluded, ...(tag ? [tag] : [])])
    .reduce((sum, name) => sum + (name[0] === '#' ? 10_000 : name[0] === '.' ? 100 : 1), 0);
