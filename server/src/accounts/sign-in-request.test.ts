import { describe, expect, test } from 'vitest';
import { Language } from '#contract';
import { DATABASES } from '../testing/databases.ts';
import { newAddress } from '../testing/mailbox.ts';
import { cause, outcome, tally, times } from '../testing/shopper.ts';
import { useTestServer } from '../testing/test-server.ts';

describe.each(DATABASES)('sign-in mail on the %s database', (database) => {
  const world = useTestServer(database, { PUBLIC_URL: 'https://trust.example/' });

  test('goes by SMTP to the tidied address, in each language', async () => {
    const [shopper, email] = [await world.signUp(), newAddress()];
    const mails = [];
    for (const language of Language.options) {
      await shopper.askForMail(`  ${email.toUpperCase()} `, language);
      mails.push(world.mailbox.lastTo(email));
    }
    expect(new Set(mails.map(({ subject }) => subject)).size).toBe(4);
    expect(mails[1].text).toContain('código');
    expect(mails[0].from.address).toBe('no-reply@trust.example');
    expect(mails[0].link).toBe(`https://trust.example/auth/open#token=${mails[0].token}`);
  });

  test.each([
    ['not an address', '400 invalid_request'],
    ['a@example.com\r\nBcc: b@example.com', '400 invalid_request'],
    ['a@example.com, b@example.com', '400 invalid_request'],
    ['unknown@example.com', '400 invalid_request address_refused'],
    ['full@example.com', '503 busy mail_failed'],
  ])('to %j is not sent, and the earlier one still works', async (address, expected) => {
    const { shopper, code } = await world.askForMail();
    const sent = world.mailbox.received.length;
    expect(cause(await shopper.askForMail(address))).toBe(expected);
    expect(world.mailbox.received).toHaveLength(sent);
    expect(outcome(await shopper.verify({ code }))).toBe('200');
  });

  test('gets 401 when its session ends while it is being sent', async () => {
    const shopper = await world.signUp();
    world.mailbox.duringNextMail(() => shopper.call('DELETE', '/account'));
    expect(outcome(await shopper.askForMail(newAddress()))).toBe('401 unauthorized');
  });

  test('is limited for each address and each user', async () => {
    const email = newAddress();
    const toOne = await times(7, async () => (await world.signUp()).askForMail(email));
    expect(tally(toOne)).toEqual({ 204: 5, '429 rate_limited': 2 });
    const shopper = await world.signUp();
    expect(tally(await times(12, () => shopper.askForMail(newAddress())))).toEqual({
      204: 10,
      '429 rate_limited': 2,
    });
  });

  test('counts toward no limit when the mail server fails', async () => {
    const shopper = await world.signUp();
    for (let tries = 0; tries < 12; tries++)
      expect(cause(await shopper.askForMail('full@example.com'))).toBe('503 busy mail_failed');
  });

  test('has a deadline, and its code works if it arrives all the same', async () => {
    const [shopper, email] = [await world.signUp(), newAddress()];
    world.mailbox.duringNextMail(() => new Promise(() => {}));
    expect(cause(await shopper.askForMail(email))).toBe('503 busy mail_slow');
    expect(outcome(await shopper.verify({ code: world.mailbox.lastTo(email).code }))).toBe('200');
  });

  test.each([
    ['ann@müller.example', 'Ann@xn--mller-kva.example'],
    ['jürgen@example.com', 'ju\u0308rgen@example.com'],
    ['почта@пример.рф', 'ПОЧТА@xn--e1afmkfd.xn--p1ai'],
  ])('reaches %s, and %s is the same account', async (...spellings) => {
    const users = [];
    for (const address of spellings) {
      const shopper = await world.signUp();
      expect(outcome(await shopper.askForMail(address))).toBe('204');
      await shopper.verify({ code: world.mailbox.lastTo(spellings[0]).code });
      users.push((await shopper.me()).user);
    }
    expect(users[0].email).toBe(spellings[0]);
    expect(users[1]).toEqual(users[0]);
  });
});
