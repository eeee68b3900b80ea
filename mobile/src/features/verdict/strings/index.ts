import { defineStrings } from '@/i18n';
import brand from './brand.json';
import discount from './discount.json';
import identity from './identity.json';
import payment from './payment.json';
import pressure from './pressure.json';
import reviews from './reviews.json';
import seller from './seller.json';
import verdicts from './verdicts.json';

/** A flag's kind, or its category, is the key of its title; `why.` and `do.` give its reason and advice. */
export const useVerdictText = defineStrings('verdict', {
  ...verdicts,
  ...payment,
  ...identity,
  ...brand,
  ...pressure,
  ...discount,
  ...reviews,
  ...seller,
});
