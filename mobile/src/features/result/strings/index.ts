import { defineStrings } from '@/i18n';
import strings from './result.json';

export const useText = defineStrings('result', strings);
