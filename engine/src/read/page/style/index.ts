import { createContext, Script } from 'node:vm';
import type { Element, Scope } from '../tree.ts';
import { type Declaration, inlineDeclarations, type Rule, rulesOf } from './rules.ts';
import { keysOf, type Matcher, matchersOf } from './selectors.ts';
import { THEME_STYLESHEET } from './themes.ts';

/** The values that decide whether and how text shows, by property. */
export type Style = Record<string, string>;

type Candidate = Matcher & Rule & { order: number };
type RuleIndex = Map<string, Candidate[]>;

/** Each for the style attributes and the style sheets. */
const MAX_STYLING_MS = 1500;
const NO_RULES: RuleIndex = new Map();

/** The style of each element that has one, from the page's own sheets and style attributes. */
export function stylesOf(elements: Element[]): Map<Element, Style> {
  const inline = new Map<string | undefined, Declaration[]>();
  withinTime(() => {
    for (const { style } of elements.map(({ attribs }) => attribs)) {
      if (style && !inline.has(style)) inline.set(style, inlineDeclarations(style));
    }
  });

  const matched = new Map<Element, Candidate[]>();
  withinTime(() => {
    const indexes = new Map<Scope, RuleIndex>();
    for (const element of elements) {
      const index = indexes.get(element.scope) ?? indexOf(element.scope);
      indexes.set(element.scope, index);
      const rules = rulesFor(element, index);
      if (rules.length > 0) matched.set(element, rules);
    }
  });

  const styles = new Map<Element, Style>();
  for (const element of elements) {
    const [rules = [], own = []] = [matched.get(element), inline.get(element.attribs.style)];
    if (rules.length + own.length > 0) styles.set(element, cascade(rules, own));
  }
  return styles;
}

const sandbox = createContext({});
const runTask = new Script('task()');

/** Stops a task wherever it is when its time is up, inside a library too. What it had done stands. */
function withinTime(task: () => void): void {
  try {
    runTask.runInContext(Object.assign(sandbox, { task }), { timeout: MAX_STYLING_MS });
  } catch (error) {
    const timedOut = (error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT';
    // A selector or a value nested thousands deep overflows the stack.
    if (!timedOut && !(error instanceof RangeError)) throw error;
  } finally {
    sandbox.task = null;
  }
}

function indexOf({ stylesheets, host, frameDepth }: Scope): RuleIndex {
  const sheets = host || frameDepth > 0 ? stylesheets : [THEME_STYLESHEET, ...stylesheets];
  if (sheets.length === 0) return NO_RULES;
  const index: RuleIndex = new Map();
  rulesOf(sheets).forEach((rule, order) => {
    for (const matcher of matchersOf(rule.selector)) {
      const candidate = { ...matcher, ...rule, order };
      if (!index.get(matcher.key)?.push(candidate)) index.set(matcher.key, [candidate]);
    }
  });
  return index;
}

function rulesFor(element: Element, index: RuleIndex): Candidate[] {
  const rules = [];
  for (const key of keysOf(element)) {
    for (const rule of index.get(key) ?? []) if (rule.matches(element.node)) rules.push(rule);
  }
  return rules;
}

/** Later and unlayered rules win, then the style attribute; among `!important` ones, earlier layers win. */
function cascade(rules: Candidate[], inline: Declaration[]): Style {
  const style: Style = {};
  for (const important of [false, true]) {
    const direction = important ? -1 : 1;
    rules.sort(
      (a, b) => direction * (a.layer - b.layer) || a.specificity - b.specificity || a.order - b.order,
    );
    for (const declaration of [...rules.flatMap((rule) => rule.declarations), ...inline]) {
      if (declaration.important === important) style[declaration.property] = declaration.value;
    }
  }
  return style;
}
