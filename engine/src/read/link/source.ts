import type { Source } from '../../listing.ts';
import { fetchFailure } from './failure.ts';

export const MAX_BYTES = 2 * 1024 * 1024;

/** As much as browsers look at to tell a file's kind. */
const HEAD_BYTES = 1445;
const IMAGE = /^(?:\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP|[^]{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1))/;
const UTF16_MARK = /^(?:\xff\xfe|\xfe\xff)/;
const HTML = /^[^<]{0,200}<(?:!doctype html|!--|html|head|body|meta|title|script|div|h1|p>)/i;
const OTHER_FORMAT = /^(?:%PDF-|GIF8[79]a|(?:<\?xml[^>]*>\s*)?<(?:!doctype )?svg)/i;
// eslint-disable-next-line no-control-regex -- these bytes are what marks a file as binary
const BINARY = /[\0-\x08\x0b\x0e-\x1a\x1c-\x1f]/;
const OTHER_TYPE = /^\s*(?:video|audio|image|font)\/|^\s*application\/(?:json|pdf)/i;

/** Tells a page from a picture by its content, whatever it is called, and refuses everything else. */
export function sourceOf(
  bytes: Uint8Array,
  { url, contentType = '' }: { url: string | null; contentType?: string },
): Source {
  if (bytes.length === 0) throw fetchFailure('empty', url);
  const head = Buffer.from(bytes.subarray(0, HEAD_BYTES)).toString('latin1');
  if (IMAGE.test(head)) return { kind: 'image', bytes, url };
  const charset = /;\s*charset=["']?([\w.:-]+)/i.exec(contentType)?.[1];
  const isPage =
    UTF16_MARK.test(head) ||
    /^utf-16/i.test(charset ?? '') ||
    (!OTHER_FORMAT.test(head) && (HTML.test(head) || !(BINARY.test(head) || OTHER_TYPE.test(contentType))));
  if (!isPage) throw fetchFailure('not_a_page', url);
  return {
    kind: 'page',
    bytes: bytes.subarray(0, MAX_BYTES),
    url,
    charset,
    truncated: bytes.length > MAX_BYTES,
  };
}
