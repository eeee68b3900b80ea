import { defineStrings } from '@/i18n';
import checking from './checking.json';
import home from './home.json';
import pictures from './pictures.json';

export const useText = defineStrings('check', { ...home, ...pictures, ...checking });
