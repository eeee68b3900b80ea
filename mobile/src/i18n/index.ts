export { useCommonText } from './common';
export { useDateText } from './dates';
export { defineStrings } from './defineStrings';
export { useFailureText } from './failures';
export {
  chooseLanguage,
  useLanguage,
  useLanguageChoice,
  useLanguageSync,
  type LanguageChoice,
} from './language';
