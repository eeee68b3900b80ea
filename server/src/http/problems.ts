import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Problem, PROBLEM_STATUS, type ProblemBody } from '#contract';
import { signedOut } from '../accounts/users.ts';
import { Cancelled } from '../checks/deadline.ts';
import { isCallerGone, isDatabaseOutage } from '../db/errors.ts';

export const NOT_FOUND: ProblemBody = { code: 'not_found', message: 'There is nothing at this address.' };

export function sendProblem(reply: FastifyReply, problem: ProblemBody): FastifyReply {
  if (problem.retryAfterSeconds !== undefined) reply.header('retry-after', problem.retryAfterSeconds);
  if (problem.code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  // An upload that was refused half-way would otherwise stall a client that writes before it reads.
  reply.request.raw.unpipe().resume();
  return reply.code(PROBLEM_STATUS[problem.code]).type('application/json').send(problem);
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof Cancelled) reply.hijack();
  else sendProblem(reply, toProblem(error, request));
}

function toProblem(error: FastifyError, request: FastifyRequest): ProblemBody {
  if (error instanceof Problem) return error.body;
  if (isCallerGone(error)) return signedOut().body;
  if (isDatabaseOutage(error)) {
    request.log.error({ err: error }, 'database unavailable');
    return {
      code: 'busy',
      message: 'The database is unavailable. Try again in a moment.',
      retryAfterSeconds: 5,
    };
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return { code: 'too_large', message: 'The request is too large.' };
  if (statusCode < 500) return describeBadRequest(error, request);
  request.log.error({ err: error }, 'request failed');
  return { code: 'internal', message: 'Something went wrong on our side.' };
}

function describeBadRequest(
  { validation, validationContext }: FastifyError,
  request: FastifyRequest,
): ProblemBody {
  const { badBody } = request.routeOptions.config;
  if (badBody && (validationContext ?? 'body') === 'body') return badBody;
  const faults = validation?.map(
    ({ instancePath, message }) => `${instancePath.slice(1) || validationContext}: ${message}`,
  );
  return {
    code: 'invalid_request',
    message: faults?.join('; ') ?? 'The request could not be read. Send JSON.',
  };
}
