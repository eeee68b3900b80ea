import { type Element, isTag } from 'domhandler';
import type { PageSource } from '../../listing.ts';
import { decodePage } from '../page/decode.ts';
import { DocumentParser } from '../page/document.ts';
import { isDescriptionFrame } from '../page/frames.ts';

/** What a page's markup asks a browser to load. */
export interface Onward {
  /** The content of its <meta> refresh. */
  refresh: string | undefined;
  /** The `src` of each description frame. */
  frames: string[];
}

export function onwardFrom(page: PageSource): Onward {
  const html = decodePage(page);
  const elements = /http-equiv\s*=\s*["']?refresh|<i?frame/i.test(html) ? activeElements(html) : [];
  const isRefresh = ({ name, attribs }: Element) =>
    name === 'meta' && attribs['http-equiv']?.toLowerCase() === 'refresh';
  const frames = elements.filter(({ name, attribs }) => isDescriptionFrame(name, attribs));
  return {
    refresh: elements.find(isRefresh)?.attribs.content,
    frames: [...new Set(frames.flatMap(({ attribs }) => attribs.src ?? []))],
  };
}

function activeElements(html: string): Element[] {
  const elements = [];
  const pending = new DocumentParser().parse(html).children.toReversed();
  for (let node = pending.pop(); node; node = pending.pop()) {
    if (!isTag(node) || node.name === 'noscript' || node.name === 'template') continue;
    elements.push(node);
    for (const child of node.children.toReversed()) pending.push(child);
  }
  return elements;
}
