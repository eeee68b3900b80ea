// The contract's answers, read so that what a later server adds is left out or shown plainly, and never fails.
import * as contract from '@contract';
import { z } from 'zod';

const knownOf = <Item>(item: z.ZodType<Item>) =>
  z.array(z.unknown()).transform((items) => items.flatMap((each) => item.safeParse(each).data ?? []));

export const Check = contract.Check.extend({
  /** Null when this release has no words for it, so that the server's English `summary` stands in. */
  summaryKey: contract.SummaryKey.nullable().catch(null),
  flags: z.array(contract.Flag.extend({ kind: contract.FlagKind.nullable().catch(null) })),
  seen: knownOf(contract.Seen),
  notSeen: knownOf(contract.UnseenPart),
});
export type Check = z.infer<typeof Check>;

export const CheckPage = contract.CheckPage.extend({ checks: z.array(Check) });
export type CheckPage = z.infer<typeof CheckPage>;

const { code, reason } = contract.ProblemBody.shape;

export const ProblemBody = contract.ProblemBody.extend({
  code: z.string().transform((sent) => code.safeParse(sent).data ?? 'internal'),
  reason: reason.catch(undefined),
});
export type ProblemBody = z.infer<typeof ProblemBody>;
