import type { FastifyRequest } from 'fastify';
import { AnonymousRequest, MagicLinkRequest, Me, quotaWeek, Session, SignInProof } from '#contract';
import { bearerToken, callerOf } from '../http/authentication.ts';
import { type Api, answers, NO_CONTENT, OPEN_TO_ALL } from '../http/api.ts';
import { limits } from '../limits/limits.ts';
import { spendAllowance } from '../limits/rate-limit.ts';
import { rareWarning } from '../log.ts';
import { useFreeCheck } from '../quota/free-week.ts';
import type { Services } from '../services.ts';
import { describeUser } from './me.ts';
import { endSession, openSession, refreshSession } from './sessions.ts';
import { completeSignIn } from './sign-in.ts';
import { requestSignIn } from './sign-in-request.ts';
import { createUser, deleteUser } from './users.ts';

const PROXY_WARNING_INTERVAL_MS = 10 * 60_000;

const isFromUnlistedProxy = ({ headers, ip, socket }: FastifyRequest) =>
  ip === socket.remoteAddress && (headers['x-forwarded-for']?.toString() ?? ip).trim() !== ip;

export function accountRoutes(api: Api, services: Services): void {
  const { db, settings, now } = services;
  const erase = (userId: string) => deleteUser(db, userId, now()).then(services.clearTraces);
  const warnOfProxy = rareWarning(
    services.log,
    'a sign-up came through a proxy that TRUST_PROXY does not list, so all its users share one limit',
    PROXY_WARNING_INTERVAL_MS,
  );

  api.post(
    '/auth/anonymous',
    {
      schema: {
        summary: 'Start as an anonymous user',
        ...OPEN_TO_ALL,
        body: AnonymousRequest.nullish(),
        response: answers(Session),
      },
    },
    async (request) => {
      if (isFromUnlistedProxy(request)) warnOfProxy();
      await spendAllowance(db, limits.signUps(settings, request.ip), now());
      const usedOn = request.body?.freeCheckUsedInWeek;
      return db.transaction(async (tx) => {
        const { id, createdAt } = await createUser(tx, null, now());
        if (usedOn && quotaWeek(new Date(usedOn)).weekStart === quotaWeek(createdAt).weekStart) {
          await useFreeCheck(tx, id, createdAt);
        }
        return openSession(tx, id, createdAt);
      });
    },
  );

  api.post(
    '/auth/refresh',
    {
      schema: { summary: 'Exchange a token, lapsed or not, for a new one', response: answers(Session) },
      config: { readsOwnToken: true },
    },
    (request) => refreshSession(db, bearerToken(request), now()),
  );

  api.post(
    '/auth/magic-link',
    { schema: { summary: 'Mail a sign-in link and code', body: MagicLinkRequest, response: NO_CONTENT } },
    async (request, reply) => {
      await requestSignIn(services, callerOf(request), {
        ...request.body,
        clientAddress: request.ip,
        // Never the Host header, which the caller chooses.
        publicUrl: settings.PUBLIC_URL ?? api.listeningOrigin,
      });
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Sign in with the mailed token or code',
        body: SignInProof,
        response: answers(Session),
      },
      config: {
        readsOwnToken: true,
        badBody: { code: 'invalid_code', message: 'Send the link’s token or the 8-digit code.' },
      },
    },
    (request) => completeSignIn(db, bearerToken(request), request.body, now()),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async (request, reply) => {
      const { user, sessionId } = callerOf(request);
      // Nobody could reach an anonymous user's data again, so it is not kept.
      await (user.email ? endSession(db, sessionId) : erase(user.id));
      return reply.code(204).send();
    },
  );

  api.get(
    '/me',
    { schema: { summary: 'The user, their entitlement and their quota', response: answers(Me) } },
    (request) => describeUser(services, callerOf(request).user),
  );

  api.delete(
    '/account',
    { schema: { summary: 'Delete the user and all their data', response: NO_CONTENT } },
    async (request, reply) => {
      await erase(callerOf(request).user.id);
      return reply.code(204).send();
    },
  );
}
