import { Language } from '@contract';
import { i18n, useLanguage } from './language';

type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
export type Translate<Key extends string> = (key: Key, values?: Record<string, string | number>) => string;

/**
 * Registers one feature's strings and returns the hook that reads them. Each string has all four
 * languages side by side, so that none can be forgotten. Plurals end in `_one` and `_other`.
 */
export function defineStrings<Key extends string>(
  feature: string,
  strings: Record<Key, Record<Language, string>>,
): () => Translate<WithoutPlural<Key>> {
  for (const [key, wordings] of Object.entries<Record<Language, string>>(strings)) {
    for (const language of Language.options) i18n.addResource(language, feature, key, wordings[language]);
  }
  return function useStrings() {
    const t = i18n.getFixedT(useLanguage(), feature);
    return (key, values) => t(key, values ?? {});
  };
}
