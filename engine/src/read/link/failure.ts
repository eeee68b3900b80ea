import { Problem, type ProblemReason } from '#contract';
import { retailerAt } from '../../lexicon/retailers.ts';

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

export function reasonForStatus(status: number): FailureReason {
  if (status === 404 || status === 410) return 'gone';
  if (status === 408 || status === 504) return 'slow';
  // Bot walls answer 503 as often as 403, and some use codes of their own past 599.
  return (status >= 400 && status < 500) || status === 503 || status > 599 ? 'blocked' : 'unreachable';
}

/** A linked picture that cannot be read is the link's failure: the shopper sent no image to correct. */
export function asLinkFailure(error: unknown, url: string | null): unknown {
  const isBadPicture = error instanceof Problem && ['invalid_image', 'too_large'].includes(error.body.code);
  return isBadPicture ? fetchFailure('not_a_page', url) : error;
}
