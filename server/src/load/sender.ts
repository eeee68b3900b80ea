import { Problem } from '#contract';

/** Subscribers and the others each have their own room, so that neither can crowd the other out. */
export type Tier = 'subscriber' | 'free';

export interface Sender {
  userId: string;
  tier: Tier;
}

export class Overloaded extends Problem {
  constructor() {
    super('busy', 'The server is busy, and this check was not counted. Try again in a moment.', {
      retryAfterSeconds: 5,
    });
  }
}
