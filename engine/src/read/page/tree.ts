import { Parser } from 'htmlparser2';

export interface Element {
  tag: string;
  attribs: Record<string, string>;
  classes: string[];
  parent: Element | null;
}

/** An element opens, text stands in the open element, or the open element closes (null). */
export type Token = Element | string | null;

/** A page as a flat list, so that no pass needs recursion however deep the markup nests. */
export interface Tree {
  tokens: Token[];
  title: string;
  /** The content of each named <meta>. */
  meta: Map<string, string>;
  stylesheets: string[];
  /** Elements were left out to keep within the limit. */
  cut: boolean;
}

const MAX_ELEMENTS = 40_000;
/** Past the limit the end of the source is still read, since the footer is there. */
const TAIL_LENGTH = 30_000;
const MAX_CLASSES = 40;

export const setOf = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

const NEVER_SHOWN = setOf(`script style title template noscript svg textarea datalist video audio
  canvas noembed noframes rp`);
/** Their tags are kept, since a frame can be a captcha, but their content is a fallback. */
const FRAME = 'iframe';
const CONTROLS = /[^\P{Cc}\t\n\f\r]/gu;

export const tidy = (text: string): string => text.replace(CONTROLS, '').replace(/\s+/g, ' ');

export function parseTree(html: string): Tree {
  const tree: Tree = { tokens: [], title: '', meta: new Map(), stylesheets: [], cut: false };
  const recorded: boolean[] = [];
  let open: Element | null = null;
  let elementCount = 0;
  let unshown: { tag: string; depth: number } | null = null;
  let text = '';

  const pastLimit = () => elementCount >= MAX_ELEMENTS && parser.startIndex < html.length - TAIL_LENGTH;
  const endText = () => {
    if (text) tree.tokens.push(tidy(text));
    text = '';
  };

  const parser: Parser = new Parser({
    onopentag(tag, attribs) {
      if (!unshown) {
        endText();
        if (NEVER_SHOWN.has(tag)) {
          const forPrint = tag === 'style' && /print|\(/i.test(attribs.media ?? '');
          unshown = { tag: forPrint ? 'conditional' : tag, depth: recorded.length };
        } else if (tag === 'meta') noteMeta(tree, attribs);
      }
      const skipped = !unshown && pastLimit();
      tree.cut ||= skipped;
      recorded.push(!unshown && !skipped);
      if (unshown || skipped) return;
      const classes = attribs.class?.trim().split(/\s+/, MAX_CLASSES) ?? [];
      open = { tag, attribs, classes, parent: open };
      tree.tokens.push(open);
      elementCount++;
    },
    ontext(part) {
      if (unshown ? unshown.tag === 'style' || unshown.tag === 'title' : open?.tag !== FRAME && !pastLimit())
        text += part;
    },
    onclosetag() {
      if (recorded.pop()) {
        endText();
        tree.tokens.push(null);
        open = open?.parent ?? null;
      } else if (unshown?.depth === recorded.length) {
        if (unshown.tag === 'style') tree.stylesheets.push(text);
        if (unshown.tag === 'title') tree.title ||= tidy(text).trim();
        unshown = null;
        text = '';
      }
    },
  });
  parser.end(html);
  endText();
  return tree;
}

function noteMeta({ meta }: Tree, { property, name, content }: Record<string, string>): void {
  const key = (property ?? name)?.toLowerCase();
  if (key && content && !meta.get(key)) meta.set(key, tidy(content).trim());
}
