import { tooBusy } from '../workers/pool.ts';

/** Each may hold an upload or a fetched page, so these bound the server's memory. */
const MAX_IN_ALL = 128;
const MAX_PER_USER = 32;

/** Counts this server's open check requests, including those that are uploading, fetching or waiting. */
export class OpenRequests {
  readonly #ofUser = new Map<string, number>();
  #total = 0;

  async hold<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    if (this.#total >= MAX_IN_ALL || (this.#ofUser.get(userId) ?? 0) >= MAX_PER_USER) throw tooBusy();
    this.#add(userId, 1);
    try {
      return await work();
    } finally {
      this.#add(userId, -1);
    }
  }

  #add(userId: string, change: number): void {
    const count = (this.#ofUser.get(userId) ?? 0) + change;
    if (count === 0) this.#ofUser.delete(userId);
    else this.#ofUser.set(userId, count);
    this.#total += change;
  }
}
