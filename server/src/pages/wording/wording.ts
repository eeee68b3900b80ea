import { FAIR_USE_CHECKS, FAIR_USE_DAYS, FREE_CHECKS_PER_WEEK } from '#contract';

export const FIGURES = { free: FREE_CHECKS_PER_WEEK, checks: FAIR_USE_CHECKS, days: FAIR_USE_DAYS };

export const APP_STORE = '<a href="https://apps.apple.com/account/subscriptions">App Store</a>';
export const GOOGLE_PLAY = '<a href="https://play.google.com/store/account/subscriptions">Google Play</a>';

/** The legal pages in one language. Every string is markup. */
export interface LegalWording {
  terms: { title: string; body: string };
  privacy: { title: string; body: string; deletion: string };
  deletion: {
    title: string;
    inApp: string;
    withoutApp: string;
    byMail: (address: string) => string;
    removes: string;
    /** The embedded database is rewritten by the server, and PostgreSQL is not. */
    traces: { embedded: string; postgres: string };
    billingGoesOn: string;
  };
  form: {
    email: string;
    send: string;
    code: string;
    confirm: string;
    done: string;
    badAddress: string;
    wrongCode: string;
    spentCode: string;
    tooOften: string;
    failed: string;
  };
  contact: { title: string; runBy: (name: string) => string; writeTo: (address: string) => string };
}
