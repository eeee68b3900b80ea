import { Overloaded, type Sender, type Tier } from './sender.ts';

interface OpenRequest {
  userId: string;
  slots: number;
  stop: AbortController;
}

/**
 * Bounds the memory of this server's check requests, whether they are uploading, fetching or waiting.
 * When it is full, the user with the most requests gives way.
 */
export class OpenRequests {
  readonly #open: Record<Tier, Set<OpenRequest>> = { subscriber: new Set(), free: new Set() };
  readonly #slotsPerTier: number;

  constructor(slotsPerTier: number) {
    this.#slotsPerTier = slotsPerTier;
  }

  /** `stop` is aborted if the request has to give way. */
  async hold<Result>(
    { userId, tier }: Sender,
    { slots, stop }: Omit<OpenRequest, 'userId'>,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const open = this.#open[tier];
    while ([...open].reduce((sum, other) => sum + other.slots, slots) > this.#slotsPerTier) {
      const displaced = newestOfGreediest([...open], userId);
      if (!displaced) throw new Overloaded();
      open.delete(displaced);
      displaced.stop.abort(new Overloaded());
    }
    const request = { userId, slots, stop };
    open.add(request);
    return work().finally(() => open.delete(request));
  }
}

/** Nobody gives way to a newcomer who would then have more requests than they. */
function newestOfGreediest(open: OpenRequest[], newcomerId: string): OpenRequest | undefined {
  const counts = new Map<string, number>();
  for (const { userId } of open) counts.set(userId, (counts.get(userId) ?? 0) + 1);
  const most = Math.max(...counts.values());
  if (most - 1 < (counts.get(newcomerId) ?? 0) + 1) return undefined;
  return open.findLast(({ userId }) => counts.get(userId) === most);
}
