import { useLocales } from 'expo-localization';
import { useLanguage } from './language';

const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const STYLES = {
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  time: TIME,
  dayAndTime: { day: 'numeric', month: 'short', ...TIME },
  moment: { weekday: 'short', day: 'numeric', month: 'short', ...TIME },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Writes a date in local time, in the app's language and, where they agree, the device's region. */
export function useDateText() {
  const language = useLanguage();
  const locale = useLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
  return (isoTime: string, style: keyof typeof STYLES = 'day') => {
    const date = new Date(isoTime);
    const needsYear = style !== 'time' && date.getFullYear() < new Date().getFullYear();
    return date.toLocaleString(locale, { ...STYLES[style], ...(needsYear && { year: 'numeric' }) });
  };
}
