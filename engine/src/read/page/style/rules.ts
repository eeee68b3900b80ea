import type { AtRule, Container, Root } from 'postcss';
import parseCss from 'postcss-safe-parser';
import { setOf } from '../tree.ts';

export interface Declaration {
  property: string;
  value: string;
  important: boolean;
}

export interface Rule {
  selector: string;
  declarations: Declaration[];
  /** The place of its `@layer` among the layers; `UNLAYERED` outside any. */
  layer: number;
}

interface Context {
  selector: string;
  layerName: string;
  /** It applies on some screens only. */
  isConditional: boolean;
  depth: number;
}

const UNLAYERED = Number.MAX_SAFE_INTEGER;
const MAX_NESTING = 8;
const MAX_NESTED_SELECTOR_LENGTH = 1000;
const NARROWEST_SCREEN_PX = 320;

/** The properties that decide whether and how text shows. */
const PROPERTIES = setOf(`display visibility content-visibility opacity font-size position left top
  text-indent clip clip-path height max-height overflow transform animation transition text-decoration`);
/** Vue and Angular remove these attributes as soon as they start. */
const UNTIL_STARTED = /\b(?:v|ng)\\?[-:]cloak/;

/** Without `prev: false`, PostCSS would open the file that a page names as its source map. */
const parse = (css: string) => parseCss(css, { map: { prev: false } }) as Root;

export const inlineDeclarations = (style: string): Declaration[] => declarationsIn(parse(style));

/** The rules of one scope's style sheets, in order. */
export function rulesOf(stylesheets: string[]): Rule[] {
  const rules: Rule[] = [];
  const layers = new Map<string, number>([['', UNLAYERED]]);
  const layerOf = (name: string) => layers.get(name) ?? layers.set(name, layers.size).size - 1;

  const visit = (container: Container, context: Context) => {
    const { selector, layerName, isConditional, depth } = context;
    // What shows on some screen is not hidden, so a condition can only reveal.
    const declarations = declarationsIn(container).filter((one) => !isConditional || reveals(one));
    if (selector && declarations.length > 0)
      rules.push({ selector, declarations, layer: layerOf(layerName) });
    for (const node of depth < MAX_NESTING ? (container.nodes ?? []) : []) {
      if (node.type === 'rule' && !UNTIL_STARTED.test(node.selector)) {
        visit(node, { ...context, depth: depth + 1, selector: nested(selector, node.selectors) });
      } else if (node.type === 'atrule' && node.name.toLowerCase() === 'layer') {
        const names = node.params.split(',').map((name) => `${layerName}.${name.trim() || layers.size}`);
        names.forEach(layerOf);
        visit(node, { ...context, depth: depth + 1, layerName: names[0] ?? '' });
      } else if (node.type === 'atrule' && reach(node) !== 'never') {
        visit(node, { ...context, depth: depth + 1, isConditional: isConditional || reach(node) === 'some' });
      }
    }
  };
  for (const css of stylesheets) {
    visit(parse(css), { selector: '', layerName: '', isConditional: false, depth: 0 });
  }
  return rules;
}

function declarationsIn({ nodes = [] }: Container): Declaration[] {
  return nodes.flatMap((node) => {
    if (node.type !== 'decl') return [];
    const property = node.prop.toLowerCase().replace(/-(?:line|name)$/, '');
    if (!PROPERTIES.has(property)) return [];
    return { property, value: node.value.trim().toLowerCase(), important: Boolean(node.important) };
  });
}

const reveals = ({ property, value }: Declaration): boolean =>
  (property === 'display' && value !== 'none') ||
  (property === 'visibility' && value === 'visible') ||
  ((property === 'opacity' || property === 'font-size') && parseFloat(value) > 0);

function nested(outer: string, selectors: string[]): string {
  if (!outer) return selectors.join();
  const inner = selectors.map((one) => (one.includes('&') ? one : `& ${one}`)).join();
  if (inner.split('&').length * outer.length > MAX_NESTED_SELECTOR_LENGTH) return ':not(*)';
  return inner.replaceAll('&', () => `:is(${outer})`);
}

/** On which of today's screens an at-rule's content applies. */
function reach({ name, params }: AtRule): 'all' | 'some' | 'never' {
  const [kind, condition] = [name.toLowerCase(), params.trim().toLowerCase()];
  if (kind === 'supports') return /^not\b/.test(condition) ? 'never' : 'all';
  if (kind === 'container') return 'some';
  if (kind !== 'media' || /^(?:only )?print[^,]*$/.test(condition)) return 'never';
  const minWidth = /^(?:(?:only )?(?:screen|all))?(?: and )?(?:\(min-width: ?(\d+)(?:px)?\))?$/.exec(
    condition,
  );
  return minWidth && Number(minWidth[1] ?? 0) <= NARROWEST_SCREEN_PX ? 'all' : 'some';
}
