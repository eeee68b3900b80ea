import { z } from 'zod';

export const Session = z.object({ userId: z.uuid(), token: z.string() });
export type Session = z.infer<typeof Session>;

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

export const EmailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());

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
  /** Whether the subscription may move from another user. The app says no except on a tap on Restore. */
  restore: z.boolean().default(true),
});
export type ReceiptRequest = z.input<typeof ReceiptRequest>;
