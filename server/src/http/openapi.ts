import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };
import { type Api, OPEN_TO_ALL } from './api.ts';

/** Describes the routes that are added after it. */
export async function publishOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Trust Check API', description: manifest.description, version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', { schema: { hide: true, ...OPEN_TO_ALL } }, async () => api.swagger());
}
