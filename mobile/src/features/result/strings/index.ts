import { defineStrings } from '@/i18n';
import result from './result.json';
import seen from './seen.json';

export const useText = defineStrings('result', { ...result, ...seen });
