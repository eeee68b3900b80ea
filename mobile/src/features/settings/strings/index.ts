import { defineStrings } from '@/i18n';
import strings from './settings.json';

export const useText = defineStrings('settings', strings);
