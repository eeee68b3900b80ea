import { Language } from '@contract';
import { getLocales, useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { keyValues } from '@/storage/keyValues';

export type LanguageChoice = Language | 'device';

const KEY = 'language';
const supported = (code: string | null) => Language.safeParse(code).data;

export const useLanguageChoice = create<LanguageChoice>(() => supported(keyValues.getItem(KEY)) ?? 'device');

const resolve = (choice: LanguageChoice, locales: { languageCode: string | null }[]): Language =>
  supported(choice) ?? locales.map((locale) => supported(locale.languageCode)).find(Boolean) ?? 'en';

export const i18n = createInstance();
void i18n.init({
  lng: resolve(useLanguageChoice.getState(), getLocales()),
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Strings only ever become text nodes.
  interpolation: { escapeValue: false },
});

export function chooseLanguage(choice: LanguageChoice) {
  keyValues.setItem(KEY, choice);
  useLanguageChoice.setState(choice, true);
}

export function useLanguage(): Language {
  useTranslation(undefined, { i18n, useSuspense: false });
  return i18n.language as Language;
}

/** Follows the choice in Settings, and the device's languages until one is made. */
export function useLanguageSync() {
  const language = resolve(useLanguageChoice(), useLocales());
  useEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
