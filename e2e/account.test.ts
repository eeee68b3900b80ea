import { expect, test } from 'vitest';
import { newAddress } from '../server/src/testing/mailbox.ts';
import { seedHistory } from '../server/src/testing/seed.ts';
import { SCREENSHOT } from '../server/src/testing/shop.ts';
import { useApp } from './testing/app.ts';

const app = useApp();

test('a second browser profile signs in to the same history and subscription', async () => {
  const address = newAddress();
  const first = await app.openPhone();
  await (await first.shopper()).subscribe();
  await first.checkPicture(SCREENSHOT);
  await first.tap('New check');
  await first.signIn(app.mailbox, address);

  const second = await app.openPhone();
  await second.checkLink(app.shop.link('/fine'));
  await second.tap('New check');
  await second.signIn(app.mailbox, address);
  await second.openTab('Check');
  await expect(second.text('Subscribed')).toBeShown();
  await second.openTab('History');
  await expect.poll(() => second.historyRows().count()).toBe(2);

  // The picture stayed on the first phone, so here the flag has only its quote.
  await second.historyRows().filter({ hasText: 'Screenshot' }).click();
  await expect(second.text(/^“.*(00:12:37|Only 2 left).*”$/)).toBeShown();
  expect(await second.page.locator('canvas').count()).toBe(0);
});

test("the mail's link signs in the device that asked for it, and no other", async () => {
  const address = newAddress();
  const phone = await app.openPhone();
  await phone.askForCode(address);
  const follow = async ({ page }) => {
    await page.goto(app.mailbox.lastTo(address).link);
    await page.getByRole('link', { name: 'Continue in this browser' }).click();
  };

  const stranger = await app.openPhone({ launch: false });
  await follow(stranger);
  await expect(stranger.text(/was asked for on another device/)).toBeShown();

  await follow(phone);
  await expect(phone.text(address)).toBeShown();
  expect(phone.page.url()).not.toContain('token');
});

test('a wrong address or code is named beside its field, and the code form outlasts a restart', async () => {
  const address = newAddress();
  const phone = await app.openPhone();
  await phone.launch('/sign-in');
  await phone.field('E-mail address').fill('nobody');
  await phone.tap('Send link and code');
  await expect(phone.text('Enter a valid e-mail address')).toBeShown();
  await phone.sendAddress(` ${address.toUpperCase()} `);

  await phone.launch('/sign-in');
  const { code } = app.mailbox.lastTo(address);
  await phone.typeCode(code === '00000000' ? '11111111' : '00000000');
  await expect(phone.text(/That code is wrong/)).toBeShown();
  await phone.typeCode(`${code.slice(0, 4)} ${code.slice(4)}`);
  await expect(phone.text(address)).toBeShown();
});

test('a lapsed session is renewed silently, as the same user', async () => {
  const phone = await app.openPhone();
  const before = await phone.shopper();
  await seedHistory(app.db, before.userId, 1);
  app.clock.advance({ days: 120 });
  await phone.launch('/history');
  await expect(phone.historyRows()).toBeShown();
  const after = await phone.shopper();
  expect(after.userId).toBe(before.userId);
  expect(after.token).not.toBe(before.token);
});

test('a revoked session leads to Sign in, never to a new anonymous user', async () => {
  const address = newAddress();
  const phone = await app.openPhone();
  await phone.signIn(app.mailbox, address);
  const shopper = await phone.shopper();
  await seedHistory(app.db, shopper.userId, 1);
  await shopper.call('POST', '/auth/sign-out');

  await phone.launch('/history');
  await expect(phone.text('Your session has ended')).toBeShown();
  expect((await phone.shopper()).userId).toBe(shopper.userId);

  await phone.sendAddress(address);
  await phone.typeCode(app.mailbox.lastTo(address).code);
  await expect(phone.historyRows()).toBeShown();
});

test('a first launch with no server shows a retry', async () => {
  const phone = await app.openPhone({ launch: false });
  const reconnect = await phone.cutOffServer();
  await phone.page.goto('/');
  await expect(phone.text("We can't reach our server right now.")).toBeShown();
  await reconnect();
  await phone.tap('Retry');
  await expect(phone.text('1 free check left this week')).toBeShown();
});

test('a right code whose answer was lost signs in on the next try, even after another call was refused', async () => {
  const address = newAddress();
  const phone = await app.openPhone();
  await phone.askForCode(address);
  const { code } = app.mailbox.lastTo(address);
  await phone.loseAnswer('/auth/verify');
  await phone.typeCode(code);
  await expect(phone.text(/try the same code again/)).toBeShown();

  const refused = phone.page.waitForResponse(/\/auth\/refresh$/);
  await phone.page.reload();
  await refused;
  await phone.typeCode(code);
  await expect(phone.text(address)).toBeShown();
});

test('the legal pages open in the language of the app', async () => {
  const phone = await app.openPhone();
  await phone.openTab('Settings');
  await phone.page.getByRole('button', { name: 'Language' }).click();
  await phone.page.getByRole('radio', { name: 'Deutsch' }).click();
  const opened = phone.context.waitForEvent('page');
  await phone.tap('Nutzungsbedingungen');
  await expect((await opened).locator('html[lang=de]')).toBeShown();
});
