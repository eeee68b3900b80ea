import type { LookupFunction } from 'node:net';
import got, { type OptionsInit, type PlainResponse } from 'got';
import type { CookieJar } from 'tough-cookie';
import { guardedAgents } from './guard.ts';
import { MAX_BYTES } from './source.ts';

/** What all the hops of one check share. */
export interface Visit {
  allowHosts: string[];
  lookup: LookupFunction | undefined;
  cookieJar: CookieJar;
  signal: AbortSignal;
}

export interface Answer {
  status: number;
  location: string | undefined;
  contentType: string | undefined;
  /** Decompressed; one byte over the limit if there was more. Empty unless the status is 2xx. */
  bytes: Buffer;
  /** The connection broke or the time ran out before the body's end. */
  interrupted: boolean;
}

const MAX_HEADER_BYTES = 128 * 1024;
const HEADERS = {
  'user-agent': 'Mozilla/5.0 (compatible; ShoppingTrustChecker/1.0; reads one page when a shopper asks)',
  accept: 'text/html,application/xhtml+xml,image/jpeg;q=0.9,image/png;q=0.9,*/*;q=0.5',
  'accept-language': 'en,*;q=0.5',
};

export const isSuccess = (status: number): boolean => status >= 200 && status < 300;

/** One GET, following no redirect. Null when nothing answered, or the address was refused. */
export function request(url: URL, { allowHosts, lookup, cookieJar, signal }: Visit): Promise<Answer | null> {
  const stream = got.stream(url, {
    agent: guardedAgents(url, allowHosts),
    dnsLookup: lookup as OptionsInit['dnsLookup'],
    headers: HEADERS,
    maxHeaderSize: MAX_HEADER_BYTES,
    cookieJar,
    ignoreInvalidCookies: true,
    followRedirect: false,
    throwHttpErrors: false,
    signal,
  });
  return new Promise((resolve) => {
    const chunks: Buffer[] = [];
    let size = 0;
    let response: PlainResponse | undefined;
    const finish = (interrupted: boolean) => {
      stream.destroy();
      if (!response) return resolve(null);
      const { location, 'content-type': contentType } = response.headers;
      resolve({
        status: response.statusCode,
        // Node reads header bytes as Latin-1, and browsers read this one as UTF-8.
        location: location && Buffer.from(location, 'latin1').toString(),
        contentType,
        bytes: Buffer.concat(chunks, Math.min(size, MAX_BYTES + 1)),
        interrupted,
      });
    };
    stream.on('response', (head: PlainResponse) => {
      response = head;
      if (!isSuccess(head.statusCode)) finish(false);
    });
    stream.on('data', (chunk: Buffer) => {
      chunks.push(chunk);
      size += chunk.length;
      if (size > MAX_BYTES) finish(false);
    });
    stream.on('end', () => finish(false));
    stream.on('error', () => finish(true));
  });
}
