import type { Role } from '../../listing.ts';
import { type Hint, hintsOf } from './hints.ts';
import { type Style, stylesOf } from './style/index.ts';
import { type Markup, setOf, tidy, type Tree } from './tree.ts';
import { hasNoFontSize, hiddenAmong, liftVeil } from './visibility.ts';

/** What a part holds, its descendants included. */
interface Counts {
  /** Characters of text. */
  length: number;
  linkLength: number;
  links: number;
  controls: number;
  images: number;
  /** Pieces of text between tags. */
  runs: number;
  longRuns: number;
  /** Runs that are a number and nothing else. */
  numbers: number;
  prices: number;
  /** Runs that end in a colon. */
  labels: number;
}

/** An element that the shopper can see. */
export interface Part extends Counts {
  tag: string;
  attribs: Record<string, string>;
  classes: string[];
  hints: ReadonlySet<Hint>;
  parent: Part | null;
  children: Part[];
  /** Its place among the parts, and that of its last descendant. */
  index: number;
  lastIndex: number;
  /** Characters of text before it. */
  offset: number;
  isBlock: boolean;
  /** The nearest parts, itself included, that are struck through, can be pressed, or are a heading. */
  struck: Part | null;
  control: Part | null;
  heading: Part | null;
  /** From 1 to 6 if it is a heading itself. */
  level: number | undefined;
  role: Role;
  group?: number;
}

export interface Layout {
  root: Part;
  /** In document order, from the root. */
  parts: Part[];
  /** A part opens, text stands in the open part, or the open part closes (null). */
  flow: (Part | string | null)[];
}

const BLOCK_TAGS = setOf(`address article aside blockquote body br caption center dd details dialog div dl dt
  fieldset figcaption figure footer form frame iframe h1 h2 h3 h4 h5 h6 header hgroup hr legend li main marquee menu nav ol
  option p pre section select summary table tbody td tfoot th thead tr ul`);
const STRUCK_TAGS = setOf('del s strike');
const SHORT_RUN = 10;
const PRICE =
  /\p{Sc}|(?:(?<![\d.])\d+\.|(?<![\d,])\d+,)(?:\d\d(?![\d.,])|-)|(?<!\p{L})(?:EUR|USD|GBP|CHF|CAD|AUD|INR|SEK|NOK|DKK|PLN|Rs|Rp|RM|kr|zł|Kč|Ft|lei|руб|грн)(?!\p{L})|[円元원]/u;

export const contains = (outer: Part, inner: Part | null): boolean =>
  inner !== null && outer.index <= inner.index && inner.index <= outer.lastIndex;

export const isLink = ({ tag, attribs }: Pick<Part, 'tag' | 'attribs'>): boolean =>
  tag === 'a' && 'href' in attribs;

/** Drops what is hidden and measures the rest. */
export function layOut(tree: Tree): Layout {
  const elements = tree.tokens.filter((token) => token !== null && typeof token !== 'string');
  const styles = stylesOf(elements);
  const hidden = hiddenAmong(elements, styles);
  if (hidden.size > 0) liftVeil(tree.tokens, hidden);
  const root = createPart({ tag: 'html', attribs: {}, classes: [] }, {}, null, 0, 0);
  const layout: Layout = { root, parts: [root], flow: [] };
  const sizeless: boolean[] = [];
  let open = root;
  let offset = 0;
  let hiddenDepth = 0;
  for (const token of tree.tokens) {
    if (typeof token === 'string') {
      if (hiddenDepth > 0 || sizeless.at(-1)) continue;
      layout.flow.push(token);
      offset += countText(open, token.trim());
    } else if (token && (hiddenDepth > 0 || hidden.has(token))) hiddenDepth++;
    else if (token) {
      const style = styles.get(token) ?? {};
      sizeless.push(
        hasNoFontSize(style, Boolean(sizeless.at(-1)) && !styles.has(token) && token.classes.length === 0),
      );
      open = createPart(token, style, open, layout.parts.length, offset);
      open.parent?.children.push(open);
      layout.parts.push(open);
      layout.flow.push(open);
    } else if (hiddenDepth > 0) hiddenDepth--;
    else if (open.parent) {
      sizeless.pop();
      layout.flow.push(null);
      addTo(open.parent, open);
      open = open.parent;
    }
  }
  return layout;
}

/** Each piece of text between tags that is not blank, with the part that it stands in. */
export function* textRuns({ root, flow }: Layout): Generator<[string, Part]> {
  let open = root;
  for (const item of flow) {
    if (item === null) open = open.parent ?? root;
    else if (typeof item !== 'string') open = item;
    else if (item.trim()) yield [item, open];
  }
}

/** The text of each of the parts, up to a length that is enough to recognise it. */
export function textsOf({ flow }: Layout, wanted: Set<Part>): Map<Part, string> {
  const texts = new Map<Part, string>();
  const collectors: (Part | undefined)[] = [];
  for (const item of flow) {
    const collector = collectors.at(-1);
    if (item === null) collectors.pop();
    else if (typeof item !== 'string') collectors.push(wanted.has(item) ? item : collector);
    else if (collector) texts.set(collector, tidy(`${texts.get(collector) ?? ''} ${item}`.slice(0, 300)));
  }
  return texts;
}

function createPart(element: Markup, style: Style, parent: Part | null, index: number, offset: number): Part {
  const { tag, attribs, classes } = element;
  const hints = hintsOf(element);
  const isControl = isLink(element) || tag === 'button' || attribs.role === 'button';
  const part: Part = {
    tag,
    attribs,
    classes,
    hints,
    parent,
    children: [],
    index,
    lastIndex: index,
    offset,
    isBlock: BLOCK_TAGS.has(tag) && style.display !== 'inline',
    struck: parent?.struck ?? null,
    control: parent?.control ?? null,
    heading: parent?.heading ?? null,
    level: headingLevel(element),
    role: 'main',
    length: 0,
    linkLength: 0,
    links: isLink(element) ? 1 : 0,
    controls: isControl ? 1 : 0,
    images: tag === 'img' ? 1 : 0,
    runs: 0,
    longRuns: 0,
    numbers: 0,
    prices: 0,
    labels: 0,
  };
  const decoration = style['text-decoration'];
  const struck = decoration ? decoration.includes('line-through') : STRUCK_TAGS.has(tag);
  if (struck) part.struck = part;
  if (isControl) part.control = part;
  if (part.level) part.heading = part;
  return part;
}

function headingLevel({ tag, attribs }: Markup): number | undefined {
  const level =
    attribs.role === 'heading' ? (attribs['aria-level'] ?? '2') : tag[0] === 'h' ? tag.slice(1) : '';
  return /^[1-6]$/.test(level) ? Number(level) : undefined;
}

function countText(part: Part, text: string): number {
  if (!text) return 0;
  part.length += text.length;
  part.runs++;
  if (part.control?.tag === 'a') part.linkLength += text.length;
  if (text.length > SHORT_RUN) part.longRuns++;
  else if (/^[.,:]?\d[\d.,]*:?$/.test(text)) part.numbers++;
  if (PRICE.test(text)) part.prices++;
  if (text.endsWith(':')) part.labels++;
  return text.length;
}

function addTo(parent: Part, child: Part): void {
  parent.lastIndex = child.lastIndex;
  parent.length += child.length;
  parent.linkLength += child.linkLength;
  parent.links += child.links;
  parent.controls += child.controls;
  parent.images += child.images;
  parent.runs += child.runs;
  parent.longRuns += child.longRuns;
  parent.numbers += child.numbers;
  parent.prices += child.prices;
  parent.labels += child.labels;
}
