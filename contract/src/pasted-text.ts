const SCHEME = /^https?:\/\//i;
const LINK_CHARACTERS = /^[\w%&=?/#+.,~-]+$/;
/** Mail and terminals wrap no line that is shorter than this. */
const NARROWEST_LINE = 30;

/** A mail's signature begins at its dashes, its sign-off or its mailer's note. */
const SIGNATURE =
  /^[ \t]*(?:-- ?$|_{4,}|(?:(?:best|kind|warm) (?:regards|wishes)|regards|best|cheers|sincerely|(?:mit freundlichen|viele|liebe|beste) grü(?:ß|ss)en?|cordialement|(?:un )?saludos?|(?:cordiali )?saluti|atenciosamente|(?:met vriendelijke )?groet(?:en)?)[,.!]? ?$|(?:sent (?:from|with|via)|gesendet (?:von|mit)|envoyé (?:de|depuis)|enviado (?:desde|de|do)|inviato da|verzonden (?:vanaf|met)) )/imu;
/** An invitation to install an app, with the link that follows it. */
const APP_ADVERT =
  /(?:\b(?:download|install|get|lade|hol dir|télécharge|descarga|scarica|baixe)[^\n:/]{0,40}\b(?:app|appli|application|aplicación|aplicativo|for (?:ios|android))\b)[^/]{0,80}\/\/?\S+/giu;

/** The text without what a mailer or an app added to it. */
export const withoutAdditions = (text: string): string =>
  (text.split(SIGNATURE, 1)[0] ?? '').replace(APP_ADVERT, ' ');

/** Mail and terminals break long links. Any other next line is left alone: "S/M", "50%", a date. */
export function rejoinWrappedLinks(text: string, isLink: (word: string) => boolean): string {
  let link = '';
  return text
    .split(/\r\n?|\n/)
    .map((line) => {
      const piece = line.trim();
      const continues =
        SCHEME.test(link) && LINK_CHARACTERS.test(piece) && fits(link, piece) && !isLink(piece);
      link = continues ? link + piece : piece.slice(piece.lastIndexOf(' ') + 1);
      return continues ? piece : `\n${piece}`;
    })
    .join('');
}

function fits(link: string, piece: string): boolean {
  if (/[?&][\w-]+=/.test(piece) || (/[?&=]$/.test(link) && /=.|%[\dA-F]{2}/.test(piece))) return true;
  if (link.length < NARROWEST_LINE) return false;
  if (/%[\dA-F]{2}|\.html?$/.test(piece) || (link.includes('?') && /^[a-z_]+=./.test(piece))) return true;
  if (piece.length >= NARROWEST_LINE) return /[\d/_-]/.test(piece) && /[a-z]/i.test(piece);
  const isPath = /^[a-z\d/_-]{12,}$/.test(piece) && /[a-z]/.test(piece);
  const separators = piece.replace(/[^/-]/g, '');
  const hasItemCode = /\/(?:[A-Z\d]{10}|\d{6,})\b/.test(piece);
  const endsMidSlug = link.endsWith('-') && /^[a-z\d]+[/-][a-z\d/-]*[a-z]/.test(piece);
  return hasItemCode || endsMidSlug || (isPath && /-\/|\/-|---/.test(separators));
}
