import { z } from 'zod';

export const PROBLEM_STATUS = {
  invalid_request: 400,
  invalid_link: 400,
  invalid_image: 400,
  invalid_code: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  quota_exhausted: 402,
  not_found: 404,
  key_reused: 409,
  check_closed: 409,
  subscription_in_account: 409,
  too_large: 413,
  fetch_failed: 422,
  fair_use: 429,
  rate_limited: 429,
  internal: 500,
  busy: 503,
  timeout: 504,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** Narrows a code, so that the app can name the cause in any language. */
export const ProblemReason = z.enum([
  // invalid_link
  'no_link',
  'several_links',

  // fetch_failed
  'unreachable',
  'slow',
  'blocked',
  'gone',
  /** The shop is closed or down for maintenance. */
  'closed',
  /** The site answered with an error of its own. */
  'site_error',
  /** Reading broke off inside the listing. */
  'incomplete',
  'empty',
  'not_a_page',

  /** `unauthorized`: the token's account was deleted, so nothing can bring its data back. */
  'account_deleted',
  /** `invalid_request`: mail to this address was refused. */
  'address_refused',
  /** `busy`: this server sends no mail at all. */
  'no_mail',
  /** `busy`: the mail server failed. */
  'mail_failed',
  /** `busy`: the mail server did not confirm in time. If the mail arrives, its code works. */
  'mail_slow',
  /** `invalid_code`: it is used, expired or out of tries, so a new one is needed. */
  'code_spent',
  /** `invalid_code`: the link was asked for on another device. */
  'other_device',
]);
export type ProblemReason = z.infer<typeof ProblemReason>;

export const ProblemBody = z.object({
  code: z.enum(Object.keys(PROBLEM_STATUS) as [ProblemCode, ...ProblemCode[]]),
  message: z.string(),
  reason: ProblemReason.optional(),
  resetsAt: z.iso.datetime().optional(),
  knownRetailer: z.string().optional(),
  retryAfterSeconds: z.number().int().optional(),
});
export type ProblemBody = z.infer<typeof ProblemBody>;

/** An expected failure, thrown wherever it is found and sent to the caller as it stands. */
export class Problem extends Error {
  readonly body: ProblemBody;

  constructor(code: ProblemCode, message: string, details: Omit<ProblemBody, 'code' | 'message'> = {}) {
    super(message);
    this.name = 'Problem';
    this.body = { ...details, code, message };
  }
}
