import { expect, test } from 'vitest';
import { newAddress } from '../server/src/testing/mailbox.ts';
import { expectAccessible } from './testing/accessibility.ts';
import { useApp } from './testing/app.ts';
import { ANY_VERDICT } from './testing/phone.ts';

const app = useApp();

/** A phone whose free check is spent, on the paywall with a link waiting. */
async function atPaywall(options) {
  const phone = await app.openPhone(options);
  expect((await (await phone.shopper()).check(app.shop.link('/fine'))).status).toBe(200);
  await phone.launch();
  await expect(phone.text('0 free checks left this week')).toBeShown();
  await phone.checkLink(app.shop.link('/dont-buy'));
  await expect(phone.button('Subscribe')).toBeShown();
  return phone;
}

async function pay(phone, choice = 'Confirm test payment') {
  await phone.tap('Subscribe');
  await phone.confirm(choice);
}

const statusOf = async (phone) => (await (await phone.shopper()).me()).entitlement.status;

test('acceptance 3: with no quota, Check opens the paywall and sends no request', async () => {
  const phone = await atPaywall({ timezoneId: 'America/Los_Angeles' });
  for (const words of [
    'Trust Check Plus',
    '$4.99 per month',
    'Up to 200 checks in any 30 days.',
    /renews automatically until you cancel/,
    // Monday 00:00 UTC, in local time.
    /The next one arrives Sun, \w+ \d+, [45]:00\sPM/,
  ]) {
    await expect(phone.text(words)).toBeShown();
  }
  await expect(phone.button('Restore')).toBeShown();
  for (const [name, title] of [
    ['Terms of use', 'Terms of use'],
    ['Privacy policy', 'Privacy'],
  ]) {
    const opened = phone.context.waitForEvent('page');
    await phone.page.getByRole('link', { name }).click();
    await expect((await opened).getByRole('heading', { name: title, level: 1 })).toBeShown();
  }

  await phone.tap('Close');
  expect(await phone.field('Link to the listing').inputValue()).toBe(app.shop.link('/dont-buy'));
  expect(phone.sentChecks).toEqual([]);
});

test('acceptance 10: a test payment subscribes, and the pending check runs', async () => {
  const phone = await atPaywall();
  await phone.tap('Subscribe');
  await expect(phone.text(/This is a test.*no money is taken/)).toBeShown();
  expect(await statusOf(phone)).toBe('none');

  await phone.confirm('Confirm test payment');
  await expect(phone.heading(ANY_VERDICT)).toBeShown();
  expect(phone.sentChecks.map((sent) => sent.postDataJSON().url)).toEqual([app.shop.link('/dont-buy')]);
  expect((await (await phone.shopper()).history())[0].countedAgainst).toBe('subscription');
  await phone.tap('New check');
  await expect(phone.text('Subscribed')).toBeShown();
});

test('a cancelled, declined or pending payment, or an empty Restore, changes nothing and says so', async () => {
  const phone = await atPaywall();
  for (const [choice, words] of [
    ['Cancel', 'Purchase cancelled. Nothing was charged.'],
    ['Declined', /didn't go through/],
    ['Pending', /waiting for approval/],
  ]) {
    await pay(phone, choice);
    await expect(phone.text(words)).toBeShown();
    await expect(phone.page.getByRole('dialog')).toBeGone();
  }
  await phone.tap('Restore');
  await expect(phone.text(/No running subscription was found/)).toBeShown();
  expect([await statusOf(phone), phone.sentChecks]).toEqual(['none', []]);
});

test('a payment that could not reach the server stays "confirming" over a restart, until it does', async () => {
  const phone = await atPaywall();
  await phone.context.route('**/billing/verify', (route) => route.abort());
  await pay(phone);
  await expect(phone.text(/don't need to pay again/)).toBeShown();
  expect(await statusOf(phone)).toBe('none');
  await phone.launch();
  await phone.openTab('Settings');
  await expectAccessible('settings-confirming', phone.text(/don't need to pay again/));
  await phone.context.unroute('**/billing/verify');
  await phone.launch();
  await expect(phone.text('Subscribed')).toBeShown();
});

test('a second browser profile signs in and finds the subscription and history bought on the first', async () => {
  const address = newAddress();
  const first = await atPaywall();
  await pay(first);
  await first.tap('New check');
  await first.signIn(app.mailbox, address);
  const end = await first.text(/^Ends on /).innerText();

  const second = await app.openPhone();
  await second.signIn(app.mailbox, address);
  await expect(second.text(end)).toBeShown();
  await second.openTab('History');
  await expect.poll(() => second.historyRows().count()).toBe(2);
});

test('Restore brings the subscription back after the account was deleted', async () => {
  const phone = await app.openPhone();
  await phone.openTab('Settings');
  await phone.tap('Subscribe or restore');
  await pay(phone);
  await phone.tap('Delete account');
  await phone.confirm('Delete account');
  await phone.tap('Subscribe or restore');
  await phone.tap('Restore');
  await expect(phone.text(/^Ends on /)).toBeShown();
  expect([await statusOf(phone), phone.sentChecks]).toEqual(['active', []]);
});

/** Signed out on the phone that bought the subscription, and told by Restore that an account holds it. */
async function restoreAfterSignOut() {
  const address = newAddress();
  const phone = await app.openPhone();
  await phone.signIn(app.mailbox, address);
  await phone.tap('Subscribe or restore');
  await pay(phone);
  await expect(phone.text(/^Ends on /)).toBeShown();
  const otherPhone = await app.signIn(await app.signUp(), address);
  await phone.confirmInSettings('Sign out');
  await phone.tap('Subscribe or restore');
  await phone.tap('Restore');
  await expectAccessible('paywall-in-account', phone.text(/belongs to an e-mail account/));
  return { phone, address, statusElsewhere: async () => (await otherPhone.me()).entitlement.status };
}

test('Restore after Sign out offers to sign in, and the account keeps its subscription', async () => {
  const { phone, address, statusElsewhere } = await restoreAfterSignOut();
  await phone.tap('Sign in');
  await phone.sendAddress(address);
  await phone.typeCode(app.mailbox.lastTo(address).code);
  await expect(phone.text(/^Ends on /)).toBeShown();
  expect(await statusElsewhere()).toBe('active');
});

test('a subscription leaves an e-mail account only after a confirmation', async () => {
  const { phone, statusElsewhere } = await restoreAfterSignOut();
  await phone.tap('Move it to this device instead');
  await expect(phone.text(/drops to the free plan/)).toBeShown();
  expect(await statusElsewhere()).toBe('active');
  await phone.confirm('Move subscription');
  await expect(phone.text(/^Ends on /)).toBeShown();
  expect([await statusOf(phone), await statusElsewhere()]).toEqual(['active', 'none']);
});

test("a subscriber's new phone signs in from the paywall, and the waiting check runs", async () => {
  const address = newAddress();
  await (await app.signIn(await app.signUp(), address)).subscribe();
  const phone = await atPaywall();
  await phone.tap('Sign in');
  await phone.sendAddress(address);
  await phone.typeCode(app.mailbox.lastTo(address).code);
  await expect(phone.heading("Don't buy here")).toBeShown();
});

test.each([
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 320, height: 568, colorScheme: 'dark' },
])('the paywall and its sheet are accessible at $width wide in $colorScheme', async (device) => {
  const { width, height, colorScheme } = device;
  const phone = await atPaywall({ viewport: { width, height }, colorScheme });
  const inspect = (name, landmark) => expectAccessible(`${width}-${colorScheme}-${name}`, landmark);
  await inspect('paywall', phone.button('Subscribe'));
  await phone.tap('Subscribe');
  await inspect('paywall-sheet', phone.button('Confirm test payment'));
  await phone.confirm('Declined');
  await expect(phone.page.getByRole('dialog')).toBeGone();
  await inspect('paywall-declined', phone.text(/didn't go through/));
});
