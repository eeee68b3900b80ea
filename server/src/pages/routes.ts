import type { Api } from '../http/api.ts';
import type { Settings } from '../settings.ts';
import { sendPage } from './layout.ts';
import { LEGAL_PAGES } from './legal.ts';
import { openAppPage } from './open-app.ts';

export function pageRoutes(app: Api, settings: Settings): void {
  app.get('/auth/open', (request, reply) => {
    const page = openAppPage(request.headers['accept-language'] ?? '', settings.WEB_DIR !== undefined);
    return sendPage(reply.header('vary', 'accept-language'), page);
  });
  for (const [name, page] of Object.entries(LEGAL_PAGES)) {
    app.get(`/legal/${name}`, (_request, reply) => sendPage(reply, page(settings)));
  }
}
