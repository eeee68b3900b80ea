import { describe, expect, test } from 'vitest';
import { until } from '../testing/loopback.ts';
import { SCREENSHOT } from '../testing/shop.ts';
import { outcome, tally, times } from '../testing/shopper.ts';
import { useTestServer } from '../testing/test-server.ts';
import { isProcessRunning, pauseWorker, workerPids } from '../testing/workers.ts';

describe('one worker with a short queue', () => {
  const world = useTestServer('embedded', { QUEUE_PER_WORKER: '3' });

  test('in a burst of 100, each check gets a verdict or a 503, and only verdicts are counted', async () => {
    const shoppers = await times(100, world.signUp);
    const worker = await pauseWorker(world);
    let refused = 0;
    const burst = Promise.all(
      shoppers.map(async (shopper) => {
        const answer = await shopper.check(world.shop.link());
        // The refusals come while the worker stands still, so they did not wait for it.
        if (answer.status === 503 && ++refused === 96) worker.resume();
        return answer;
      }),
    );
    const answers = await burst;
    expect(tally(answers)).toEqual({ 200: 4, '503 busy': 96 });
    expect(world.logs).toContainEqual(
      expect.objectContaining({ level: 'warn', msg: 'checks are being refused for load' }),
    );
    for (const [index, { status, headers }] of answers.entries()) {
      expect([headers.has('retry-after'), await shoppers[index].freeLeft()]).toEqual(
        status === 200 ? [false, 0] : [true, 1],
      );
    }
  });

  test('a killed worker costs its check nothing, and its replacement takes the queue', async () => {
    const [unlucky, next] = await times(2, world.signUp);
    const worker = await pauseWorker(world);
    const interrupted = unlucky.check(SCREENSHOT);
    await worker.tookJob();
    process.kill(worker.pid, 'SIGKILL');
    expect(outcome(await interrupted)).toBe('503 busy');
    expect(await unlucky.freeLeft()).toBe(1);
    expect(outcome(await next.call('GET', '/health'))).toBe('503 busy');
    expect(outcome(await next.check(world.shop.link()))).toBe('200');
    expect(workerPids(world).at(-1)).not.toBe(worker.pid);
    expect(outcome(await next.call('GET', '/health'))).toBe('200');
  });

  test('Cancel frees a worker that heeds it, and its next answer is for the next check', async () => {
    const [shopper, cancel] = [await world.signUp(), new AbortController()];
    const worker = await pauseWorker(world);
    shopper.check(world.shop.link('/dont-buy'), { signal: cancel.signal }).catch(() => {});
    await worker.tookJob();
    cancel.abort();
    await until(() => world.logs.some(({ msg }) => msg === 'check cancelled'));
    worker.resume();
    expect((await shopper.check(world.shop.link('/fine'))).body).toMatchObject({
      verdict: 'fine',
      countedAgainst: 'free',
    });
    expect(workerPids(world).at(-1)).toBe(worker.pid);
  });

  test('Cancel replaces a worker that does not stop', async () => {
    const [shopper, cancel] = [await world.signUp(), new AbortController()];
    const worker = await pauseWorker(world);
    shopper.check(SCREENSHOT, { signal: cancel.signal }).catch(() => {});
    await worker.tookJob();
    cancel.abort();
    await worker.replaced();
    expect(outcome(await shopper.check(world.shop.link()))).toBe('200');
  });

  test('a stuck worker is replaced; its check times out, and the one behind it is turned away first', async () => {
    const [stuck, behind] = await times(2, world.signUp);
    const worker = await pauseWorker(world);
    const timedOut = stuck.check(SCREENSHOT);
    await worker.tookJob();
    expect(outcome(await behind.check(SCREENSHOT))).toBe('503 busy');
    expect(outcome(await timedOut)).toBe('504 timeout');
    for (const shopper of [stuck, behind])
      expect([await shopper.freeLeft(), await shopper.history()]).toEqual([1, []]);
    await worker.replaced();
  });

  test('closing the server stops its workers', async () => {
    await world.close();
    expect(workerPids(world).filter(isProcessRunning)).toEqual([]);
  });
});
