import type { Finding } from '../verdict/judgement.ts';
import type { Scene } from '../features/scene.ts';
import { brandMisspelling } from './brand-misspelling.ts';
import { implausibleDiscount } from './implausible-discount.ts';
import { missingIdentity } from './missing-identity.ts';
import { pressureTactic } from './pressure-tactic.ts';
import { randomSellerName } from './random-seller-name.ts';
import { templatedReviews } from './templated-reviews.ts';
import { unprotectedPayment } from './unprotected-payment.ts';

const SIGNALS = [
  unprotectedPayment,
  missingIdentity,
  brandMisspelling,
  pressureTactic,
  implausibleDiscount,
  templatedReviews,
];

export function findingsOf(scene: Scene): Finding[] {
  const findings = SIGNALS.flatMap((signal) => signal(scene));
  return [...findings, ...randomSellerName(scene, findings)];
}
