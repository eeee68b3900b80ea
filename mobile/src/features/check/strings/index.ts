import { defineStrings } from '@/i18n';
import strings from './check.json';

export const useText = defineStrings('check', strings);
