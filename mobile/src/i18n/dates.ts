import { useLocales } from 'expo-localization';
import { useLanguage } from './language';

const STYLES = {
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  moment: { weekday: 'short', day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Writes a date in local time, in the app's language and, where they agree, the device's region. */
export function useDateText() {
  const language = useLanguage();
  const locale = useLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
  return (isoTime: string, style: keyof typeof STYLES = 'day') =>
    new Date(isoTime).toLocaleString(locale, STYLES[style]);
}
