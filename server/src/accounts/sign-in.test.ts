import { describe, expect, test } from 'vitest';
import { DATABASES, dumpTables } from '../testing/databases.ts';
import { newAddress } from '../testing/mailbox.ts';
import { cause, outcome, Shopper, tally, times } from '../testing/shopper.ts';
import { useTestServer } from '../testing/test-server.ts';

const otherCode = (code) => (code === '00000000' ? '11111111' : '00000000');

describe.each(DATABASES)('e-mail sign-in on the %s database', (database) => {
  const world = useTestServer(database);

  const ask = world.askForMail;

  describe('the proof', () => {
    test('a code works as people type it', async () => {
      const { shopper, code } = await ask();
      expect(outcome(await shopper.verify({ code: ` ${code.slice(0, 4)} – ${code.slice(4)}` }))).toBe('200');
    });

    test('opens one session, and link and code are used up together', async () => {
      const { shopper, token, code } = await ask();
      const answers = await times(5, () => shopper.at(world.url).verify({ token }));
      expect(tally(answers)).toEqual({ 200: 5 });
      expect(new Set(answers.map(({ body }) => body.token)).size).toBe(1);
      const signedIn = new Shopper(world.url, answers[0].body);
      for (const proof of [{ code }, { token }])
        expect(cause(await signedIn.verify(proof))).toBe('400 invalid_code code_spent');
    });

    test.each(['new', 'known'])(
      'a lost answer for a %s address is given again, until it is used',
      async (kind) => {
        const email = newAddress();
        if (kind === 'known') await world.signIn(await world.signUp(), email);
        const { shopper, code } = await ask(email);
        const send = async (typed) => shopper.at(world.url).verify({ code: typed });
        const { body: lost } = await send(code);
        expect(outcome(await send(otherCode(code)))).toBe('401 unauthorized');
        expect((await send(code)).body).toEqual(lost);
        expect((await new Shopper(world.url, lost).me()).user.email).toBe(email);
        expect(outcome(await send(code))).toBe('401 unauthorized');
      },
    );

    test('a lost answer cannot be guessed for', async () => {
      const { shopper, code } = await ask();
      await shopper.at(world.url).verify({ code });
      await times(5, () => shopper.verify({ code: otherCode(code) }));
      expect(outcome(await shopper.verify({ code }))).toBe('401 unauthorized');
    });

    test('is not used up by a mail scanner or another device', async () => {
      const { shopper, token, code } = await ask();
      const scanner = new Shopper(world.url);
      for (const method of ['HEAD', 'GET']) {
        expect(outcome(await scanner.call(method, `/auth/open?token=${token}`))).toBe('200');
      }
      expect(outcome(await scanner.verify({ token }))).toBe('401 unauthorized');
      const otherDevice = await world.signUp();
      expect(cause(await otherDevice.verify({ token }))).toBe('400 invalid_code other_device');
      expect(outcome(await otherDevice.verify({ code }))).toBe('400 invalid_code');
      expect((await shopper.me()).user).toMatchObject({ isAnonymous: true, email: null });
      expect(outcome(await shopper.verify({ token }))).toBe('200');
    });

    test('lasts ten minutes', async () => {
      world.clock.set('2030-01-01T12:00:00Z');
      const [early, late] = [await ask(), await ask()];
      world.clock.set('2030-01-01T12:09:59Z');
      expect(outcome(await early.shopper.verify({ token: early.token }))).toBe('200');
      world.clock.set('2030-01-01T12:10:00Z');
      expect(cause(await late.shopper.verify({ code: late.code }))).toBe('400 invalid_code code_spent');
    });

    test('outlives a resend, but not a request for another address', async () => {
      const [resent, corrected] = [await ask(), await ask()];
      await ask(resent.email, resent.shopper);
      await ask(newAddress(), corrected.shopper);
      expect(outcome(await resent.shopper.verify({ code: resent.code }))).toBe('200');
      expect(outcome(await corrected.shopper.verify({ code: corrected.code }))).toBe('400 invalid_code');
    });

    test.each([
      [4, '200'],
      [5, '400 invalid_code code_spent'],
    ])('after %i wrong codes at once, the right one gives %s', async (wrong, expected) => {
      const { shopper, code } = await ask();
      const answers = await times(wrong, () => shopper.verify({ code: otherCode(code) }));
      expect(answers.filter((answer) => cause(answer) === '400 invalid_code')).toHaveLength(4);
      expect(outcome(await shopper.verify({ code: '123' }))).toBe('400 invalid_code');
      expect(cause(await shopper.verify({ code }))).toBe(expected);
    });

    test('wrong codes are capped for an address across requests, and its link still works', async () => {
      const email = newAddress();
      for (let round = 0; round < 3; round++) {
        const { shopper, code } = await ask(email);
        await times(5, () => shopper.verify({ code: otherCode(code) }));
      }
      const { shopper, code, token } = await ask(email);
      expect(outcome(await shopper.verify({ code }))).toBe('429 rate_limited');
      expect(outcome(await shopper.verify({ token }))).toBe('200');
    });

    test('no token or code is stored as it stands', async () => {
      const { shopper, token, code } = await ask();
      const stored = JSON.stringify(await dumpTables(world.db));
      for (const secret of [shopper.token, token, code])
        expect(stored).not.toMatch(new RegExp(`\\b${secret}\\b`));
    });
  });

  describe('the account', () => {
    test('a new address upgrades the user in place, with a new token', async () => {
      const [shopper, email] = [await world.signUp(), newAddress()];
      await shopper.check(world.shop.link());
      const before = (await shopper.subscribe()).at(world.url);
      await world.signIn(shopper, email);
      expect(await shopper.me()).toMatchObject({
        user: { id: before.userId, isAnonymous: false, email },
        entitlement: { status: 'active' },
        quota: { freeLeft: 0 },
      });
      expect(await shopper.history()).toHaveLength(1);
      expect(outcome(await before.call('GET', '/me'))).toBe('401 unauthorized');
    });

    test('a known address merges history and subscriptions, and warns of double billing', async () => {
      const email = newAddress();
      const [phone, tablet] = await times(2, async () => (await world.signUp()).subscribe());
      await Promise.all([phone, tablet].map((shopper) => shopper.check(world.shop.link(), { key: 'same' })));
      const anonymous = tablet.at(world.url);
      await world.signIn(phone, email);
      await world.signIn(tablet, email);

      expect(tablet.userId).toBe(phone.userId);
      expect(await phone.history()).toHaveLength(2);
      expect((await phone.me()).entitlement).toMatchObject({ status: 'active', billedTwice: true });
      expect(outcome(await anonymous.call('POST', '/auth/refresh'))).toBe('401 unauthorized');
      expect(JSON.stringify(await dumpTables(world.db))).not.toContain(anonymous.userId);
    });

    test.each(['account', 'newcomer'])(
      'a merge gives no second free check when the %s used it',
      async (who) => {
        const [account, newcomer] = await times(2, world.signUp);
        const email = newAddress();
        await world.signIn(account, email);
        await { account, newcomer }[who].check(world.shop.link());
        await world.signIn(newcomer, email);
        expect(outcome(await newcomer.check(world.shop.link()))).toBe('402 quota_exhausted');
      },
    );

    test.each(['account', 'newcomer'])(
      'a merge in the middle of the %s’s check loses nothing',
      async (who) => {
        const [account, newcomer] = await times(2, world.signUp);
        const [email, page] = [newAddress(), world.shop.holdPage()];
        const [checking, other] = who === 'account' ? [account, newcomer] : [newcomer, account];
        await world.signIn(account, email);
        await other.check(world.shop.link());
        const running = checking.check(page.url);
        await page.visited();
        await world.signIn(newcomer, email);
        page.release();
        expect((await running).body).toMatchObject({ status: 'done', userId: account.userId });
        expect([(await account.history()).length, await account.freeLeft()]).toEqual([2, 0]);
      },
    );

    test('devices that prove one new address at once end in one account', async () => {
      const email = newAddress();
      const devices = [await ask(email), await ask(email), await ask(email)];
      const answers = await Promise.all(devices.map(({ shopper, token }) => shopper.verify({ token })));
      expect(tally(answers)).toEqual({ 200: 3 });
      expect(new Set(answers.map(({ body }) => body.userId)).size).toBe(1);
    });

    test('a signed-in user who proves another address switches accounts and merges nothing', async () => {
      const [home, work] = [newAddress(), newAddress()];
      const shopper = await world.signIn(await world.signUp(), home);
      await shopper.check(world.shop.link());
      await world.signIn(shopper, work);
      expect([(await shopper.me()).user.email, await shopper.history()]).toEqual([work, []]);
      await world.signIn(shopper, home);
      expect(await shopper.history()).toHaveLength(1);
    });
  });
});
