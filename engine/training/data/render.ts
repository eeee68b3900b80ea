import type { Block, Listing, Role } from '../../src/listing.ts';
import { readPage } from '../../src/read/page/index.ts';
import type { Line, WrittenListing } from './corpus.ts';

/** A paragraph, tile or review: its opening line's role, and its lines with their sentences joined. */
interface Part {
  role: Exclude<Line['role'], '+' | '-'>;
  lines: Line[][];
}

function partsOf(lines: Line[]): Part[] {
  const parts: Part[] = [];
  for (const line of lines) {
    const open = parts.at(-1)?.lines;
    if (line.role === '+') open?.at(-1)!.push(line);
    else if (line.role === '-') open?.push([line]);
    else parts.push({ role: line.role, lines: [[line]] });
  }
  return parts;
}

const textOf = (sentences: Line[]) => sentences.map(({ text }) => text).join(' ');
const struckIn = (sentences: Line[]) =>
  sentences.flatMap(({ markedText }) =>
    Array.from(markedText.matchAll(/~~(.+?)~~/g), ([, struck]) => struck!),
  );
const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const htmlOf = (sentences: Line[]) =>
  struckIn(sentences).reduce(
    (html, struck) => html.replace(escaped(struck), (found) => `<del>${found}</del>`),
    escaped(textOf(sentences)),
  );

const TAGS: Record<Part['role'], [open: string, close: string]> = {
  title: ['<title>', '</title>'],
  name: ['<a class="logo" href="/">', '</a>'],
  header: ['<div class="announcement">', '</div>'],
  menu: ['<nav>', '</nav>'],
  h1: ['<h1>', '</h1>'],
  h2: ['<h2>', '</h2>'],
  p: ['<p>', '</p>'],
  button: ['<div><button>', '</button></div>'],
  tile: ['<div class="tile"><a href="/item">', '</a></div>'],
  related: ['<div class="tile"><a href="/item">', '</a></div>'],
  review: ['<div class="review">', '</div>'],
  footer: ['<p>', '</p>'],
  link: ['<div><a href="/page">', '</a></div>'],
  seller: ['<div class="bubble theirs">', '</div>'],
  buyer: ['<div class="bubble mine">', '</div>'],
};
const LISTS: Partial<Record<Part['role'], string>> = { tile: 'grid', related: 'grid', review: 'reviews' };

function markup(parts: Part[]): string {
  return parts
    .map(({ role, lines }, index) => {
      const inner =
        lines.length > 1 || LISTS[role]
          ? lines.map((line) => `<div>${htmlOf(line)}</div>`)
          : lines.map(htmlOf);
      const opening = LISTS[role] && parts[index - 1]?.role !== role ? `<div class="${LISTS[role]}">` : '';
      const closing = LISTS[role] && parts[index + 1]?.role !== role ? '</div>' : '';
      return opening + TAGS[role][0] + inner.join('') + TAGS[role][1] + closing;
    })
    .join('\n');
}

/** A written listing as a plain web page. */
export function toHtml({ lines }: Pick<WrittenListing, 'lines'>): string {
  const parts = partsOf(lines);
  const title = parts.filter(({ role }) => role === 'title');
  const body = parts.filter(({ role }) => role !== 'title');
  const from = body.findIndex(({ role }) => !['name', 'header', 'menu'].includes(role));
  const to = Math.max(from, body.findLastIndex(({ role }) => role !== 'footer' && role !== 'link') + 1);
  const section = (tag: string, inside: Part[]) =>
    inside.length > 0 ? `<${tag}>${markup(inside)}</${tag}>\n` : '';
  return `<!doctype html><meta charset="utf-8">${markup(title)}\n${section('header', body.slice(0, from))}${section('main', body.slice(from, to))}${section('footer', body.slice(to))}`;
}

const SCREEN_ROLES: Partial<Record<Part['role'], Role>> = {
  name: 'siteName',
  header: 'header',
  seller: 'seller',
  buyer: 'buyer',
  footer: 'footer',
  link: 'footer',
};

/** As a screenshot would be read if the OCR made no slip: one column of boxes, with few roles. */
function toScreen({ lines }: WrittenListing): Listing {
  const rows = partsOf(lines)
    .filter(({ role }) => role !== 'title')
    .flatMap(({ role, lines }, part) => lines.map((sentences) => ({ role, sentences, part })));
  const blocks = rows.map(({ role, sentences, part }, index): Block => {
    const text = textOf(sentences);
    const struck = struckIn(sentences).map((words) => ({
      start: text.indexOf(words),
      end: text.indexOf(words) + words.length,
    }));
    return {
      text,
      role: SCREEN_ROLES[role] ?? 'main',
      box: { x: 0.05, y: index / rows.length, w: 0.9, h: 0.8 / rows.length },
      heading: role === 'h1' ? 1 : role === 'h2' ? 2 : undefined,
      group: role === 'tile' ? part : undefined,
      struck: struck.length > 0 ? struck : undefined,
    };
  });
  return { source: 'image', url: null, extent: 'partial', blocks };
}

export const readHtml = (bytes: Uint8Array, url: string | null): Listing =>
  readPage({ kind: 'page', bytes, url, truncated: false });

export const toListing = (written: WrittenListing): Listing =>
  written.url && written.place !== 'chat'
    ? readHtml(Buffer.from(toHtml(written)), written.url)
    : toScreen(written);
