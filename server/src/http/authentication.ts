import type { FastifyRequest } from 'fastify';
import { type Caller, identifyCaller } from '../accounts/sessions.ts';
import { signedOut } from '../accounts/users.ts';
import type { Services } from '../services.ts';
import type { Api } from './api.ts';

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signedOut();
  return token;
}

export const callerOf = (request: FastifyRequest): Caller => request.getDecorator<Caller>('caller');

/** Refuses callers without a session before their body is read, on every route that does not opt out. */
export function requireSessions(api: Api, { db, now }: Services): void {
  api.decorateRequest('caller', null);
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { schema, config } = request.routeOptions;
    if (schema?.security?.length === 0 || config.readsOwnToken) return;
    request.setDecorator('caller', await identifyCaller(db, bearerToken(request), now()));
  });
}
