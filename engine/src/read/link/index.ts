import { CookieJar } from 'tough-cookie';
import { Problem } from '#contract';
import type { PageSource, Source } from '../../listing.ts';
import { fetchFailure, reasonForStatus } from './failure.ts';
import { fellBackToFrontPage } from './front-page.ts';
import { webAddress } from './guard.ts';
import { onwardFrom } from './markup.ts';
import { headerText, redirectorTarget, refreshTarget } from './redirects.ts';
import { type Answer, isSuccess, type NetworkOptions, request, type Visit } from './request.ts';
import { MAX_BYTES, sourceOf } from './source.ts';

export { asLinkFailure } from './failure.ts';
export { sourceOf };

export interface FetchOptions extends NetworkOptions {
  /** Cancels the fetch, which then rejects with the signal's reason. */
  signal?: AbortSignal;
}

interface Arrival {
  source: Source;
  /** The `src` of each of the page's description frames. */
  frames: string[];
}

const DEADLINE_MS = 8000;
const MAX_HOPS = 12;
const MAX_FRAMES = 3;
/** Less than this of a broken-off page cannot hold a warning. */
const MIN_INTERRUPTED_BYTES = 64;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Follows a link to the page or picture at its end. */
export async function fetchLink(link: string, options: FetchOptions = {}): Promise<Source> {
  const url = webAddress(link);
  if (!url) throw new Problem('invalid_link', 'Enter a valid link.', { reason: 'no_link' });
  options.signal?.throwIfAborted();
  const stop = new AbortController();
  const abort = () => stop.abort();
  const deadline = setTimeout(abort, DEADLINE_MS);
  options.signal?.addEventListener('abort', abort);
  const visit = { ...options, cookieJar: new CookieJar(), signal: stop.signal };
  try {
    const { source, frames, trail } = await follow(url, visit, MAX_BYTES);
    if (fellBackToFrontPage(trail)) throw fetchFailure('gone', trail.at(-1)?.href ?? null);
    return source.kind === 'page' ? await withFrames(source, frames, visit) : source;
  } finally {
    clearTimeout(deadline);
    options.signal?.removeEventListener('abort', abort);
    options.signal?.throwIfAborted();
  }
}

async function follow(start: URL, visit: Visit, maxBytes: number): Promise<Arrival & { trail: URL[] }> {
  const trail = [];
  let url = start;
  while (trail.length < MAX_HOPS) {
    trail.push(url);
    const next = redirectorTarget(url) ?? (await open(url, visit, maxBytes));
    if (!(next instanceof URL)) return { ...next, trail };
    url = next;
  }
  throw fetchFailure('blocked', url.href);
}

/** The content at an address, or the address that it leads on to. */
async function open(url: URL, visit: Visit, maxBytes: number): Promise<Arrival | URL> {
  const answer = await request(url, visit, maxBytes);
  if (!answer) throw brokenOff(url, visit);
  const { status, headers } = answer;
  if (headers.location && REDIRECT_STATUSES.includes(status)) {
    const target = webAddress(headerText(headers.location), url);
    if (!target) throw fetchFailure('unreachable', null);
    return target;
  }
  if (!isSuccess(status)) throw fetchFailure(reasonForStatus(answer), url.href);
  const refreshed = refreshTarget(headerText(headers.refresh), url);
  if (refreshed) return refreshed;
  const source = contentOf(answer, url, visit);
  if (source.kind !== 'page') return { source, frames: [] };
  const { refresh, frames } = onwardFrom(source);
  return refreshTarget(refresh, url) ?? { source, frames };
}

function contentOf(answer: Answer, url: URL, visit: Visit): Source {
  const { bytes, headers, interrupted } = answer;
  if (interrupted && bytes.length < MIN_INTERRUPTED_BYTES) throw brokenOff(url, visit);
  const source = sourceOf(bytes, { url: url.href, contentType: headers['content-type'] });
  if (source.kind === 'page') {
    return !source.truncated && stopsShort(answer) ? { ...source, interrupted: true } : source;
  }
  if (interrupted) throw brokenOff(url, visit);
  if (bytes.length > MAX_BYTES) {
    throw fetchFailure(
      'not_a_page',
      url.href,
      'This picture is larger than 2 MB. Send a screenshot of it instead.',
    );
  }
  return source;
}

/** A server may hang after the whole page, and one that states no length may hang up before its end. */
function stopsShort({ bytes, headers, interrupted }: Answer): boolean {
  const endsByHangingUp = !headers['content-length'] && !headers['transfer-encoding'];
  if (!interrupted && !endsByHangingUp) return false;
  const markup = bytes.toString('latin1');
  return (
    !/<\/(?:html|body)>\s*$/i.test(markup.slice(-200)) &&
    (interrupted || (/<body/i.test(markup) && !/<\/body>/i.test(markup)))
  );
}

/** Frames share the page's time and size. One that fails is left out, and the reader says that it was. */
async function withFrames(page: PageSource, sources: string[], visit: Visit): Promise<PageSource> {
  let room = MAX_BYTES - page.bytes.length;
  for (const src of sources.slice(0, MAX_FRAMES)) {
    const url = room > 0 && webAddress(src, new URL(page.url ?? ''));
    const frame = url && (await follow(url, visit, room).catch(unlessUnexpected))?.source;
    if (!frame || frame.kind !== 'page') continue;
    (page.frames ??= []).push({ src, bytes: frame.bytes.subarray(0, room), charset: frame.charset });
    if (frame.bytes.length > room) page.truncated = true;
    else if (frame.interrupted) page.interrupted = true;
    room -= frame.bytes.length;
  }
  return page;
}

function unlessUnexpected(error: unknown): null {
  if (error instanceof Problem) return null;
  throw error;
}

const brokenOff = (url: URL, { signal }: Visit) =>
  fetchFailure(signal.aborted ? 'slow' : 'unreachable', url.href);
