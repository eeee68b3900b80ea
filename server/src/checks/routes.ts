import multipart from '@fastify/multipart';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { Check, CheckPage, CheckPageQuery } from '#contract';
import { untilAborted } from '../abort.ts';
import { type Api, answers, NO_CONTENT } from '../http/api.ts';
import { callerOf } from '../http/authentication.ts';
import type { Services } from '../services.ts';
import { requestSignal } from './deadline.ts';
import { deleteCheck, deleteHistory, findCheck, listChecks } from './history.ts';
import { LinkBody, readCheckInput, UPLOAD_LIMITS } from './input.ts';
import { OpenRequests } from './open-requests.ts';
import { CheckRunner } from './runner.ts';

const CheckHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,200}$/, 'must be 1 to 200 printable ASCII characters')
    .optional(),
});
const CheckId = z.object({ id: z.string() });

/** The body is read by hand, since an upload is a stream; this only describes it. */
const describeBody: typeof jsonSchemaTransform = (route) => {
  const { schema, url } = jsonSchemaTransform(route);
  const describe = (body: z.ZodType) => ({
    schema: z.toJSONSchema(body, { io: 'input', target: 'openapi-3.0' }),
  });
  const content = {
    'application/json': describe(LinkBody),
    'multipart/form-data': describe(z.object({ image: z.file() })),
  };
  return { url, schema: { ...schema, body: { content } } };
};

export async function checkRoutes(api: Api, services: Services): Promise<void> {
  const { db } = services;
  const runner = new CheckRunner(services);
  const openRequests = new OpenRequests();
  api.addHook('onClose', () => runner.close());
  await api.register(multipart, { limits: UPLOAD_LIMITS });

  api.post(
    '/checks',
    {
      schema: { summary: 'Check a link or a screenshot', headers: CheckHeaders, response: answers(Check) },
      config: {
        swaggerTransform: describeBody,
        badBody: { code: 'invalid_link', message: 'Send JSON with a “url”, or a form with an “image” file.' },
      },
    },
    (request, reply) => {
      const userId = callerOf(request).user.id;
      const idempotencyKey = request.headers['idempotency-key'] ?? null;
      const signal = requestSignal(reply);
      return openRequests.hold(userId, async () => {
        const input = await untilAborted(readCheckInput(request), signal);
        return runner.check({ userId, input, idempotencyKey }, signal);
      });
    },
  );

  api.get(
    '/checks',
    {
      schema: { summary: 'History, newest first', querystring: CheckPageQuery, response: answers(CheckPage) },
    },
    (request) => listChecks(db, callerOf(request).user.id, request.query),
  );

  api.get(
    '/checks/:id',
    { schema: { summary: 'One check', params: CheckId, response: answers(Check) } },
    (request) => findCheck(db, callerOf(request).user.id, request.params.id),
  );

  api.delete(
    '/checks/:id',
    { schema: { summary: 'Delete one check', params: CheckId, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteCheck(db, callerOf(request).user.id, request.params.id);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/checks',
    { schema: { summary: 'Delete all history', response: NO_CONTENT } },
    async (request, reply) => {
      await deleteHistory(db, callerOf(request).user.id);
      return reply.code(204).send();
    },
  );
}
