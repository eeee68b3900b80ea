import type { FlagCategory, Severity, Verdict } from '@contract';
import type { Tone } from '@/theme';
import type { IconName } from '@/ui';

export const verdictLooks: Record<Verdict, { tone: Tone; icon: IconName }> = {
  fine: { tone: 'green', icon: 'thumbs-up' },
  check_first: { tone: 'amber', icon: 'warning' },
  dont_buy: { tone: 'red', icon: 'hand-left' },
  not_enough_data: { tone: 'grey', icon: 'eye-off' },
};

export const severityTones: Record<Severity, Tone> = { high: 'red', medium: 'amber', low: 'grey' };

export const categoryIcons: Record<FlagCategory, IconName> = {
  unprotected_payment: 'card-outline',
  missing_identity: 'business-outline',
  brand_misspelling: 'text-outline',
  pressure_tactic: 'timer-outline',
  implausible_discount: 'pricetag-outline',
  templated_reviews: 'chatbubbles-outline',
  random_seller_name: 'shuffle-outline',
};
