import type { Language } from '#contract';

interface MailWording {
  subject: string;
  code: string;
  link: string;
  validity: (minutes: number) => string;
  warning: string;
}

const WORDING: Record<Language, MailWording> = {
  en: {
    subject: 'Sign in to Trust Check',
    code: 'Type this code into the app to sign in:',
    link: 'Or open this link on the device where you asked for it:',
    validity: (minutes) => `The code and the link work once, for ${minutes} minutes.`,
    warning: 'Never share them with anyone. If you did not ask to sign in, ignore this e-mail.',
  },
  es: {
    subject: 'Inicia sesión en Trust Check',
    code: 'Escribe este código en la app para iniciar sesión:',
    link: 'O abre este enlace en el dispositivo desde el que lo pediste:',
    validity: (minutes) => `El código y el enlace sirven una sola vez, durante ${minutes} minutos.`,
    warning: 'No los compartas con nadie. Si no pediste iniciar sesión, ignora este correo.',
  },
  de: {
    subject: 'Bei Trust Check anmelden',
    code: 'Gib diesen Code in der App ein, um dich anzumelden:',
    link: 'Oder öffne diesen Link auf dem Gerät, auf dem du ihn angefordert hast:',
    validity: (minutes) => `Code und Link gelten einmalig und ${minutes} Minuten lang.`,
    warning: 'Gib sie niemals weiter. Wenn du dich nicht anmelden wolltest, ignoriere diese E-Mail.',
  },
  fr: {
    subject: 'Connexion à Trust Check',
    code: 'Saisissez ce code dans l’application pour vous connecter :',
    link: 'Ou ouvrez ce lien sur l’appareil depuis lequel vous l’avez demandé :',
    validity: (minutes) => `Le code et le lien sont valables une seule fois, pendant ${minutes} minutes.`,
    warning: 'Ne les communiquez à personne. Si vous n’avez rien demandé, ignorez cet e-mail.',
  },
};

export function signInMail(language: Language, secrets: { link: string; code: string; minutes: number }) {
  const { subject, code, link, validity, warning } = WORDING[language];
  const paragraphs = [code, secrets.code, link, secrets.link, `${validity(secrets.minutes)}\n${warning}`];
  return { subject, text: `${paragraphs.join('\n\n')}\n` };
}
