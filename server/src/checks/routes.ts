import multipart from '@fastify/multipart';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { Check, CheckPage, CheckPageQuery, MAX_PICTURE_PARTS } from '#contract';
import { type Api, answers, NO_CONTENT } from '../http/api.ts';
import { callerOf } from '../http/authentication.ts';
import type { Services } from '../services.ts';
import { Additions } from './additions.ts';
import { screenUser } from './admission.ts';
import { deleteCheck, deleteHistory, findCheck, listChecks, presentCheck } from './history.ts';
import { LinkBody, readLink, UPLOAD_LIMITS } from './input.ts';
import { idempotencyKeyOf, Intake } from './intake.ts';
import { CheckRunner } from './runner.ts';

const CheckHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,200}$/, 'must be 1 to 200 printable ASCII characters')
    .optional(),
});
const CheckId = z.object({ id: z.string() });

const PICTURES = {
  'multipart/form-data': z.object({ image: z.array(z.file()).min(1).max(MAX_PICTURE_PARTS) }),
};

/** The body is read by hand, since an upload is a stream; this only describes it. */
const describeBodies =
  (bodies: Record<string, z.ZodType>): typeof jsonSchemaTransform =>
  (route) => {
    const { schema, url } = jsonSchemaTransform(route);
    const content = Object.entries(bodies).map(([type, body]) => [
      type,
      { schema: z.toJSONSchema(body, { io: 'input', target: 'openapi-3.0' }) },
    ]);
    return { url, schema: { ...schema, body: { content: Object.fromEntries(content) } } };
  };

export async function checkRoutes(api: Api, services: Services): Promise<void> {
  const { db, now } = services;
  const intake = new Intake(services);
  const runner = new CheckRunner(services);
  const additions = new Additions(services);
  api.addHook('onClose', async () => void (await Promise.all([runner.close(), additions.close()])));
  await api.register(multipart, { limits: UPLOAD_LIMITS });

  api.post(
    '/checks',
    {
      schema: { summary: 'Check a link or a screenshot', headers: CheckHeaders, response: answers(Check) },
      config: {
        swaggerTransform: describeBodies({ 'application/json': LinkBody, ...PICTURES }),
        badBody: { code: 'invalid_link', message: 'Send JSON with a “url”, or a form with an “image” file.' },
      },
    },
    async (request, reply) => {
      const link = request.isMultipart() ? undefined : readLink(request.body);
      await screenUser(services, callerOf(request).user.id, idempotencyKeyOf(request));
      const check = runner.check.bind(runner);
      return link ? intake.link(reply, link, check) : intake.pictures(reply, check);
    },
  );

  api.post(
    '/checks/:id/pictures',
    {
      schema: {
        summary: 'Read more pictures of the same listing into a check',
        params: CheckId,
        headers: CheckHeaders,
        response: answers(Check),
      },
      config: {
        swaggerTransform: describeBodies(PICTURES),
        badBody: { code: 'invalid_image', message: 'Send a form with an “image” file.' },
      },
    },
    async (request, reply) => {
      await additions.screen(callerOf(request).user.id, request.params.id, idempotencyKeyOf(request));
      return intake.pictures(reply, (order) => additions.add(request.params.id, order));
    },
  );

  api.get(
    '/checks',
    {
      schema: { summary: 'History, newest first', querystring: CheckPageQuery, response: answers(CheckPage) },
    },
    (request) => listChecks(db, callerOf(request).user.id, request.query, now()),
  );

  api.get(
    '/checks/:id',
    { schema: { summary: 'One check', params: CheckId, response: answers(Check) } },
    async (request) =>
      presentCheck(db, await findCheck(db, callerOf(request).user.id, request.params.id), now()),
  );

  api.delete(
    '/checks/:id',
    { schema: { summary: 'Delete one check', params: CheckId, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteCheck(db, callerOf(request).user.id, request.params.id);
      services.clearTraces();
      return reply.code(204).send();
    },
  );

  api.delete(
    '/checks',
    { schema: { summary: 'Delete all history', response: NO_CONTENT } },
    async (request, reply) => {
      await deleteHistory(db, callerOf(request).user.id);
      services.clearTraces();
      return reply.code(204).send();
    },
  );
}
