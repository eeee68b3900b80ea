import { expect, test } from 'vitest';
import { SCREENSHOT } from '../server/src/testing/shop.ts';
import { useApp } from './testing/app.ts';
import { expectHighlightOn, plainPicture } from './testing/pictures.ts';
import { ORDER_SUMMARY, TRANSFER_ONLY_CHECKOUT } from './testing/screens.ts';

const app = useApp();

async function atFineResult() {
  const phone = await app.openPhone();
  await phone.checkLink(app.shop.link('/fine'));
  await expect(phone.heading('Looks fine to buy')).toBeShown();
  return phone;
}

test('a fine link, then a transfer-only checkout, is dont_buy with the crop on the right picture', async () => {
  const phone = await atFineResult();
  await expect(phone.text(/the checkout's ways to pay/)).toBeShown();
  await phone.addScreenshot(await app.capture(ORDER_SUMMARY));
  await expect(phone.text(/We found no new warning sign/)).toBeShown();
  const checkout = await app.capture(TRANSFER_ONLY_CHECKOUT);
  await phone.addScreenshot(checkout);
  await expect(phone.heading("Don't buy here")).toBeShown();

  const [{ flags }, ...others] = await (await phone.shopper()).history();
  const flag = flags.find(({ severity }) => severity === 'high');
  expect([others, flag.category, flag.picture]).toEqual([[], 'unprotected_payment', 1]);
  const crop = phone.page.getByRole('button', { name: `“${flag.evidenceText}” See` }).locator('canvas');
  await expectHighlightOn(crop, checkout, flag.evidenceBox);

  await phone.cutOffServer();
  await phone.page.goto('/history');
  await phone.historyRows().click();
  await expectHighlightOn(crop, checkout, flag.evidenceBox);
  await phone.context.setOffline(true);
  await phone.tap('Back');
  await phone.historyRows().click();
  await expectHighlightOn(crop, checkout, flag.evidenceBox);
  expect(await phone.button('Add a screenshot').isDisabled()).toBe(true);
});

test('a blank picture, then a good one, ends in a verdict with no paywall', async () => {
  const phone = await app.openPhone();
  await phone.checkPicture(await plainPicture(1170, 2532).png().toBuffer());
  await expect(phone.heading('Not enough data')).toBeShown();
  await phone.addScreenshot(SCREENSHOT);
  await expect(phone.heading('Check first')).toBeShown();
  expect(phone.sentChecks).toHaveLength(1);
  expect(await (await phone.shopper()).history()).toMatchObject([
    { verdict: 'check_first', pictureCount: 2 },
  ]);

  await phone.tap('Delete');
  await phone.confirm('Delete');
  await expect(phone.text('Check deleted')).toBeShown();
  expect(await phone.storedPictures()).toEqual([]);
});

test('an addition whose answer was lost is applied once by Retry', async () => {
  const phone = await atFineResult();
  await phone.page.route(/\/checks\?/, (route) => route.abort());
  // Playwright cannot pass an upload on, so the browser sends it and the page is told that it failed.
  await phone.page.evaluate(() => {
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url, ...rest) {
      if (url.endsWith('/pictures')) {
        XMLHttpRequest.prototype.open = open;
        this.addEventListener('load', (event) => this.onerror(event));
      }
      open.call(this, method, url, ...rest);
    };
  });
  await phone.addScreenshot(SCREENSHOT);
  await expect(phone.text(/Retry never adds it twice/)).toBeShown();
  const shopper = await phone.shopper();
  expect(await shopper.history()).toMatchObject([{ pictureCount: 1 }]);
  await phone.tap('Retry');
  await expect(phone.heading('Check first')).toBeShown();
  expect(await shopper.history()).toMatchObject([{ pictureCount: 1 }]);
});

test('after an hour, an addition is refused in words, and no more are offered', async () => {
  const phone = await atFineResult();
  app.clock.advance({ minutes: 61 });
  await phone.addScreenshot(SCREENSHOT);
  await expect(phone.text(/takes no more screenshots/)).toBeShown();
  await phone.tap('Back');
  await expect(phone.heading('Looks fine to buy')).toBeShown();
  await expect(phone.button('Add a screenshot')).toBeGone();
});
