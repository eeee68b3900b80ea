import { expect, test } from 'vitest';
import { FairQueue } from './fair-queue.ts';

/** Each letter is a job: a subscriber's in capitals. Gives the order in which they are worked on. */
function serve(arrivals, msEach) {
  const queue = new FairQueue();
  for (const userId of arrivals)
    queue.add({ sender: { userId, tier: /[A-Z]/.test(userId) ? 'subscriber' : 'free' } });
  let order = '';
  for (let job; (job = queue.take()); queue.recordWork(job, msEach)) order += job.sender.userId;
  return order;
}

test('subscribers go first, and users take turns', () => {
  expect(serve('aabAAAB', 500)).toBe('ABAAaba');
});

test('a subscriber’s long captures leave every other turn to the rest', () => {
  expect(serve('AAAab', 9000)).toBe('AaAbA');
});
