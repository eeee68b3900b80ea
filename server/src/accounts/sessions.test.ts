import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { Me } from '#contract';
import { sweep } from '../sweep.ts';
import { DATABASES, dumpTables } from '../testing/databases.ts';
import { newAddress } from '../testing/mailbox.ts';
import { seedHistory } from '../testing/seed.ts';
import { cause, outcome, Shopper, times } from '../testing/shopper.ts';
import { useTestServer } from '../testing/test-server.ts';

describe.each(DATABASES)('sessions and deletion on the %s database', (database) => {
  const world = useTestServer(database);
  const readMe = async (shopper) => outcome(await shopper.call('GET', '/me'));
  const refresh = (shopper) => shopper.call('POST', '/auth/refresh');

  test('a new user is anonymous, with one free check and no history', async () => {
    const shopper = await world.signUp();
    expect(Me.parse(await shopper.me())).toMatchObject({
      user: { id: shopper.userId, isAnonymous: true, email: null },
      entitlement: { status: 'none', periodEnd: null },
      quota: { freeLeft: 1 },
    });
    expect((await shopper.call('GET', '/checks')).body).toEqual({ checks: [], nextCursor: null });
  });

  test('every route but the public ones needs a real token', async () => {
    const { paths } = (await new Shopper(world.url).call('GET', '/openapi.json')).body;
    const open = new Set();
    for (const [path, methods] of Object.entries(paths)) {
      for (const [method, { security }] of Object.entries(methods)) {
        if (security?.length === 0) open.add(path);
        else {
          for (const token of [undefined, 'made-up']) {
            const answer = await new Shopper(world.url, { token }).call(
              method,
              path.replace('{id}', randomUUID()),
              { json: method === 'post' ? { code: '00000000' } : undefined },
            );
            expect(`${path} ${outcome(answer)}`).toBe(`${path} 401 unauthorized`);
          }
        }
      }
    }
    // The stores' notifications prove themselves by their signatures.
    expect([...open].filter((path) => !/^\/billing\/(?!verify)/.test(path))).toEqual([
      '/health',
      '/auth/anonymous',
    ]);
  });

  test.each([
    ['2030-04-01', 0],
    ['2030-04-07', 0],
    ['2030-03-31', 1],
    ['2030-04-08', 1],
  ])('on 3 April, a device whose free check was used on %s starts with %i', async (day, freeLeft) => {
    world.clock.set('2030-04-03T12:00:00Z');
    const json = { freeCheckUsedInWeek: day };
    const { body } = await new Shopper(world.url).call('POST', '/auth/anonymous', { json });
    expect(await new Shopper(world.url, body).freeLeft()).toBe(freeLeft);
  });

  test('a deleted account’s devices are told so for a year, and no other is', async () => {
    const email = newAddress();
    const devices = [];
    for (let count = 0; count < 3; count++) devices.push(await world.signIn(await world.signUp(), email));
    const [phone, tablet, signedOut] = devices;
    await signedOut.call('POST', '/auth/sign-out');
    await phone.call('DELETE', '/account');
    await sweep(world.db, new Date(world.clock.advance({ days: 364 })));
    for (const answer of [phone.call('DELETE', '/account'), tablet.call('GET', '/me'), refresh(tablet)])
      expect(cause(await answer)).toBe('401 unauthorized account_deleted');
    expect(cause(await refresh(signedOut))).toBe('401 unauthorized');
    await sweep(world.db, new Date(world.clock.advance({ days: 14 })));
    expect(cause(await refresh(tablet))).toBe('401 unauthorized');
  });

  test('a session in use never lapses', async () => {
    const shopper = await world.signUp();
    for (let visits = 0; visits < 3; visits++) {
      world.clock.advance({ days: 80 });
      expect(await readMe(shopper)).toBe('200');
    }
  });

  test('an anonymous user gets their history back after years, even if an answer is lost', async () => {
    const old = await world.signUp();
    await seedHistory(world.db, old.userId, 2);
    world.clock.advance({ days: 1000 });
    await sweep(world.db, world.clock.now());
    expect(await readMe(old)).toBe('401 unauthorized');
    await refresh(old);
    const renewed = new Shopper(world.url, (await refresh(old)).body);
    expect(await renewed.history()).toHaveLength(2);
    expect(outcome(await refresh(old))).toBe('401 unauthorized');
  });

  test('an account’s token can be exchanged for a year', async () => {
    const [soon, late] = await times(2, async () => world.signIn(await world.signUp(), newAddress()));
    world.clock.advance({ days: 364 });
    expect((await refresh(soon)).body.userId).toBe(soon.userId);
    world.clock.advance({ days: 2 });
    expect(outcome(await refresh(late))).toBe('401 unauthorized');
  });

  test('signing out ends that session and no other', async () => {
    const email = newAddress();
    const phone = await world.signIn(await world.signUp(), email);
    const tablet = await world.signIn(await world.signUp(), email);
    expect(outcome(await phone.call('POST', '/auth/sign-out'))).toBe('204');
    expect([await readMe(phone), outcome(await refresh(phone))]).toEqual([
      '401 unauthorized',
      '401 unauthorized',
    ]);
    expect(await readMe(tablet)).toBe('200');
  });

  test('an anonymous user who signs out is deleted', async () => {
    const shopper = await world.signUp();
    await shopper.call('POST', '/auth/sign-out');
    expect(JSON.stringify(await dumpTables(world.db))).not.toContain(shopper.userId);
  });

  test('nothing of a deleted user remains in any table', async () => {
    world.clock.set('2040-01-01T12:00:00Z');
    const before = await dumpTables(world.db);
    const [email, page] = [newAddress(), world.shop.holdPage()];
    const [phone, tablet] = await times(2, world.signUp);
    await tablet.check(world.shop.link());
    await world.signIn(phone, email);
    await world.signIn(tablet, email);
    await phone.subscribe();
    await seedHistory(world.db, phone.userId, 2);
    await phone.check(world.shop.link());
    await phone.check(world.shop.link('/gone'));
    await refresh(phone);
    await tablet.askForMail(email);
    await tablet.verify({ code: '00000000' });
    const running = phone.check(page.url);
    await page.visited();
    const { user } = await phone.me();

    expect(outcome(await phone.call('DELETE', '/account'))).toBe('204');
    page.release();
    expect(outcome(await running)).toBe('401 unauthorized');
    expect(await readMe(tablet)).toBe('401 unauthorized');

    const after = await dumpTables(world.db);
    const left = Object.entries(after).flatMap(([table, rows]) =>
      rows.filter((row) => !before[table].includes(row)).map(() => table),
    );
    // Three tokens' digests, the network's counts of sign-ups and mail, and the ownerless subscription with its use.
    expect(left.sort()).toEqual([
      ...Array(3).fill('deleted_sessions'),
      'rate_limits',
      'rate_limits',
      'subscription_uses',
      'subscriptions',
    ]);
    for (const trace of [user.id, user.billingId, email]) expect(JSON.stringify(after)).not.toContain(trace);
  });

  test('sweeping removes what has expired and keeps the rest', async () => {
    const shopper = await (await world.signIn(await world.signUp(), newAddress())).subscribe();
    await shopper.check(world.shop.link());
    await shopper.check(world.shop.link('/gone'));
    await shopper.askForMail(newAddress());
    await sweep(world.db, new Date('2050-01-01'));

    const tables = await dumpTables(world.db);
    expect(tables).toMatchObject({ rate_limits: [], sign_in_requests: [], subscription_uses: [] });
    const own = (table) => tables[table].filter((row) => row.includes(shopper.userId)).length;
    expect(['users', 'checks', 'subscriptions', 'sessions'].map(own)).toEqual([1, 1, 1, 0]);
  });
});
