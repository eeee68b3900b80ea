import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

export const EXAMPLE_PAGES = ['fine', 'check-first', 'dont-buy', 'not-enough-data'];

/** Serves the invented listings on a loopback port of their own, so that the fetcher may be allowed that port alone. */
export async function serveExamples(): Promise<{ url: URL; close(): Promise<void> }> {
  const site = Fastify({ forceCloseConnections: true });
  await site.register(fastifyStatic, { root: join(import.meta.dirname, '../examples') });
  const url = new URL(await site.listen({ host: '127.0.0.1', port: 0 }));
  return { url, close: () => site.close() };
}
