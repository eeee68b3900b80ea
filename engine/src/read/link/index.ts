import type { LookupFunction } from 'node:net';
import { CookieJar } from 'tough-cookie';
import { Problem } from '#contract';
import type { Source } from '../../listing.ts';
import { fetchFailure, reasonForStatus } from './failure.ts';
import { webAddress } from './guard.ts';
import { redirectorTarget, refreshTarget } from './redirects.ts';
import { type Answer, isSuccess, request, type Visit } from './request.ts';
import { MAX_BYTES, sourceOf } from './source.ts';

export { asLinkFailure } from './failure.ts';
export { sourceOf };

export interface FetchOptions {
  /** `host:port` entries that may be fetched although they are private. */
  allowHosts?: string[];
  lookup?: LookupFunction;
  /** Cancels the fetch, which then rejects with the signal's reason. */
  signal?: AbortSignal;
}

const DEADLINE_MS = 8000;
const MAX_HOPS = 12;
/** Less than this of a broken-off page is its head at most, and judging it would spend a check on nothing. */
const MIN_INTERRUPTED_BYTES = 16 * 1024;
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
  const { allowHosts = [], lookup } = options;
  try {
    return await follow(url, { allowHosts, lookup, cookieJar: new CookieJar(), signal: stop.signal });
  } finally {
    clearTimeout(deadline);
    options.signal?.removeEventListener('abort', abort);
    options.signal?.throwIfAborted();
  }
}

async function follow(start: URL, visit: Visit): Promise<Source> {
  let url = start;
  for (let hop = 0; hop < MAX_HOPS; hop++) {
    const next = redirectorTarget(url) ?? (await open(url, visit));
    if (!(next instanceof URL)) return next;
    url = next;
  }
  throw fetchFailure('blocked', url.href);
}

/** The content at an address, or the address that it leads on to. */
async function open(url: URL, visit: Visit): Promise<Source | URL> {
  const answer = visit.signal.aborted ? null : await request(url, visit);
  if (!answer) throw brokenOff(url, visit);
  if (answer.location && REDIRECT_STATUSES.includes(answer.status)) {
    const target = webAddress(answer.location, url);
    if (!target) throw fetchFailure('unreachable', null);
    return target;
  }
  if (!isSuccess(answer.status)) throw fetchFailure(reasonForStatus(answer.status), url.href);
  const source = contentOf(answer, url, visit);
  return (source.kind === 'page' && refreshTarget(source, url)) || source;
}

function contentOf({ bytes, contentType, interrupted }: Answer, url: URL, visit: Visit): Source {
  if (interrupted && bytes.length < MIN_INTERRUPTED_BYTES) throw brokenOff(url, visit);
  const source = sourceOf(bytes, { url: url.href, contentType });
  if (source.kind === 'page') return interrupted ? { ...source, interrupted } : source;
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

const brokenOff = (url: URL, { signal }: Visit) =>
  fetchFailure(signal.aborted ? 'slow' : 'unreachable', url.href);
