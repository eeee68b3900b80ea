import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MAX_IMAGE_BYTES } from '#contract';
import { SCREENSHOT } from '../server/src/testing/shop.ts';
import { useApp } from './testing/app.ts';
import { ANY_VERDICT } from './testing/phone.ts';
import { highlightIn, likeness, longCapture, plainPicture } from './testing/pictures.ts';

const app = useApp();

/** The outline and its padding, on each side of the words. */
const OUTLINE = 5;

async function expectHighlightOn(canvas, box) {
  await canvas.scrollIntoViewIfNeeded();
  await expect.poll(async () => highlightIn(await canvas.screenshot())).not.toBeNull();
  const drawn = await canvas.screenshot();
  const { left, top, width, height } = await highlightIn(drawn);
  const inside = {
    left: left + OUTLINE,
    top: top + OUTLINE,
    width: width - 2 * OUTLINE,
    height: height - 2 * OUTLINE,
  };

  const source = await sharp(SCREENSHOT).metadata();
  const words = {
    left: Math.round(box.x * source.width),
    top: Math.round(box.y * source.height),
    width: Math.round(box.w * source.width),
    height: Math.round(box.h * source.height),
  };
  expect(await likeness([drawn, inside], [SCREENSHOT, words])).toBeGreaterThan(0.8);
}

test('acceptance 6: a countdown and "only 2 left" get a pressure flag with its crop highlighted', async () => {
  const phone = await app.openPhone();
  await phone.checkPicture(SCREENSHOT);
  await expect(phone.heading('Pressure tactic')).toBeShown();

  const [check] = await (await phone.shopper()).history();
  const flag = check.flags.find(({ category }) => category === 'pressure_tactic');
  expect(flag.evidenceText).toMatch(/00:12:37|Only 2 left/);
  const crop = phone.page.getByRole('button', { name: flag.evidenceText });
  await expectHighlightOn(crop.locator('canvas'), flag.evidenceBox);

  await crop.click();
  const whole = phone.page.getByRole('img', { name: /evidence highlighted/ }).locator('canvas');
  await expect.poll(async () => highlightIn(await whole.screenshot())).not.toBeNull();

  // The crop must also outlast a restart, months later, with no server.
  await phone.cutOffServer();
  await phone.page.clock.setSystemTime(Date.now() + 200 * 24 * 3_600_000);
  await phone.page.goto('/history');
  await phone.historyRows().click();
  await expectHighlightOn(crop.locator('canvas'), flag.evidenceBox);
});

test('acceptance 7: a blank screenshot is "Not enough data", with no flags', async () => {
  const phone = await app.openPhone();
  await phone.checkPicture(await plainPicture(1170, 2532).png().toBuffer());
  await expect(phone.heading('Not enough data')).toBeShown();
  await expect(phone.heading('What we saw')).toBeGone();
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

test('a scrolling capture is pointed out before a check is spent, and can be cropped', async () => {
  const phone = await app.openPhone();
  await phone.choosePicture(await longCapture());
  await expect(phone.text('Too long to read well')).toBeShown();
  await phone.tap('Crop');
  const capture = phone.page.getByRole('img', { name: 'Your screenshot' });
  await capture.evaluate((image) => image.decode());
  await phone.page.mouse.move(195, 400);
  await phone.page.mouse.wheel(0, 10_000);
  await expect.poll(async () => (await capture.boundingBox()).y).toBeLessThan(-1000);
  await phone.tap('Use this part');
  await expect(phone.button('Choose another part')).toBeShown();
  await phone.tap('Check');
  await expect(phone.heading('Pressure tactic')).toBeShown();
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
