import { describe, expect, onTestFinished, test } from 'vitest';
import { sweep } from '../sweep.ts';
import { DATABASES, dumpTables } from '../testing/databases.ts';
import { until } from '../testing/loopback.ts';
import { pictureOf } from '../testing/pictures.ts';
import { SCREENSHOT } from '../testing/shop.ts';
import { outcome, tally, times } from '../testing/shopper.ts';
import { startTestServer, useTestServer } from '../testing/test-server.ts';
import { pauseWorker } from '../testing/workers.ts';

const BLANK = await pictureOf();
const OFFER = await pictureOf('Oak dining table, seats six', '$240', 'Solid wood, in good condition.');
const DEMAND = await pictureOf(
  'We only accept payment by Western Union.',
  'Send the money first, then we ship.',
);

describe.each(DATABASES)('pictures on the %s database', (database) => {
  const world = useTestServer(database);

  async function checked(input = world.shop.link()) {
    const shopper = await world.signUp();
    return { shopper, check: (await shopper.check(input)).body };
  }
  const isListingKept = async ({ id }) => (await dumpTables(world.db)).open_listings.join().includes(id);

  test('the parts of a capture are one check, and a flag names its part', async () => {
    const { check } = await checked([OFFER, DEMAND]);
    expect(check).toMatchObject({ verdict: 'dont_buy', pictureCount: 2, countedAgainst: 'free' });
    expect(check.flags[0]).toMatchObject({ category: 'unprotected_payment', picture: 1 });
  });

  test('an addition changes the verdict of that one check, with no quota left', async () => {
    const { shopper, check } = await checked();
    expect(check).toMatchObject({ verdict: 'fine', pictureCount: 0 });
    const { body } = await shopper.addTo(check, [BLANK, DEMAND]);
    const { id, url, createdAt, openUntil } = check;
    expect(body).toMatchObject({ id, url, createdAt, openUntil, verdict: 'dont_buy', pictureCount: 2 });
    expect(body.flags[0]).toMatchObject({ picture: 1, evidenceBox: { w: expect.any(Number) } });
    expect(await shopper.history()).toEqual([body]);
  });

  test('a blank picture, then a good one, ends in a verdict', async () => {
    const { shopper, check } = await checked(BLANK);
    expect(check.verdict).toBe('not_enough_data');
    const { body } = await shopper.addTo(check, SCREENSHOT);
    expect(body.verdict).not.toBe('not_enough_data');
    expect(body.flags[0].picture).toBe(1);
  });

  test('of many at once, three are applied in turn; then the text goes, and a retry is still answered', async () => {
    const { shopper, check } = await checked();
    const answers = await times(5, (index) => shopper.addTo(check, BLANK, { key: `k${index}` }));
    expect(tally(answers)).toEqual({ 200: 3, '409 check_closed': 2 });
    expect(answers.flatMap(({ body }) => body.pictureCount ?? []).sort()).toEqual([1, 2, 3]);
    expect(await isListingKept(check)).toBe(false);

    const key = `k${answers.findIndex(({ status }) => status === 200)}`;
    expect((await shopper.addTo(check, BLANK, { key })).body).toMatchObject({
      pictureCount: 3,
      openUntil: null,
    });
    expect(outcome(await shopper.addTo(check, DEMAND, { key }))).toBe('409 key_reused');
  });

  test('a retry that overtakes its first try is applied once', async () => {
    const { shopper, check } = await checked();
    const answers = await times(3, () => shopper.addTo(check, BLANK, { key: 'k' }));
    expect(answers.map(({ body }) => body.pictureCount)).toEqual([1, 1, 1]);
  });

  test('a check closes an hour after its verdict, and its text is swept', async () => {
    world.clock.set('2030-01-01T12:00:00Z');
    const { shopper, check } = await checked();
    expect(check.openUntil).toBe('2030-01-01T13:00:00.000Z');
    await sweep(world.db, new Date(world.clock.advance({ minutes: 59 })));
    expect(outcome(await shopper.addTo(check, BLANK))).toBe('200');
    world.clock.advance({ minutes: 1 });
    expect(outcome(await shopper.addTo(check, BLANK))).toBe('409 check_closed');
    expect(await shopper.history()).toMatchObject([{ openUntil: null }]);
    await sweep(world.db, new Date(world.clock.advance({ minutes: 1 })));
    expect(await isListingKept(check)).toBe(false);
  });

  test('a refused, failed or cancelled addition changes nothing, and uses none of the three', async () => {
    const { shopper, check } = await checked();
    expect(outcome(await (await world.signUp()).addTo(check, DEMAND))).toBe('404 not_found');
    expect(outcome(await shopper.addTo({ id: 'no-id' }, DEMAND))).toBe('404 not_found');
    for (const bad of [world.shop.link(), [], [DEMAND, Buffer.from('not an image')]])
      expect(outcome(await shopper.addTo(check, bad, { key: 'k' }))).toBe('400 invalid_image');

    const [worker, cancel] = [await pauseWorker(world), new AbortController()];
    const countLimits = async () => (await dumpTables(world.db)).rate_limits.join();
    const limitsBefore = await countLimits();
    shopper.addTo(check, DEMAND, { key: 'k', signal: cancel.signal }).catch(() => {});
    await worker.tookJob();
    cancel.abort();
    await until(async () => (await countLimits()) !== limitsBefore);
    worker.resume();

    expect(await shopper.history()).toEqual([check]);
    expect(tally(await times(3, () => shopper.addTo(check, BLANK)))).toEqual({ 200: 3 });
  });

  test('a check that is deleted during an addition stays deleted', async () => {
    const { shopper, check } = await checked();
    const worker = await pauseWorker(world);
    const adding = shopper.addTo(check, BLANK);
    await worker.tookJob();
    await shopper.call('DELETE', `/checks/${check.id}`);
    worker.resume();
    expect(outcome(await adding)).toBe('404 not_found');
    expect(await isListingKept(check)).toBe(false);
  });

  test.runIf(database === 'postgres')('additions on two servers at once both count', async () => {
    const second = await startTestServer(world.env);
    onTestFinished(second.close);
    const { shopper, check } = await checked();
    const worker = await pauseWorker(world);
    const overtaken = shopper.addTo(check, BLANK);
    await worker.tookJob();
    await shopper.at(second.url).addTo(check, DEMAND);
    worker.resume();
    expect((await overtaken).body).toMatchObject({ verdict: 'dont_buy', pictureCount: 2 });
  });
});
