import { brandInAddress } from './brand-in-address.ts';
import { brandMisspelling } from './brand-misspelling.ts';
import type { Signal } from './finding.ts';
import { giveaway, recurringCharge } from './giveaway.ts';
import { implausibleDiscount } from './implausible-discount.ts';
import { missingIdentity } from './missing-identity.ts';
import { paymentDemand } from './payment-demand.ts';
import { paymentStory } from './payment-story.ts';
import { pressureTactic } from './pressure-tactic.ts';
import { randomSellerName } from './random-seller-name.ts';
import { replica } from './replica.ts';
import { templatedReviews } from './templated-reviews.ts';

/** The signals that rest on fitted decisions; the others are rules over what is exact. */
export const FITTED_SIGNALS: Signal[] = [
  paymentDemand,
  paymentStory,
  giveaway,
  recurringCharge,
  replica,
  implausibleDiscount,
  pressureTactic,
  missingIdentity,
];
const SIGNALS = [...FITTED_SIGNALS, brandInAddress, brandMisspelling, templatedReviews];

export const findingsOf: Signal = (features, decisions) => {
  const findings = SIGNALS.flatMap((signal) => signal(features, decisions));
  return [...findings, ...randomSellerName(features, findings)];
};
