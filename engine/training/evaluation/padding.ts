import { readRows } from '../../src/lexicon/data-file.ts';
import { CORPUS } from '../data/corpus.ts';

/** The page with harmless paragraphs under its first button and at the end of its content. */
export function padded(html: string, language: string, paragraphs: number): string {
  const filler = readRows(new URL(`test/filler.${language}.txt`, CORPUS)).map(([text]) => `<p>${text}</p>`);
  const added = Array.from({ length: paragraphs }, (_, index) => filler[index % filler.length]!);
  const [above, below] = [added.slice(0, paragraphs / 4).join('\n'), added.slice(paragraphs / 4).join('\n')];
  const end = html.search(/<\/main>|<footer|<\/body>|$/);
  const button = html.indexOf('</button>');
  const top = button >= 0 && button < end ? button + '</button>'.length : end;
  return html.slice(0, top) + above + html.slice(top, end) + below + html.slice(end);
}
