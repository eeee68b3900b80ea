import { z } from 'zod';
import { SummaryKey, SummaryParams } from './summary.ts';
import { CitedFlag, Seen, UnseenPart, Verdict } from './verdict.ts';

/** What the engine says about one listing. */
export const Assessment = z.object({
  verdict: Verdict,
  /** In English; `summaryKey` and `summaryParams` give it in any other language. */
  summary: z.string(),
  summaryKey: SummaryKey,
  summaryParams: SummaryParams,
  knownRetailer: z.string().nullable(),
  /** The known retailer is a marketplace or classifieds site, so the seller may be a stranger. */
  isMarketplace: z.boolean(),
  suggestReadReviews: z.boolean(),
  notSeen: z.array(UnseenPart),
  flags: z.array(CitedFlag),
  /** At most one of each kind. */
  seen: z.array(Seen),
});
export type Assessment = z.infer<typeof Assessment>;

export const Flag = CitedFlag.extend({ id: z.uuid(), checkId: z.uuid() });
export type Flag = z.infer<typeof Flag>;

/** A finished check. Pending, failed and cancelled ones are never served. */
export const Check = Assessment.extend({
  id: z.uuid(),
  userId: z.uuid(),
  sourceType: z.enum(['link', 'screenshot']),
  url: z.string().nullable(),
  domain: z.string().nullable(),
  /** Always null from the server, which keeps no image. */
  imageLocalUri: z.string().nullable(),
  status: z.literal('done'),
  countedAgainst: z.enum(['free', 'subscription', 'none']),
  errorCode: z.string().nullable(),
  /** Lets a client recognise, in History, a check whose answer it never received. */
  idempotencyKey: z.string().nullable(),
  /** How many pictures the check has received, additions included. */
  pictureCount: z.number().int().min(0),
  /** Until when a screenshot can be added; null once no more can. */
  openUntil: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
  flags: z.array(Flag),
});
export type Check = z.infer<typeof Check>;

export const CheckPage = z.object({ checks: z.array(Check), nextCursor: z.string().nullable() });
export type CheckPage = z.infer<typeof CheckPage>;

export const CheckPageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
