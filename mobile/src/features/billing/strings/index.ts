import { defineStrings } from '@/i18n';
import outcomes from './outcomes.json';
import paywall from './paywall.json';
import status from './status.json';

export const useText = defineStrings('paywall', paywall);
export const useStatusText = defineStrings('subscription', status);
export const useOutcomeText = defineStrings('purchase outcomes', outcomes);
