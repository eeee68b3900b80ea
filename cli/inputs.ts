import { existsSync } from 'node:fs';
import { findLink, MAX_PICTURE_PARTS, Problem } from '#contract';
import { type EngineSettings, fetchLink, type Source, sourceOf } from '#engine';
import { readBytes } from './files.ts';

const PICTURE_NAME = /\.(?:png|jpe?g|webp|hei[cf]|avif|gif|bmp|tiff?)$/i;
const PAGE_NAME = /\.x?html?$/i;
const PATH_START = /^(?:\.{0,2}[/\\]|~\/|[a-z]:\\)/i;

/** What the command's INPUT stands for: a file, the parts of a long capture, or the link in it. */
export async function sourceOfInput(
  words: string[],
  address: string | undefined,
  settings: EngineSettings,
): Promise<Source> {
  // A shared sentence or a file's name arrives as several arguments when it is pasted without quotes.
  const input = words.join(' ');
  if (words.length > 1 && words.every((word) => PICTURE_NAME.test(word))) {
    if (address) throw new Problem('invalid_request', '--url is for one saved page or picture.');
    return picturesSource(words);
  }
  if (namesFile(input)) return savedSource(input, address);
  const link = linkIn(input, `“${input}” is neither a file nor a valid link.`);
  if (address) throw new Problem('invalid_request', `--url is for a saved page, and “${input}” is no file.`);
  return fetchLink(link, { allowHosts: settings.ALLOW_FETCH_HOSTS });
}

/** Browsers name saved files after the site ("Kettle - shop.com - Offer.html"), and a mistyped one is no link to it. */
function namesFile(input: string): boolean {
  if (existsSync(input) || PATH_START.test(input)) return true;
  const [ending] = PICTURE_NAME.exec(input) ?? PAGE_NAME.exec(input) ?? [];
  const found = findLink(input);
  return ending !== undefined && !(found.ok && found.url.endsWith(ending));
}

export async function savedSource(path: string, address?: string | null): Promise<Source> {
  const url = address ? linkIn(address, 'The address given for the page is not a valid link.') : null;
  const bytes = await readBytes(path);
  // Text under a picture's name is a failed download, and judging it as a page would hide that.
  return PICTURE_NAME.test(path) ? { kind: 'image', bytes, url } : sourceOf(bytes, { url });
}

export async function picturesSource(paths: string[]): Promise<Source> {
  if (paths.length > MAX_PICTURE_PARTS) {
    throw new Problem('invalid_request', `Give at most ${MAX_PICTURE_PARTS} parts of one capture.`);
  }
  return { kind: 'pictures', parts: await Promise.all(paths.map(readBytes)) };
}

function linkIn(text: string, noLinkMessage: string): string {
  const found = findLink(text);
  if (found.ok) return found.url;
  const message = found.reason === 'no_link' ? noLinkMessage : 'There is more than one link. Give just one.';
  throw new Problem('invalid_link', message, { reason: found.reason });
}
