import { defineStrings } from '@/i18n';
import strings from './history.json';

export const useText = defineStrings('history', strings);
