import { expect, test } from 'vitest';
import { newAddress } from '../server/src/testing/mailbox.ts';
import { SCREENSHOT } from '../server/src/testing/shop.ts';
import { useApp } from './testing/app.ts';
import { ANY_VERDICT } from './testing/phone.ts';

const app = useApp();

async function phoneWithCheck(address) {
  const phone = await app.openPhone();
  await phone.checkLink(app.shop.link('/fine'));
  await phone.tap('New check');
  if (address) await phone.signIn(app.mailbox, address);
  return phone;
}

const storedOn = (phone) => phone.page.evaluate(() => JSON.stringify(localStorage));

test('signing out leaves the account whole and the device empty', async () => {
  const address = newAddress();
  const phone = await phoneWithCheck(address);
  await phone.confirmInSettings('Sign out');
  await expect(phone.text('Not signed in')).toBeShown();
  await phone.openTab('History');
  await expect(phone.text('No checks yet')).toBeShown();
  expect(await (await app.signIn(await app.signUp(), address)).history()).toHaveLength(1);
});

test('Delete account warns about the subscription, then clears the server and the device', async () => {
  const phone = await app.openPhone();
  const shopper = await phone.shopper();
  await shopper.subscribe();
  await phone.checkPicture(SCREENSHOT);
  await expect(phone.heading(ANY_VERDICT)).toBeShown();
  await phone.tap('New check');
  await phone.openTab('Settings');
  await phone.tap('Delete account');
  await expect(phone.text(/until you cancel it/)).toBeShown();
  await phone.confirm('Delete account');
  await expect(phone.text('Account deleted')).toBeShown();

  expect((await shopper.call('GET', '/me')).status).toBe(401);
  expect(await phone.storedPictures()).toEqual([]);
  await expect.poll(() => storedOn(phone)).not.toContain(shopper.userId);
});

test('signing out while offline clears the device', async () => {
  const address = newAddress();
  const phone = await phoneWithCheck(address);
  const { userId } = await phone.shopper();
  await phone.context.setOffline(true);
  await phone.confirmInSettings('Sign out');
  await expect(phone.text('Not signed in')).toBeShown();
  await expect.poll(() => storedOn(phone)).not.toMatch(new RegExp(`${userId}|${address}`));
});

test.each(['Sign out', 'Delete account'])('%s brings no second free check in the week', async (action) => {
  const phone = await phoneWithCheck(newAddress());
  await phone.confirmInSettings(action);
  await expect(phone.text('Free plan')).toBeShown();
  await expect(phone.text('Not signed in')).toBeShown();
  await phone.launch();
  await expect(phone.text('0 free checks left this week')).toBeShown();
  expect(await (await phone.shopper()).freeLeft()).toBe(0);
});

test.each([
  ['Delete account', 'Account deleted'],
  ['Delete all history', 'History deleted'],
])('%s cannot be cancelled once it is under way', async (action, done) => {
  const phone = await phoneWithCheck();
  const held = new Promise((resolve) => phone.page.route(/\/(account|checks)$/, resolve));
  await phone.confirmInSettings(action);
  const route = await held;
  await expect(phone.button('Cancel')).toBeGone();
  await phone.page.mouse.click(20, 20);
  await expect(phone.page.getByRole('dialog')).toBeShown();
  await route.continue();
  await expect(phone.text(done)).toBeShown();
});

test('Delete account, retried after its answer was lost, clears the device', async () => {
  const phone = await phoneWithCheck(newAddress());
  const { userId } = await phone.shopper();
  await phone.loseAnswer('/account');
  await phone.confirmInSettings('Delete account');
  await expect(phone.text("We can't reach our server right now.")).toBeShown();
  await phone.confirm('Delete account');
  await expect(phone.text('Account deleted')).toBeShown();
  await expect.poll(() => storedOn(phone)).not.toContain(userId);
});

test("a deleted account's second phone is cleared, and says why", async () => {
  const address = newAddress();
  const phone = await phoneWithCheck(address);
  const elsewhere = await app.signIn(await app.signUp(), address);
  await elsewhere.call('DELETE', '/account');

  await phone.launch('/history');
  await expect(phone.text('Your account was deleted')).toBeShown();
  await expect(phone.text('No checks yet')).toBeShown();
  await expect.poll(() => storedOn(phone)).not.toContain(elsewhere.userId);
});

test("a Wi-Fi login page's 200 does not count as a delete", async () => {
  const phone = await phoneWithCheck();
  await phone.page.route(/\/checks$/, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in</h1>' }),
  );
  await phone.confirmInSettings('Delete all history');
  await expect(phone.text("We can't reach our server right now.")).toBeShown();
  await phone.confirm('Cancel');
  await phone.openTab('History');
  await expect(phone.historyRows()).toBeShown();
});
