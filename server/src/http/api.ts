import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ProblemBody } from '#contract';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route checks the bearer token by its own rules. */
    readsOwnToken?: boolean;
    /** The answer to a body that cannot be parsed or does not fit, in place of `invalid_request`. */
    badBody?: ProblemBody;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const PROBLEMS = { '4xx': ProblemBody, '5xx': ProblemBody };

export const answers = <Body extends z.ZodType>(body: Body) => ({ 200: body, ...PROBLEMS });

export const NO_CONTENT = { 204: z.undefined().describe('Done'), ...PROBLEMS };

/** In a route's schema: it needs no session. Every other API route does. */
export const OPEN_TO_ALL = { security: [] };
