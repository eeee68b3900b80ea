import Fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { CHECK_TIMEOUT_MS } from '#contract';
import { accountRoutes } from '../accounts/routes.ts';
import { billingRoutes } from '../billing/routes.ts';
import { checkRoutes } from '../checks/routes.ts';
import { pageRoutes } from '../pages/routes.ts';
import type { Services } from '../services.ts';
import type { Api } from './api.ts';
import { requireSessions } from './authentication.ts';
import { drainOnClose } from './draining.ts';
import { healthRoute } from './health.ts';
import { publishOpenApi } from './openapi.ts';
import { answerError, NOT_FOUND, sendProblem } from './problems.ts';
import { serveWebBuild } from './web-build.ts';

const MAX_JSON_BYTES = 128 * 1024;

export async function buildApp(services: Services): Promise<Api> {
  const { settings } = services;
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // Fastify's own request lines hold the client's address and the full path.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: CHECK_TIMEOUT_MS,
    return503OnClosing: false,
    forceCloseConnections: true,
    // Draining runs under this limit, and has a limit of its own.
    pluginTimeout: 0,
    frameworkErrors: (_error, _request, reply) => void sendProblem(reply, NOT_FOUND),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  addCommonHooks(app);
  drainOnClose(app);

  await app.register(async (api: Api) => {
    requireSessions(api, services);
    await publishOpenApi(api);
    healthRoute(api, services);
    accountRoutes(api, services);
    billingRoutes(api, services);
    await api.register((scope: Api) => checkRoutes(scope, services));
  });
  pageRoutes(app, settings);
  await serveWebBuild(app, settings.WEB_DIR);
  await app.ready();
  return app;
}

function addCommonHooks(app: Api): void {
  app.addHook('onRequest', async ({ raw: { headers } }, reply) => {
    reply.headers({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
    });
    // Many clients name a content type on a call that has no body, which Fastify would refuse.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
  });

  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    const line = {
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    request.log[routeOptions.url === '/health' ? 'debug' : 'info'](line, 'request');
  });
}
