import { FAIR_USE_CHECKS, FAIR_USE_DAYS } from '@contract';
import { toFailure } from '@/api/failure';
import { useDateText } from './dates';
import { defineStrings } from './defineStrings';

/** Turns anything thrown into a sentence that says what happened and what to do. */
export function useFailureText() {
  const t = useText();
  const dateText = useDateText();
  return (error: unknown): string => {
    const { code, details } = toFailure(error);
    const { reason } = details;
    const cause = t(reason && reason !== 'no_link' ? `reason.${reason}` : code, {
      checks: FAIR_USE_CHECKS,
      days: FAIR_USE_DAYS,
    });
    if (details.resetsAt) return `${cause} ${t('againOn', { date: dateText(details.resetsAt, 'moment') })}`;
    if (code !== 'rate_limited') return cause;
    return `${cause} ${t('againIn', { count: Math.ceil((details.retryAfterSeconds ?? 60) / 60) })}`;
  };
}

const useText = defineStrings('failures', {
  offline: {
    en: "You're offline. Connect and try again.",
    es: 'No tienes conexión. Conéctate y vuelve a intentarlo.',
    de: 'Du bist offline. Stell eine Verbindung her und versuch es erneut.',
    fr: 'Vous êtes hors ligne. Connectez-vous à Internet et réessayez.',
  },
  no_connection: {
    en: "We can't reach our server right now.",
    es: 'Ahora mismo no podemos conectar con nuestro servidor.',
    de: 'Unser Server ist gerade nicht erreichbar.',
    fr: 'Notre serveur est injoignable pour le moment.',
  },
  no_server: {
    en: 'This build of the app has no server address (EXPO_PUBLIC_API_URL).',
    es: 'Esta versión de la app no tiene dirección de servidor (EXPO_PUBLIC_API_URL).',
    de: 'Dieser Build der App hat keine Serveradresse (EXPO_PUBLIC_API_URL).',
    fr: 'Cette version de l’app n’a pas d’adresse de serveur (EXPO_PUBLIC_API_URL).',
  },
  canceled: { en: 'Cancelled.', es: 'Cancelado.', de: 'Abgebrochen.', fr: 'Annulé.' },
  timeout: {
    en: 'This took too long. Try again.',
    es: 'Ha tardado demasiado. Vuelve a intentarlo.',
    de: 'Das hat zu lange gedauert. Versuch es erneut.',
    fr: 'Cela a pris trop de temps. Réessayez.',
  },
  busy: {
    en: "We're very busy right now. Try again in a moment.",
    es: 'Estamos muy ocupados. Inténtalo en un momento.',
    de: 'Gerade ist viel los. Versuch es gleich noch einmal.',
    fr: 'Nous sommes très sollicités. Réessayez dans un instant.',
  },
  internal: {
    en: 'Something went wrong on our side. Try again.',
    es: 'Algo falló por nuestra parte. Vuelve a intentarlo.',
    de: 'Bei uns ist etwas schiefgelaufen. Versuch es erneut.',
    fr: 'Un problème est survenu de notre côté. Réessayez.',
  },
  invalid_request: {
    en: "The server didn't understand the app. An update may help.",
    es: 'El servidor no entendió a la app. Prueba a actualizarla.',
    de: 'Der Server hat die App nicht verstanden. Ein Update kann helfen.',
    fr: 'Le serveur n’a pas compris l’app. Une mise à jour peut aider.',
  },
  invalid_link: {
    en: 'Enter a valid link',
    es: 'Introduce un enlace válido',
    de: 'Gib einen gültigen Link ein',
    fr: 'Saisissez un lien valide',
  },
  invalid_image: {
    en: "We can't open this picture. Choose a JPEG or PNG, or take a new screenshot.",
    es: 'No podemos abrir esta imagen. Elige un JPEG o PNG, o haz otra captura.',
    de: 'Wir können dieses Bild nicht öffnen. Wähle ein JPEG oder PNG oder mach einen neuen Screenshot.',
    fr: 'Impossible d’ouvrir cette image. Choisissez un JPEG ou un PNG, ou refaites une capture.',
  },
  too_large: {
    en: 'This is too large to check. Send a screenshot of just the offer.',
    es: 'Es demasiado grande. Envía una captura solo de la oferta.',
    de: 'Das ist zu groß. Schick einen Screenshot nur vom Angebot.',
    fr: 'C’est trop volumineux. Envoyez une capture de l’offre seule.',
  },
  invalid_code: {
    en: 'That code is wrong or has expired. Check it, or send a new one.',
    es: 'El código es incorrecto o ha caducado. Compruébalo o pide otro.',
    de: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    fr: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
  },
  invalid_receipt: {
    en: "We couldn't confirm this purchase with the store.",
    es: 'No pudimos confirmar esta compra con la tienda.',
    de: 'Wir konnten diesen Kauf beim Store nicht bestätigen.',
    fr: 'Nous n’avons pas pu confirmer cet achat auprès de la boutique.',
  },
  unauthorized: {
    en: 'Your session has ended.',
    es: 'Tu sesión ha terminado.',
    de: 'Deine Sitzung ist beendet.',
    fr: 'Votre session a pris fin.',
  },
  not_found: {
    en: 'This check no longer exists.',
    es: 'Esta revisión ya no existe.',
    de: 'Diese Prüfung gibt es nicht mehr.',
    fr: 'Cette analyse n’existe plus.',
  },
  key_reused: {
    en: 'This check got mixed up with another. Start it again.',
    es: 'Esta revisión se confundió con otra. Empieza de nuevo.',
    de: 'Diese Prüfung wurde mit einer anderen verwechselt. Starte sie neu.',
    fr: 'Cette analyse a été confondue avec une autre. Relancez-la.',
  },
  quota_exhausted: {
    en: "You've used this week's free check.",
    es: 'Ya usaste la revisión gratis de esta semana.',
    de: 'Du hast die Gratis-Prüfung dieser Woche verbraucht.',
    fr: 'Vous avez utilisé l’analyse gratuite de la semaine.',
  },
  fair_use: {
    en: "You've reached the fair-use limit of {{checks}} checks in {{days}} days.",
    es: 'Has llegado al límite de uso razonable de {{checks}} revisiones en {{days}} días.',
    de: 'Du hast die Fair-Use-Grenze von {{checks}} Prüfungen in {{days}} Tagen erreicht.',
    fr: 'Vous avez atteint la limite d’usage raisonnable de {{checks}} analyses en {{days}} jours.',
  },
  rate_limited: {
    en: 'Too many tries.',
    es: 'Demasiados intentos.',
    de: 'Zu viele Versuche.',
    fr: 'Trop de tentatives.',
  },
  fetch_failed: {
    en: "We couldn't read this page.",
    es: 'No pudimos leer esta página.',
    de: 'Wir konnten diese Seite nicht lesen.',
    fr: 'Nous n’avons pas pu lire cette page.',
  },
  'reason.several_links': {
    en: "There's more than one link here. Keep only the listing's.",
    es: 'Hay más de un enlace. Deja solo el del anuncio.',
    de: 'Hier steht mehr als ein Link. Behalte nur den zum Angebot.',
    fr: 'Il y a plusieurs liens. Ne gardez que celui de l’annonce.',
  },
  'reason.unreachable': {
    en: "The site didn't answer. Check the link for typos.",
    es: 'El sitio no respondió. Comprueba que el enlace esté bien escrito.',
    de: 'Die Website hat nicht geantwortet. Prüfe den Link auf Tippfehler.',
    fr: 'Le site n’a pas répondu. Vérifiez l’orthographe du lien.',
  },
  'reason.slow': {
    en: 'The site was too slow to answer.',
    es: 'El sitio tardó demasiado en responder.',
    de: 'Die Website hat zu langsam geantwortet.',
    fr: 'Le site a mis trop de temps à répondre.',
  },
  'reason.blocked': {
    en: 'The site showed us a login or robot check instead of the listing.',
    es: 'El sitio nos mostró un inicio de sesión o un control antirrobots en lugar del anuncio.',
    de: 'Die Website hat uns statt des Angebots eine Anmeldung oder Roboterprüfung gezeigt.',
    fr: 'Le site nous a montré une page de connexion ou un test anti-robot au lieu de l’annonce.',
  },
  'reason.gone': {
    en: 'The listing is gone, or the link is incomplete.',
    es: 'El anuncio ya no existe o el enlace está incompleto.',
    de: 'Das Angebot ist weg oder der Link ist unvollständig.',
    fr: 'L’annonce a disparu ou le lien est incomplet.',
  },
  'reason.empty': {
    en: 'The page came to us empty. It may only show in a browser or its app.',
    es: 'La página nos llegó vacía. Quizá solo se vea en un navegador o en su app.',
    de: 'Die Seite kam leer bei uns an. Vielleicht erscheint sie nur im Browser oder in ihrer App.',
    fr: 'La page nous est parvenue vide. Elle ne s’affiche peut-être que dans un navigateur ou son app.',
  },
  'reason.not_a_page': {
    en: 'This link leads to a file, such as a PDF or a video, not to a page.',
    es: 'Este enlace lleva a un archivo, como un PDF o un vídeo, no a una página.',
    de: 'Dieser Link führt zu einer Datei, etwa einem PDF oder Video, nicht zu einer Seite.',
    fr: 'Ce lien mène à un fichier, comme un PDF ou une vidéo, et non à une page.',
  },
  againOn: {
    en: 'You can check again from {{date}}.',
    es: 'Podrás volver a revisar desde el {{date}}.',
    de: 'Ab {{date}} kannst du wieder prüfen.',
    fr: 'Vous pourrez recommencer à partir du {{date}}.',
  },
  againIn_one: {
    en: 'Wait a minute, then try again.',
    es: 'Espera un minuto y vuelve a intentarlo.',
    de: 'Warte eine Minute und versuch es erneut.',
    fr: 'Patientez une minute, puis réessayez.',
  },
  againIn_other: {
    en: 'Wait {{count}} minutes, then try again.',
    es: 'Espera {{count}} minutos y vuelve a intentarlo.',
    de: 'Warte {{count}} Minuten und versuch es erneut.',
    fr: 'Patientez {{count}} minutes, puis réessayez.',
  },
});
