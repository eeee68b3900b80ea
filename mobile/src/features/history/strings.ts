import { defineStrings } from '@/i18n';
import strings from './strings.json';

export const useText = defineStrings('history', strings);
