import { Language } from '#contract';
import type { Api } from '../http/api.ts';
import type { Settings } from '../settings.ts';
import { type Page, sendPage } from './layout.ts';
import { LEGAL_PAGES } from './legal.ts';
import { openAppPage } from './open-app.ts';

/** The first of the listed language tags that we have. */
const chooseLanguage = (tags: string): Language =>
  tags
    .split(',')
    .map((tag) => Language.safeParse(tag.trim().slice(0, 2).toLowerCase()).data)
    .find(Boolean) ?? 'en';

export function pageRoutes(app: Api, settings: Settings): void {
  const serve = (path: string, page: (language: Language, settings: Settings) => Page) =>
    app.get<{ Querystring: { lang?: string } }>(path, ({ query, headers }, reply) => {
      const language = chooseLanguage([query.lang, headers['accept-language']].join());
      return sendPage(reply.header('vary', 'accept-language'), page(language, settings));
    });
  serve('/auth/open', openAppPage);
  for (const [name, page] of Object.entries(LEGAL_PAGES)) serve(`/legal/${name}`, page);
}
