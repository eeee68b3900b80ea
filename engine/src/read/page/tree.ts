import { type ChildNode, type Element as Node, isTag, isText } from 'domhandler';
import { DocumentParser } from './document.ts';
import { isDescriptionFrame } from './frames.ts';
import { segmentPlacer } from './segments.ts';

/** A document, a frame or a shadow root. Style sheets apply only inside their own. */
export interface Scope {
  stylesheets: string[];
  frameDepth: number;
  placeSegments: (children: ChildNode[]) => ChildNode[];
  /** In a shadow root: the host's children by the name of their slot, and the scope that they belong to. */
  host?: { slotted: Map<string, ChildNode[]>; scope: Scope };
}

export interface Markup {
  tag: string;
  attribs: Record<string, string>;
  classes: string[];
}

export interface Element extends Markup {
  parent: Element | null;
  /** The element before it under the same parent. */
  previous: Element | null;
  node: Node;
  scope: Scope;
}

/** An element opens, text stands in the open element, or the open element closes (null). */
export type Token = Element | string | null;

/** A page as a browser composes it, in a flat list, so that no pass needs recursion however deep it nests. */
export interface Tree {
  tokens: Token[];
  title: string;
  /** The content of each named <meta>. */
  meta: Map<string, string>;
  /** Reading stopped at a limit. */
  stopped: boolean;
  /** The content of a description frame was not at hand. */
  missesFrame: boolean;
}

interface Level {
  element: Element | null;
  children: ChildNode[];
  scope: Scope;
  next: number;
  last: Element | null;
}

const MAX_CLASSES = 40;
const MAX_FRAME_DEPTH = 3;

export const setOf = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

const NEVER_SHOWN = setOf(`script style title template noscript svg textarea datalist video audio
  canvas noembed noframes rp meta link`);
const CONTROLS = /[^\P{Cc}\t\n\f\r]/gu;

export const tidy = (text: string): string => text.replace(CONTROLS, '').replace(/\s{2,}|[^\S ]/g, ' ');

/** `frames` holds the markup of the frames that were fetched, by their `src`. */
export function parseTree(html: string, frames: Map<string, string>): Tree {
  const tree: Tree = { tokens: [], title: '', meta: new Map(), stopped: false, missesFrame: false };
  const parser = new DocumentParser();
  const openDocument = (markup: string, frameDepth: number) => {
    const document = parser.parse(markup);
    const scope: Scope = { stylesheets: [], frameDepth, placeSegments: segmentPlacer(document, markup) };
    return { children: document.children, scope };
  };
  const contentOf = (element: Element) => {
    const { tag, attribs, scope } = element;
    if (tag !== 'iframe' && tag !== 'frame') return composedChildren(element);
    const markup = attribs.srcdoc ?? frames.get(attribs.src ?? '');
    if (markup !== undefined && scope.frameDepth < MAX_FRAME_DEPTH) {
      return openDocument(markup, scope.frameDepth + 1);
    }
    tree.missesFrame ||= Boolean(markup) || isDescriptionFrame(tag, attribs);
    return { children: [], scope };
  };

  const levels: Level[] = [];
  const enter = (element: Element | null, { children, scope }: Pick<Level, 'children' | 'scope'>) =>
    levels.push({ element, children: scope.placeSegments(children), scope, next: 0, last: null });
  enter(null, openDocument(html, 0));
  for (let level = levels.at(-1); level; level = levels.at(-1)) {
    const node = level.children[level.next++];
    if (!node) {
      if (levels.pop()?.element) tree.tokens.push(null);
    } else if (isText(node)) addText(tree.tokens, node.data);
    else if (isTag(node) && NEVER_SHOWN.has(node.name)) noteUnshown(tree, node, level.scope);
    else if (isTag(node)) {
      const { name: tag, attribs } = node;
      // Scripts run for the shopper, and the first thing that they do is to say so.
      if (tag === 'html' && attribs.class) attribs.class = attribs.class.replace(/\bno-js\b/, 'js');
      const classes = attribs.class?.trim().split(/\s+/, MAX_CLASSES) ?? [];
      const { element: parent, last: previous, scope } = level;
      level.last = { tag, attribs, classes, parent, previous, node, scope };
      tree.tokens.push(level.last);
      enter(level.last, contentOf(level.last));
    }
  }
  const tokens = tree.tokens.map((token) => (typeof token === 'string' ? tidy(token) : token));
  return { ...tree, tokens, stopped: parser.stopped };
}

/** Neither a comment nor a script parts the text around it. */
function addText(tokens: Token[], text: string): void {
  const last = tokens.at(-1);
  if (typeof last === 'string') tokens[tokens.length - 1] = last + text;
  else tokens.push(text);
}

/** A shadow root stands in place of its host's children, which show only in its slots. */
function composedChildren({ tag, attribs, node, scope }: Element): Pick<Level, 'children' | 'scope'> {
  if (tag === 'slot' && scope.host) {
    const children = scope.host.slotted.get(attribs.name ?? '');
    scope.host.slotted.delete(attribs.name ?? '');
    if (children) return { children, scope: scope.host.scope };
  }
  const root = node.children.find(isShadowRoot);
  if (!root) return { children: node.children, scope };
  const slotted = new Map<string, ChildNode[]>();
  for (const child of node.children.filter((other) => other !== root)) {
    const name = (isTag(child) && child.attribs.slot) || '';
    if (!slotted.get(name)?.push(child)) slotted.set(name, [child]);
  }
  root.parent = null;
  return { children: root.children, scope: { ...scope, stylesheets: [], host: { slotted, scope } } };
}

const isShadowRoot = (node: ChildNode): node is Node =>
  isTag(node) && node.name === 'template' && /^(?:open|closed)$/i.test(node.attribs.shadowrootmode ?? '');

function noteUnshown(tree: Tree, { name, attribs, children }: Node, scope: Scope): void {
  const text = children[0] && isText(children[0]) ? children[0].data : '';
  if (name === 'style') scope.stylesheets.push(attribs.media ? `@media ${attribs.media}{${text}}` : text);
  if (scope.frameDepth > 0) return;
  if (name === 'title') tree.title ||= tidy(text).trim();
  const key = name === 'meta' && (attribs.property ?? attribs.name)?.toLowerCase();
  if (key && attribs.content && !tree.meta.get(key)) tree.meta.set(key, tidy(attribs.content).trim());
}
