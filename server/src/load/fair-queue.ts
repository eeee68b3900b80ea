import type { Sender, Tier } from './sender.ts';

/** Subscribers go first, but after this much work for them, one of the others has a turn. */
const MAX_SUBSCRIBER_RUN_MS = 8000;
const MAX_REMEMBERED_TURNS = 200;

/** Decides whose job is next: by tier, then whoever has gone longest without a turn, then by arrival. */
export class FairQueue<Job extends { sender: Sender }> {
  readonly #waiting: Record<Tier, Set<Job>> = { subscriber: new Set(), free: new Set() };
  #turns: string[] = [];
  #subscriberRunMs = 0;

  length(tier: Tier): number {
    return this.#waiting[tier].size;
  }

  add(job: Job): void {
    this.#waiting[job.sender.tier].add(job);
  }

  remove(job: Job): void {
    this.#waiting[job.sender.tier].delete(job);
  }

  take(): Job | undefined {
    const { subscriber, free } = this.#waiting;
    const isTurnOfFree = free.size > 0 && this.#subscriberRunMs >= MAX_SUBSCRIBER_RUN_MS;
    const lastTurn = ({ sender }: Job) => this.#turns.lastIndexOf(sender.userId);
    const [job] = [...(isTurnOfFree || subscriber.size === 0 ? free : subscriber)].sort(
      (a, b) => lastTurn(a) - lastTurn(b),
    );
    if (!job) return undefined;
    this.remove(job);
    this.#turns = [...this.#turns, job.sender.userId].slice(-MAX_REMEMBERED_TURNS);
    if (job.sender.tier === 'free') this.#subscriberRunMs = 0;
    return job;
  }

  recordWork({ sender }: Job, ms: number): void {
    if (sender.tier === 'subscriber') this.#subscriberRunMs += ms;
  }
}
