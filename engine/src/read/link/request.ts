import http, { type IncomingHttpHeaders } from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';
import type { TLSSocket } from 'node:tls';
import got, { type OptionsInit, type PlainResponse, type RequestError } from 'got';
import type { CookieJar } from 'tough-cookie';
import { guardedAgents } from './guard.ts';
import { completeChain, INCOMPLETE_CHAIN } from './issuers.ts';

export interface NetworkOptions {
  /** `host:port` entries that may be fetched although they are private. */
  allowHosts?: string[];
  lookup?: LookupFunction;
  /** Root certificates in PEM, in place of Node's. */
  trustedRoots?: string[];
  /** Told why a request got no answer, such as `ENOTFOUND`. The shopper is told only "unreachable". */
  onNetworkError?: (code: string) => void;
}

/** What all the requests of one check share. */
export interface Visit extends NetworkOptions {
  cookieJar: CookieJar;
  signal: AbortSignal;
}

export interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  /** Decompressed; one byte over the limit if there was more. Empty unless the status is 2xx or 503. */
  bytes: Buffer;
  /** The connection broke or the time ran out before the body's end. */
  interrupted: boolean;
}

interface NoAnswer {
  code: string;
  /** What the server presented, if TLS got that far. */
  certificate?: Buffer;
}

const MAX_HEADER_BYTES = 128 * 1024;
const MAX_CERTIFICATE_BYTES = 16 * 1024;
const HEADERS = {
  'user-agent': 'Mozilla/5.0 (compatible; ShoppingTrustChecker/1.0; reads one page when a shopper asks)',
  accept: 'text/html,application/xhtml+xml,image/jpeg;q=0.9,image/png;q=0.9,*/*;q=0.5',
  'accept-language': 'en,*;q=0.5',
};

export const isSuccess = (status: number): boolean => status >= 200 && status < 300;

/** One GET, following no redirect. Null when nothing answered, or the address was refused. */
export async function request(url: URL, visit: Visit, maxBytes: number): Promise<Answer | null> {
  let outcome = await send(url, visit, maxBytes);
  if ('code' in outcome && outcome.certificate && INCOMPLETE_CHAIN.includes(outcome.code)) {
    const download = async (issuer: URL) => {
      const answer = await send(issuer, visit, MAX_CERTIFICATE_BYTES);
      return 'bytes' in answer ? answer.bytes : Buffer.alloc(0);
    };
    const trustedRoots = await completeChain(outcome.certificate, download, visit.trustedRoots);
    if (trustedRoots) outcome = await send(url, { ...visit, trustedRoots }, maxBytes);
  }
  if (!('code' in outcome)) return outcome;
  visit.onNetworkError?.(outcome.code);
  return null;
}

async function send(url: URL, visit: Visit, maxBytes: number): Promise<Answer | NoAnswer> {
  const { allowHosts = [], lookup, trustedRoots, cookieJar, signal } = visit;
  if (signal.aborted) return { code: 'ERR_ABORTED' };
  let certificate: Buffer | undefined;
  const stream = got.stream(url, {
    // Browsers accept malformed headers. No connection is used twice, so none can be led out of step.
    request: (target, options) =>
      (target.protocol === 'https:' ? https : http)
        .request(target, { ...options, insecureHTTPParser: true })
        .once('socket', (socket) =>
          // Node discards the certificate with the socket when its own listener finds it unverified.
          socket.prependOnceListener(
            'secure',
            () => (certificate = (socket as TLSSocket).getPeerCertificate().raw),
          ),
        ),
    agent: guardedAgents(url, allowHosts),
    dnsLookup: lookup as OptionsInit['dnsLookup'],
    https: { certificateAuthority: trustedRoots, rejectUnauthorized: true },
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
    const finish = (error?: RequestError) => {
      stream.destroy();
      if (!response) return resolve({ code: codeOf(error), certificate });
      const bytes = Buffer.concat(chunks, Math.min(size, maxBytes + 1));
      resolve({ status: response.statusCode, headers: response.headers, bytes, interrupted: Boolean(error) });
    };
    stream.on('response', (head: PlainResponse) => {
      response = head;
      // Only its body tells a 503 for maintenance from one for robots.
      if (!isSuccess(head.statusCode) && head.statusCode !== 503) finish();
    });
    stream.on('data', (chunk: Buffer) => {
      chunks.push(chunk);
      size += chunk.length;
      if (size > maxBytes) finish();
    });
    stream.on('end', finish);
    stream.on('error', finish);
  });
}

/** The guard's refusals carry no code of their own. */
const codeOf = (error?: RequestError): string =>
  error?.message.includes('is not allowed') ? 'ADDRESS_NOT_ALLOWED' : (error?.code ?? 'UNKNOWN');
