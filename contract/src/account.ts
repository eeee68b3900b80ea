import { z } from 'zod';

export const Session = z.object({ userId: z.uuid(), token: z.string() });
export type Session = z.infer<typeof Session>;

export const AnonymousRequest = z.object({
  /** A day of the week in which this device last used a free check, so that a new user does not bring another. */
  freeCheckUsedInWeek: z.iso.date().optional(),
});
export type AnonymousRequest = z.infer<typeof AnonymousRequest>;

export const Store = z.enum(['apple', 'google', 'test']);
export type Store = z.infer<typeof Store>;

/** The subscription's product id, the same in both stores. */
export const SUBSCRIPTION_PRODUCT_ID = 'trust_check_plus';

export const AcceptedStores = z.object({ stores: z.array(Store) });

export const Entitlement = z.object({
  status: z.enum(['none', 'active', 'past_due', 'canceled']),
  /** When access ends. */
  periodEnd: z.iso.datetime().nullable(),
  /** The store that bills, which decides where the subscription is managed. */
  store: Store.nullable(),
  /** More than one subscription is renewing, as can happen when two accounts merge. */
  billedTwice: z.boolean(),
});
export type Entitlement = z.infer<typeof Entitlement>;

export const isSubscribed = ({ status, periodEnd }: Entitlement, now: Date): boolean =>
  status !== 'none' && periodEnd !== null && now < new Date(periodEnd);

export const Me = z.object({
  user: z.object({
    id: z.uuid(),
    isAnonymous: z.boolean(),
    email: z.string().nullable(),
    /** A random id for the stores, so that they learn neither the user's id nor address. */
    billingId: z.uuid(),
    createdAt: z.iso.datetime(),
  }),
  entitlement: Entitlement,
  quota: z.object({ freeLeft: z.number().int(), resetsAt: z.iso.datetime() }),
});
export type Me = z.infer<typeof Me>;

export const Language = z.enum(['en', 'es', 'de', 'fr']);
export type Language = z.infer<typeof Language>;

const MAX_EMAIL_LENGTH = 254;
/** Letters of any script, and domain labels that spell them in ASCII. */
const INTERNATIONAL = /\bxn--[a-z\d-]+|(?![a-z\d])[\p{L}\p{M}\p{N}]/gu;

export const EmailAddress = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .refine(
    (address) => z.email().safeParse(address.replace(INTERNATIONAL, 'aa')).success,
    'must be an e-mail address',
  );

export const SIGN_IN_CODE_LENGTH = 8;

/** People type and paste codes in groups, with spaces or dashes. */
export const SignInCode = z
  .string()
  .max(40)
  .transform((typed) => typed.normalize('NFKC').replace(/[\s\p{Pd}]/gu, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)));

export const MagicLinkRequest = z.object({ email: EmailAddress, language: Language.default('en') });

export const SignInProof = z.union([
  z.object({ token: z.string().min(1).max(200) }),
  z.object({ code: SignInCode }),
]);
export type SignInProof = z.infer<typeof SignInProof>;

export const ReceiptRequest = z.object({
  store: Store,
  receipt: z.string().min(1).max(32_000),
  /** Whether the subscription may move from another user. Only a tap on Restore says yes. */
  restore: z.boolean().default(false),
  /** The user has agreed to take it from an e-mail account, after a `subscription_in_account` refusal. */
  confirmMove: z.boolean().default(false),
});
export type ReceiptRequest = z.input<typeof ReceiptRequest>;
