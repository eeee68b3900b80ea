import type { FastifyReply } from 'fastify';
import { CHECK_TIMEOUT_MS, Problem } from '#contract';

/** Leaves the answer time to reach a client that itself gives up at the limit. */
const ANSWER_MARGIN_MS = 1000;

/** The client closed the connection, so nobody is left to answer. */
export class Cancelled extends Error {}

/** Aborts when the client goes away or the request's time is up, with the reason to throw. */
export function watchRequest(reply: FastifyReply): AbortController {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Problem('timeout', 'The check took too long and was not counted. Try again.')),
    Math.max(0, CHECK_TIMEOUT_MS - ANSWER_MARGIN_MS - reply.elapsedTime),
  );
  // Not `request.signal`, which fires as soon as a POST's body has been read.
  const onClose = () => {
    clearTimeout(timer);
    if (!reply.raw.writableFinished) controller.abort(new Cancelled());
  };
  if (reply.raw.destroyed) onClose();
  else reply.raw.once('close', onClose);
  return controller;
}
