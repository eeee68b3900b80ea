import { Problem, type ProblemReason } from '#contract';
import { retailerAt } from '../../lexicon/retailers.ts';
import type { Answer } from './request.ts';

const MESSAGES = {
  unreachable: 'We could not reach this page. Check the link, or send a screenshot of the listing.',
  slow: 'This page took too long to answer. Try again, or send a screenshot of the listing.',
  blocked: 'This site does not let us read the page. Send a screenshot of the listing instead.',
  gone: 'This page no longer exists. Check the link, or send a screenshot of the listing.',
  closed: 'This shop is closed or down for maintenance. Try again later.',
  site_error: 'This site answered with an error. Try again later, or send a screenshot of the listing.',
  incomplete: 'We could read only part of this page. Try again, or send a screenshot of the listing.',
  empty: 'This page shows nothing that we can read. Send a screenshot of the listing instead.',
  not_a_page:
    'This is not a web page or a picture that we can read; it may be a PDF or a video. Send a screenshot of the listing instead.',
} satisfies Partial<Record<ProblemReason, string>>;

export type FailureReason = keyof typeof MESSAGES;

/** `url` is the address that served or refused the page, never one that only redirected. */
export function fetchFailure(reason: FailureReason, url: string | null, message = MESSAGES[reason]): Problem {
  const knownRetailer = url ? retailerAt(url)?.name : undefined;
  return new Problem('fetch_failed', message, { reason, ...(knownRetailer && { knownRetailer }) });
}

const BOT_WALL =
  /captcha|\brobot\b|automated (?:access|requests)|(?:checking|verifying) your browser|just a moment|access denied|ddos|cf[-_]chl|jschl|incapsula/i;
const MAINTENANCE = /maintenance|wartung|mantenimiento|manuten[zç]|onderhoud/i;

export function reasonForStatus({ status, headers, bytes }: Answer): FailureReason {
  if (status === 404 || status === 410) return 'gone';
  // 522 and 524 are Cloudflare's time-outs.
  if ([408, 504, 522, 524].includes(status)) return 'slow';
  // Shopify answers so for a shop that is frozen or locked.
  if (status === 402 || status === 423) return 'closed';
  if (status === 503) {
    const body = bytes.toString();
    return headers['cf-mitigated'] || (BOT_WALL.test(body) && !MAINTENANCE.test(body)) ? 'blocked' : 'closed';
  }
  // Some bot walls use codes of their own past 599.
  return (status >= 400 && status < 500) || status > 599 ? 'blocked' : 'site_error';
}

/** A linked picture that cannot be read is the link's failure: the shopper sent no image to correct. */
export function asLinkFailure(error: unknown, url: string | null): unknown {
  const isBadPicture = error instanceof Problem && ['invalid_image', 'too_large'].includes(error.body.code);
  return isBadPicture ? fetchFailure('not_a_page', url) : error;
}
