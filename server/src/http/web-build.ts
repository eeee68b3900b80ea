import staticFiles from '@fastify/static';
import type { Api } from './api.ts';
import { NOT_FOUND, sendProblem } from './problems.ts';

/** Serves the app's web build, if there is one, and answers whatever no route matched. */
export async function serveWebBuild(app: Api, folder: string | undefined): Promise<void> {
  if (folder) await app.register(staticFiles, { root: folder, dotfiles: 'ignore' });
  app.setNotFoundHandler((request, reply) => {
    const isNavigation = request.method === 'GET' && request.headers.accept?.includes('text/html');
    return folder && isNavigation ? reply.sendFile('index.html') : sendProblem(reply, NOT_FOUND);
  });
}
