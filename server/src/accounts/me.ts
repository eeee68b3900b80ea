import { type Me, quotaWeek } from '#contract';
import { deriveEntitlement, subscriptionsOf } from '../billing/entitlement.ts';
import type { User } from '../db/schema.ts';
import { freeChecksLeft } from '../quota/free-week.ts';
import type { Services } from '../services.ts';
import { shownAddress } from './address.ts';

export async function describeUser(services: Services, user: User): Promise<Me> {
  const { db, settings } = services;
  const now = services.now();
  return {
    user: {
      id: user.id,
      isAnonymous: user.email === null,
      email: user.email && shownAddress(user.email),
      billingId: user.billingId,
      createdAt: user.createdAt.toISOString(),
    },
    entitlement: deriveEntitlement(await subscriptionsOf(db, settings, user.id), now),
    quota: {
      freeLeft: await freeChecksLeft(db, user.id, now),
      resetsAt: quotaWeek(now).resetsAt.toISOString(),
    },
  };
}
