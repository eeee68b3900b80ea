import { type ChildNode, type Document, type Element, isComment, isTag } from 'domhandler';

/** React's calls that move a segment: `$RC(slot, segment)`, `$RR(slot, segment)` and `$RS(segment, slot)`. */
const MOVE = /\$R([CRS])\("([^"]{1,80})","([^"]{1,80})"/g;
const STREAMED_ID = /[BPS]:[\da-f]+$/;

/**
 * React sends a slow part of a page late, in a hidden segment that a script moves into its slot. Returns a
 * function that gives an element's children as they stand after those moves.
 */
export function segmentPlacer(document: Document, html: string): (children: ChildNode[]) => ChildNode[] {
  if (!/id=["']?[^"'\s>]{0,80}S:[\da-f]/.test(html)) return (children) => children;
  const segments = streamedElements(document);
  const segmentIds = new Map<string | undefined, string | undefined>();
  for (const [, call, first, second] of html.matchAll(MOVE)) {
    if (call === 'S') segmentIds.set(second, first);
    else segmentIds.set(first, second);
  }
  const takeSegment = (node: ChildNode) => {
    const id = isTag(node) && node.name === 'template' ? (node.attribs.id ?? '') : '';
    const segmentId = segmentIds.get(id) ?? id.replace(/[BP](?=:[\da-f]+$)/, 'S');
    const segment = segments.get(segmentId);
    segments.delete(segmentId);
    return segment && { content: segment.children.splice(0), hasFallback: /B:[\da-f]+$/.test(id) };
  };

  return (children) => {
    const placed: ChildNode[] = [];
    const pending = children.toReversed();
    let marksEnds = true;
    for (let node = pending.pop(); node; node = pending.pop()) {
      const segment = takeSegment(node);
      if (!segment) placed.push(node);
      if (segment?.hasFallback && marksEnds) marksEnds = dropFallback(pending);
      for (const child of segment?.content.reverse() ?? []) {
        child.parent = node.parent;
        pending.push(child);
      }
    }
    return placed;
  };
}

function streamedElements(document: Document): Map<string, Element> {
  const found = new Map<string, Element>();
  const pending = [...document.children];
  for (let node = pending.pop(); node; node = pending.pop()) {
    if (!isTag(node)) continue;
    const { id = '' } = node.attribs;
    if (node.name !== 'template' && STREAMED_ID.test(id)) found.set(id, node);
    for (const child of node.children) pending.push(child);
  }
  return found;
}

/** What shows while a segment loads ends at the comment `/$`. Returns whether there was one. */
function dropFallback(reversed: ChildNode[]): boolean {
  let depth = 1;
  const end = reversed.findLastIndex((node) => {
    if (isComment(node) && /^\/?\$/.test(node.data)) depth += node.data.startsWith('/') ? -1 : 1;
    return depth === 0;
  });
  if (end >= 0) reversed.length = end;
  return end >= 0;
}
