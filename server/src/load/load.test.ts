import { request } from 'node:http';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MAX_IMAGE_BYTES, MAX_PICTURE_PARTS } from '#contract';
import { until } from '../testing/loopback.ts';
import { pictureOf } from '../testing/pictures.ts';
import { SCREENSHOT } from '../testing/shop.ts';
import { outcome, times } from '../testing/shopper.ts';
import { useTestServer } from '../testing/test-server.ts';
import { pauseWorker } from '../testing/workers.ts';

const BLANK = await pictureOf();
const LONG_CAPTURE = Array(MAX_PICTURE_PARTS).fill(SCREENSHOT);

describe('one worker under load', () => {
  const world = useTestServer('embedded', { FAILED_CHECKS_PER_HOUR: '10' });
  const subscriber = async () => (await world.signUp()).subscribe();
  const linesOf = (message) => world.logs.filter(({ msg }) => msg === message);

  /** Starts uploads that never end, and collects the statuses that they are answered with. */
  function stallUploads(shoppers, { each, bytes }) {
    const statuses = [];
    for (const { token } of shoppers.flatMap((shopper) => Array(each).fill(shopper))) {
      const headers = {
        authorization: `Bearer ${token}`,
        'content-type': 'multipart/form-data; boundary=b',
        'content-length': bytes,
      };
      const upload = request(`${world.url}/checks`, { method: 'POST', headers, agent: false }, (answer) =>
        statuses.push(answer.statusCode),
      );
      upload.on('error', () => {});
      upload.write('--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\nab');
      onTestFinished(() => void upload.destroy());
    }
    return statuses;
  }

  test('users with no quota are refused before their uploads take any room', async () => {
    const spent = await times(4, world.signUp);
    for (const shopper of spent) await shopper.check(world.shop.link());
    const statuses = stallUploads(spent, { each: 32, bytes: 1000 });
    await until(() => statuses.length === 128);
    expect(new Set(statuses)).toEqual(new Set([402]));
    expect(outcome(await (await subscriber()).check(BLANK))).toBe('200');
  });

  test('stalled uploads give way to other users, meet a deadline, and count as failures', async () => {
    const stalling = [await world.signUp(), await subscriber()];
    const statuses = stallUploads(stalling, { each: 32, bytes: 4 * MAX_IMAGE_BYTES });
    // Sixteen of each fill their tier's room.
    await until(() => statuses.length === 32);
    for (const shopper of [await subscriber(), await world.signUp()])
      expect(outcome(await shopper.check(BLANK))).toBe('200');

    await until(() => statuses.length === 64);
    expect(new Set(statuses)).toEqual(new Set([503, 504]));
    for (const shopper of stalling) expect(outcome(await shopper.check(BLANK))).toBe('429 rate_limited');
  });

  test('free users who send long captures and cancel neither shut a subscriber out nor go on for long', async () => {
    const [crowd, payer] = [await times(9, world.signUp), await subscriber()];
    for (let round = 0; round < 2; round++) {
      const [worker, cancel] = [await pauseWorker(world), new AbortController()];
      const cancelledBefore = linesOf('check cancelled').length;
      const refused = [];
      for (const shopper of crowd) {
        shopper.check(LONG_CAPTURE, { signal: cancel.signal }).then(
          (answer) => refused.push(outcome(answer)),
          () => {},
        );
      }
      // One is on the worker, and six fill the queue.
      await until(() => refused.length === 2);
      expect(refused).toEqual(['503 busy', '503 busy']);

      const page = world.shop.holdPage();
      const paid = payer.check(page.url);
      await page.visited();
      page.release();
      cancel.abort();
      await until(() => linesOf('check cancelled').length === cancelledBefore + 7);
      worker.resume();
      expect(outcome(await paid)).toBe('200');
    }
    // At least five were admitted in both rounds, and so have cancelled ten pictures.
    const answers = await Promise.all(crowd.map((shopper) => shopper.check(Buffer.from('not an image'))));
    expect(answers.filter(({ status }) => status === 429).length).toBeGreaterThanOrEqual(5);
  });
});
