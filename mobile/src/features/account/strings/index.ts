import { defineStrings } from '@/i18n';
import strings from './account.json';

export const useText = defineStrings('account', strings);
