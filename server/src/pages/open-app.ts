import type { Language } from '#contract';
import type { Settings } from '../settings.ts';
import type { Page } from './layout.ts';

const WORDING: Record<Language, { title: string; app: string; web: string; elsewhere: string }> = {
  en: {
    title: 'Sign in',
    app: 'Open the app',
    web: 'Continue in this browser',
    elsewhere:
      'This link works only on the device where you asked for it. Otherwise, type the code from the e-mail into the app there.',
  },
  es: {
    title: 'Iniciar sesión',
    app: 'Abrir la app',
    web: 'Continuar en este navegador',
    elsewhere:
      'Este enlace solo funciona en el dispositivo desde el que lo pediste. Si no, escribe allí en la app el código del correo.',
  },
  de: {
    title: 'Anmelden',
    app: 'App öffnen',
    web: 'In diesem Browser fortfahren',
    elsewhere:
      'Dieser Link gilt nur auf dem Gerät, auf dem du ihn angefordert hast. Gib sonst dort den Code aus der E-Mail in die App ein.',
  },
  fr: {
    title: 'Connexion',
    app: 'Ouvrir l’application',
    web: 'Continuer dans ce navigateur',
    elsewhere:
      'Ce lien ne fonctionne que sur l’appareil depuis lequel vous l’avez demandé. Sinon, saisissez-y le code de l’e-mail dans l’application.',
  },
};

/** The token is in the fragment, which browsers and mail scanners never send to a server. */
const PASS_TOKEN_ON = `
const links = [...document.querySelectorAll('a')].map((link) => [link, link.getAttribute('href')]);
(onhashchange = () => {
  const token = new URLSearchParams(location.hash.slice(1)).get('token') ?? '';
  for (const [link, start] of links) link.href = start + encodeURIComponent(token);
})();`;

/** Where the mailed link leads. It redeems nothing: only the app that asked for the link can. */
export function openAppPage(language: Language, { WEB_DIR }: Settings): Page {
  const { title, app, web, elsewhere } = WORDING[language];
  return {
    title,
    language,
    script: PASS_TOKEN_ON,
    body: `<a class="button" href="trustcheck://sign-in?token=">${app}</a>
${WEB_DIR ? `<a class="button" href="/sign-in#token=">${web}</a>` : ''}
<p>${elsewhere}</p>`,
  };
}
