import type { ProblemCode, ProblemReason } from '@contract';
import { isAxiosError, isCancel } from 'axios';
import { ProblemBody } from './schemas';

export type FailureCode = ProblemCode | 'offline' | 'no_connection' | 'no_server' | 'canceled';
type Details = Omit<ProblemBody, 'code' | 'message'>;

const UNANSWERED: FailureCode[] = ['offline', 'no_connection', 'timeout'];
const PASSING: FailureCode[] = [...UNANSWERED, 'busy', 'internal', 'rate_limited', 'fetch_failed'];

/** The one kind of error that leaves this folder. `useFailureText` puts it into words. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Details = {},
  ) {
    super(code);
    this.name = 'Failure';
  }

  get retryCanHelp(): boolean {
    return PASSING.includes(this.code);
  }

  /** No answer came, so only the server knows whether the call went through. */
  get isUnanswered(): boolean {
    return UNANSWERED.includes(this.code);
  }
}

export function toFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  if (isCancel(error)) return new Failure('canceled');
  if (!isAxiosError(error)) return new Failure('internal');
  if (!error.response) return new Failure(error.code === 'ETIMEDOUT' ? 'timeout' : 'no_connection');
  const problem = ProblemBody.safeParse(error.response.data).data;
  // Any other body comes from something in between, such as a proxy or a hotel's Wi-Fi page.
  return problem ? new Failure(problem.code, problem) : new Failure('no_connection');
}

export const failedWith = (error: unknown, code: FailureCode) =>
  error instanceof Failure && error.code === code;

export const failedBecause = (error: unknown, reason: ProblemReason) =>
  error instanceof Failure && error.details.reason === reason;

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure;
  }
}
