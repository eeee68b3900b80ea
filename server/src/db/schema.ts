import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type {
  Check,
  Entitlement,
  EvidenceBox,
  FlagCategory,
  FlagKind,
  Seen,
  Severity,
  Store,
  SummaryKey,
  SummaryParams,
  UnseenPart,
  Verdict,
} from '#contract';
import type { Listing } from '#engine';

const id = () => uuid().primaryKey().defaultRandom();
const moment = () => timestamp({ withTimezone: true, precision: 3 });
/** Whatever belongs to a user goes with them. */
const userId = () => uuid().references(() => users.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: id(),
  /** Null while the user is anonymous. */
  email: text().unique(),
  billingId: uuid().notNull().unique().defaultRandom(),
  createdAt: moment().notNull(),
});
export type User = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: userId().notNull(),
    tokenHash: text().notNull().unique(),
    /** The session that this one was exchanged for, which ends when this one is first used. */
    replacesId: uuid(),
    lastUsedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

/** Lets a deleted account's devices be told why they are signed out. Nothing here points to the user. */
export const deletedSessions = pgTable('deleted_sessions', {
  tokenHash: text().primaryKey(),
  /** A week, since a finer time could be matched to a person. */
  deletedInWeek: date().notNull(),
});

/** One row for each sign-in mail. */
export const signInRequests = pgTable(
  'sign_in_requests',
  {
    id: id(),
    userId: userId().notNull(),
    /** The digest of the asking session's token. It outlives that session, for a retry after a lost answer. */
    askerHash: text().notNull(),
    email: text().notNull(),
    tokenHash: text().notNull().unique(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    redeemed: boolean().notNull().default(false),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.askerHash), index().on(table.userId)],
);
export type SignInRequest = typeof signInRequests.$inferSelect;

export const quotaWeeks = pgTable(
  'quota_weeks',
  { userId: userId().notNull(), weekStart: date().notNull(), freeUsed: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.weekStart] })],
);

export interface Addition {
  idempotencyKey: string | null;
  inputHash: string;
}

export const checks = pgTable(
  'checks',
  {
    id: id(),
    userId: userId().notNull(),
    status: text().$type<'pending' | 'done' | 'failed' | 'canceled'>().notNull(),
    sourceType: text().$type<Check['sourceType']>().notNull(),
    idempotencyKey: text(),
    inputHash: text().notNull(),
    /** While pending, what the check has reserved. */
    countedAgainst: text().$type<Check['countedAgainst']>().notNull(),
    subscriptionId: uuid().references(() => subscriptions.id),
    /** A pending check's server keeps pushing this on. Once it passes, that server is gone. */
    leaseUntil: moment(),
    errorCode: text(),
    /** The requests that added pictures, so that a retry is not applied twice. */
    additions: json().$type<Addition[]>().notNull().default([]),
    createdAt: moment().notNull(),

    // Null until the check is done.
    url: text(),
    domain: text(),
    verdict: text().$type<Verdict>(),
    summary: text(),
    summaryKey: text().$type<SummaryKey>(),
    summaryParams: json().$type<SummaryParams>(),
    knownRetailer: text(),
    isMarketplace: boolean(),
    suggestReadReviews: boolean(),
    notSeen: json().$type<UnseenPart[]>(),
    seen: json().$type<Seen[]>(),
    pictureCount: integer(),
  },
  (table) => [
    unique('checks_idempotency').on(table.userId, table.idempotencyKey),
    index('checks_history').on(table.userId, table.createdAt, table.id),
    index('checks_unfinished')
      .on(table.status, table.userId)
      .where(sql`${table.status} <> 'done'`),
  ],
);
export type CheckRow = typeof checks.$inferSelect;

/** The text that was read, which an added picture is read together with. It goes when the check closes. */
export const openListings = pgTable('open_listings', {
  checkId: uuid()
    .primaryKey()
    .references(() => checks.id, { onDelete: 'cascade' }),
  listing: json().$type<Listing>().notNull(),
  openUntil: moment().notNull(),
});

export const flags = pgTable(
  'flags',
  {
    id: id(),
    checkId: uuid()
      .notNull()
      .references(() => checks.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    category: text().$type<FlagCategory>().notNull(),
    kind: text().$type<FlagKind>(),
    severity: text().$type<Severity>().notNull(),
    evidenceText: text().notNull(),
    evidenceBox: json().$type<EvidenceBox>(),
    picture: integer(),
  },
  (table) => [index().on(table.checkId)],
);

/** One row for each store subscription. It outlives its owner, since the store goes on billing. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: id(),
    store: text().$type<Store>().notNull(),
    environment: text().$type<'production' | 'sandbox'>().notNull(),
    /** Apple's original transaction id, or Google's purchase token. */
    key: text().notNull(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    ownedSince: moment().notNull(),
    status: text().$type<Entitlement['status']>().notNull(),
    periodEnd: moment().notNull(),
    /** When the store vouched for this state. */
    stateAt: moment().notNull(),
    /** When to ask the store again; null once nothing can change. */
    readAt: moment(),
    /** A later purchase took over, so this one never gives access again. */
    replaced: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.store, table.environment, table.key),
    index().on(table.ownerId),
    index().on(table.readAt),
  ],
);
export type Subscription = typeof subscriptions.$inferSelect;

/** Fair use is counted here, so that neither deleting checks nor a transfer refunds it. */
export const subscriptionUses = pgTable(
  'subscription_uses',
  {
    id: id(),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id, { onDelete: 'cascade' }),
    usedAt: moment().notNull(),
  },
  (table) => [index('subscription_uses_by_time').on(table.subscriptionId, table.usedAt)],
);

/** Billing ids of anonymous users who merged into an account; the stores go on quoting them. */
export const billingAliases = pgTable(
  'billing_aliases',
  { billingId: uuid().primaryKey(), userId: userId().notNull() },
  (table) => [index().on(table.userId)],
);

export const rateLimits = pgTable(
  'rate_limits',
  {
    /** A digest of the limit's name and of whom it counts. */
    key: text().primaryKey(),
    userId: userId(),
    count: integer().notNull(),
    resetsAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);
