import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MAX_IMAGE_BYTES } from '#contract';
import { SCREENSHOT } from '../server/src/testing/shop.ts';
import { useApp } from './testing/app.ts';
import { ANY_VERDICT } from './testing/phone.ts';
import { expectHighlightOn, highlightIn, plainPicture } from './testing/pictures.ts';
import { longListing } from './testing/screens.ts';

const app = useApp();

test('acceptance 6: a countdown and "only 2 left" get a pressure flag with its crop highlighted', async () => {
  const phone = await app.openPhone();
  await phone.checkPicture(SCREENSHOT);
  await expect(phone.text('Pressure tactic')).toBeShown();

  const [check] = await (await phone.shopper()).history();
  const flag = check.flags.find(({ category }) => category === 'pressure_tactic');
  expect(flag.evidenceText).toMatch(/00:12:37|Only 2 left/);
  const crop = phone.page.getByRole('button', { name: flag.evidenceText });
  await expectHighlightOn(crop.locator('canvas'), SCREENSHOT, flag.evidenceBox);

  await crop.click();
  const whole = phone.page.getByRole('img', { name: /evidence highlighted/ }).locator('canvas');
  await expect.poll(async () => highlightIn(await whole.screenshot())).not.toBeNull();

  // The crop must also outlast a restart, months later, with no server.
  await phone.cutOffServer();
  await phone.page.clock.setSystemTime(Date.now() + 200 * 24 * 3_600_000);
  await phone.page.goto('/history');
  await phone.historyRows().click();
  await expectHighlightOn(crop.locator('canvas'), SCREENSHOT, flag.evidenceBox);
});

test('acceptance 7: a blank screenshot is "Not enough data", with no flags', async () => {
  const phone = await app.openPhone();
  await phone.checkPicture(await plainPicture(1170, 2532).png().toBuffer());
  await expect(phone.heading('Not enough data')).toBeShown();
  await expect(phone.heading(/warning sign/)).toBeGone();
  expect(await (await phone.shopper()).history()).toMatchObject([{ verdict: 'not_enough_data', flags: [] }]);
});

test('a big photo leaves upright, at 1600 px, under 1.5 MB and without its location', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const photo = await sharp({ create: { width: 3200, height: 2400, channels: 3, noise } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg({ quality: 95 })
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const phone = await app.openPhone();
  await phone.checkPicture(photo, 'image/jpeg');
  await expect(phone.heading(ANY_VERDICT)).toBeShown();

  const [sent] = await phone.storedPictures();
  const { width, height, exif } = await sharp(sent).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  expect(sent.length).toBeLessThan(MAX_IMAGE_BYTES);
});

test('a five-screen capture is one check, and a demand on its last screen is found and shown there', async () => {
  const phone = await app.openPhone({ viewport: { width: 390, height: 640 } });
  await phone.checkPicture(await app.capture(longListing(5)));
  await expect(phone.heading("Don't buy here")).toBeShown();

  const [{ flags, pictureCount }, ...others] = await (await phone.shopper()).history();
  const demands = flags.filter(({ evidenceText }) => /Western Union/.test(evidenceText));
  expect([others, pictureCount, demands.map(({ picture }) => picture)]).toEqual([[], 5, [4]]);
  const parts = await phone.storedPictures();
  const crop = phone.page.getByRole('button', { name: demands[0].evidenceText }).first();
  await expectHighlightOn(crop.locator('canvas'), parts[4], demands[0].evidenceBox);

  // The demand is below the first screenful of its picture, so it is seen only if the page opens at it.
  await crop.click();
  await expect(phone.text('5 of 5')).toBeShown();
  await expect.poll(async () => highlightIn(await phone.page.screenshot())).not.toBeNull();
});

test('a capture too long to send whole is pointed out, and a crop keeps five screens of it', async () => {
  const phone = await app.openPhone();
  await phone.choosePicture(await app.capture(longListing(7)));
  await expect(phone.text('Too long to read whole')).toBeShown();
  await phone.tap('Crop');
  const capture = phone.page.getByRole('img', { name: 'Your screenshot' }).and(phone.page.locator('img'));
  await capture.evaluate((image) => image.decode());
  await phone.page.mouse.move(195, 400);
  await phone.page.mouse.wheel(0, 10_000);
  await expect.poll(async () => (await capture.boundingBox()).y).toBeLessThan(-450);
  await phone.tap('Use this part');
  await expect(phone.button('Choose another part')).toBeShown();
  await phone.tap('Check');
  await expect(phone.heading("Don't buy here")).toBeShown();
  expect(await phone.storedPictures()).toHaveLength(5);
});

test('a tap on what was read opens the screenshot at that spot', async () => {
  const phone = await app.openPhone();
  await phone.checkPicture(SCREENSHOT);
  await phone.page.getByRole('button', { name: /^Price \$54\.00/ }).click();
  await expect(phone.page.getByRole('img', { name: /evidence highlighted/ })).toBeShown();
  expect(phone.page.url()).toContain('at=price');
});

test('a file that is no picture is refused on the spot', async () => {
  const phone = await app.openPhone();
  await phone.choosePicture(Buffer.from('not a picture'));
  await expect(phone.text(/We can't open this picture/)).toBeShown();
  expect(phone.sentChecks).toEqual([]);
});

test('deleting a check removes its picture from the device too', async () => {
  const phone = await app.openPhone();
  await phone.checkPicture(SCREENSHOT);
  await expect(phone.heading(ANY_VERDICT)).toBeShown();
  expect(await phone.storedPictures()).toHaveLength(1);
  await phone.tap('Delete');
  await phone.confirm('Delete');
  await expect(phone.text('0 free checks left this week')).toBeShown();
  expect(await phone.storedPictures()).toEqual([]);
  expect(await (await phone.shopper()).history()).toEqual([]);
});
