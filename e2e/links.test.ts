import { expect, test } from 'vitest';
import { checks } from '../server/src/db/schema.ts';
import { SCREENSHOT } from '../server/src/testing/shop.ts';
import { useApp } from './testing/app.ts';
import { ANY_VERDICT } from './testing/phone.ts';

const app = useApp();

test('acceptance 1: a fresh install has one free check and an empty History', async () => {
  const phone = await app.openPhone();
  await expect(phone.text('1 free check left this week')).toBeShown();
  await phone.openTab('History');
  await expect(phone.text('No checks yet')).toBeShown();
  await phone.tap('Check a listing');
  await expect(phone.field('Link to the listing')).toBeShown();
});

test('acceptance 2: a pasted shop link gets a verdict, and the quota shows 0', async () => {
  const phone = await app.openPhone();
  await phone.page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    `Look!\n${app.shop.link('/fine')}.`,
  );
  await phone.tap('Paste');
  await expect.poll(() => phone.field('Link to the listing').inputValue()).toBe(app.shop.link('/fine'));
  await phone.tap('Check');
  await expect(phone.heading('Looks fine to buy')).toBeShown();
  for (const words of [
    'Enamel Stovetop Kettle, 2 litres',
    '£39.00',
    "We don't know this shop",
    "What we didn't see",
  ]) {
    await expect(phone.text(words)).toBeShown();
  }
  await expect(phone.text(/not a guarantee/)).toBeShown();
  await phone.tap('New check');
  await expect(phone.text('0 free checks left this week')).toBeShown();
  expect(await phone.field('Link to the listing').inputValue()).toBe('');
});

test('acceptance 4: Cancel returns to Home, with the quota unchanged and no check done', async () => {
  const phone = await app.openPhone();
  const shopper = await phone.shopper();
  const page = app.shop.holdPage();
  await phone.checkLink(page.url);
  await page.visited();
  await phone.tap('Cancel');

  const rows = async () =>
    (await app.db.select().from(checks)).filter((row) => row.userId === shopper.userId);
  await expect.poll(rows).toMatchObject([{ status: 'canceled', countedAgainst: 'none' }]);
  page.release('/fine');
  await expect(phone.text('1 free check left this week')).toBeShown();
  expect(await phone.field('Link to the listing').inputValue()).toBe(page.url);
  expect(await shopper.freeLeft()).toBe(1);
  expect(await shopper.history()).toEqual([]);
});

test("acceptance 5: a major retailer's link shows the Known retailer chip", async () => {
  const phone = await app.openPhone();
  await phone.checkLink(app.shop.link('/fine', 'www.amazon.de'));
  await expect(phone.heading(ANY_VERDICT)).toBeShown();
  await expect(phone.text(/^Known retailer: Amazon/)).toBeShown();
});

test('acceptance 12: "notaurl" gets an inline error and uses no quota', async () => {
  const phone = await app.openPhone();
  await phone.checkLink('notaurl');
  await expect(phone.text('Enter a valid link')).toBeShown();
  await expect(phone.text('1 free check left this week')).toBeShown();
  expect(phone.sentChecks).toEqual([]);
});

test('a scam shows every quote, and its summary can be shared', async () => {
  const phone = await app.openPhone();
  await phone.checkLink(app.shop.link('/dont-buy'));
  await expect(phone.heading("Don't buy here")).toBeShown();
  await phone.tap('Share summary');
  await expect(phone.text('Summary copied')).toBeShown();

  const shared = await phone.page.evaluate(() => navigator.clipboard.readText());
  const [{ flags, summary }] = await (await phone.shopper()).history();
  expect(flags).not.toEqual([]);
  for (const { evidenceText } of flags) {
    await expect(phone.text(`“${evidenceText}”`)).toBeShown();
    expect(shared).toContain(evidenceText);
  }
  expect(shared).toContain(summary);
  expect(shared).toMatch(/^Don't buy here.*not a guarantee/s);
});

test('a walled page costs nothing, names the retailer and offers a screenshot', async () => {
  const phone = await app.openPhone();
  await phone.checkLink(app.shop.link('/blocked', 'www.amazon.de'));
  await expect(phone.text('Your free check was not used.')).toBeShown();
  await expect(phone.text(/^Known retailer: Amazon/)).toBeShown();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose screenshot');
  await chooser;
  await expect(phone.text('1 free check left this week')).toBeShown();
});

test('Home warns of hosts that wall off servers, and of two links, before anything is sent', async () => {
  const phone = await app.openPhone();
  await phone.field('Link to the listing').fill('instagram.com/p/abc');
  await expect(phone.text(/A screenshot of the post works better/)).toBeShown();
  await phone.checkLink('https://one.example/a https://two.example/b');
  await expect(phone.text(/more than one link/)).toBeShown();
  expect(phone.sentChecks).toEqual([]);
});

test('a verdict whose answer was lost is found in History and shown', async () => {
  const phone = await app.openPhone();
  await phone.loseAnswer('/checks');
  await phone.checkLink(app.shop.link('/fine'));
  await expect(phone.heading(ANY_VERDICT)).toBeShown();
  expect(phone.sentChecks).toHaveLength(1);
});

test('Retry repeats the key, so a lost answer is counted once', async () => {
  const phone = await app.openPhone();
  await phone.page.route(/\/checks\?/, (route) => route.abort());
  await phone.loseAnswer('/checks');
  await phone.checkLink(app.shop.link('/fine'));
  await phone.tap('Retry');
  await expect(phone.heading(ANY_VERDICT)).toBeShown();

  const [check, ...others] = await (await phone.shopper()).history();
  expect(others).toEqual([]);
  expect(phone.sentChecks.map((request) => request.headers()['idempotency-key'])).toEqual([
    check.idempotencyKey,
    check.idempotencyKey,
  ]);
});

test('a verdict that beat Cancel is offered on Home', async () => {
  const phone = await app.openPhone();
  await phone.loseAnswer('/checks', () => phone.tap('Cancel'));
  await phone.checkLink(app.shop.link('/fine'));
  await expect(phone.text('0 free checks left this week')).toBeShown();
  await phone.tap('See the result');
  await expect(phone.heading(ANY_VERDICT)).toBeShown();
});

test('Check again, after a lost answer has used the quota, gives that verdict and not the paywall', async () => {
  const phone = await app.openPhone();
  await phone.page.route(/\/checks\?/, (route) => route.abort());
  await phone.loseAnswer('/checks');
  await phone.checkLink(app.shop.link('/fine'));
  await phone.tap('Back');
  await expect(phone.text('0 free checks left this week')).toBeShown();
  await phone.tap('Check');
  await expect(phone.heading('Looks fine to buy')).toBeShown();
});

test('at 320 by 568, Check is clear of the dock, with a link or a screenshot', async () => {
  const phone = await app.openPhone({ viewport: { width: 320, height: 568 } });
  async function expectClear() {
    const [check, dock] = await Promise.all(
      [phone.button('Check'), phone.page.getByRole('tablist')].map((part) => part.boundingBox()),
    );
    expect(check.y + check.height).toBeLessThan(dock.y);
  }
  await phone.checkLink('notaurl');
  await expect(phone.text('Enter a valid link')).toBeShown();
  await expectClear();
  await phone.choosePicture(SCREENSHOT);
  await expect(phone.button('Remove picture')).toBeShown();
  await expectClear();
});
