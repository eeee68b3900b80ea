import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { checks, flags, subscriptions, subscriptionUses } from '../db/schema.ts';

/** Stores finished checks with two flags each. Pairs share a moment, as checks run side by side may. */
export async function seedHistory(db, userId, count) {
  const rows = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    userId,
    status: 'done',
    sourceType: 'link',
    inputHash: 'seeded',
    countedAgainst: 'subscription',
    createdAt: new Date(Date.UTC(2026, 0, 1, Math.floor(index / 2))),
    url: `https://shop.example/item/${index}`,
    domain: 'shop.example',
    verdict: 'dont_buy',
    summary: 'The seller wants a payment that has no buyer protection, plus 1 more warning sign.',
    summaryKey: 'payment_demanded',
    summaryParams: { more: 1 },
    suggestReadReviews: false,
    isMarketplace: false,
    notSeen: ['checkout'],
    seen: [],
    pictureCount: 0,
  }));
  await db.insert(checks).values(rows);
  await db.insert(flags).values(
    rows.flatMap(({ id: checkId }) => [
      { checkId, position: 1, category: 'pressure_tactic', severity: 'low', evidenceText: 'Only 2 left' },
      {
        checkId,
        position: 0,
        category: 'unprotected_payment',
        severity: 'high',
        evidenceText: 'Gift cards only',
      },
    ]),
  );
  return rows.map(({ id }) => id);
}

/** Counts past checks against the user's one subscription. */
export async function seedUses(db, userId, count, usedAt) {
  const [{ id }] = await db.select().from(subscriptions).where(eq(subscriptions.ownerId, userId));
  await db
    .insert(subscriptionUses)
    .values(Array.from({ length: count }, () => ({ subscriptionId: id, usedAt })));
}
