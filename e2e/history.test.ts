import { expect, test } from 'vitest';
import { seedHistory } from '../server/src/testing/seed.ts';
import { useApp } from './testing/app.ts';

const app = useApp();

async function phoneWithHistory(count) {
  const phone = await app.openPhone();
  const shopper = await phone.shopper();
  await seedHistory(app.db, shopper.userId, count);
  await phone.launch('/history');
  await expect(phone.historyRows()).toBeShown();
  return { phone, shopper, shown: () => phone.historyRows().count() };
}

test('acceptance 8: offline, Check is disabled under a banner, and History opens', async () => {
  const { phone } = await phoneWithHistory(2);
  await phone.context.setOffline(true);
  await phone.openTab('Check');
  await expect(phone.text("You're offline")).toBeShown();
  expect(await phone.button('Check').isDisabled()).toBe(true);

  await phone.openTab('History');
  await phone.historyRows().first().click();
  await expect(phone.text('“Gift cards only”')).toBeShown();

  await phone.context.setOffline(false);
  await expect(phone.text("You're offline")).toBeGone();
});

test('acceptance 11: of three checks, one swiped away leaves two after a restart', async () => {
  const { phone, shopper, shown } = await phoneWithHistory(3);
  await phone.swipeAway(phone.historyRows().nth(1));
  await expect.poll(shown).toBe(2);
  expect(await shopper.history()).toHaveLength(2);

  const reconnect = await phone.cutOffServer();
  await phone.page.reload();
  await expect.poll(shown).toBe(2);
  await reconnect();
  await phone.launch('/history');
  await expect.poll(shown).toBe(2);
});

test('a delete made offline is refused clearly, and the check stays', async () => {
  const { phone, shopper } = await phoneWithHistory(1);
  await phone.context.setOffline(true);
  await phone.swipeAway(phone.historyRows());
  await expect(phone.text(/^Not deleted. You're offline/)).toBeShown();
  await expect.poll(async () => (await phone.historyRows().boundingBox()).x).toBe(16);
  expect(await shopper.history()).toHaveLength(1);
});

test('History survives starts on which the server cannot be reached', async () => {
  const { phone, shown } = await phoneWithHistory(2);
  await phone.cutOffServer();
  for (let start = 0; start < 2; start++) {
    await phone.page.reload();
    await expect(phone.text("We can't reach our server right now.")).toBeShown();
    await expect.poll(shown).toBe(2);
  }
});

async function scrollToEnd(phone, last) {
  await phone.historyRows().first().hover();
  const scrollOn = async () => {
    await phone.page.mouse.wheel(0, 50_000);
    return last.count();
  };
  await expect.poll(scrollOn, { timeout: 150_000, interval: 200 }).toBeGreaterThan(0);
}

const checksOnPhone = (phone) =>
  phone.page.evaluate(() => JSON.parse(localStorage.getItem('trust-check\\offline-copy')).checks.length);

test.each([250, 2000])(
  'all of %i checks open with no server after a restart, a screenful at a time',
  async (count) => {
    const { phone, shown } = await phoneWithHistory(count);
    await expect.poll(() => checksOnPhone(phone), { timeout: 120_000 }).toBe(count);
    await phone.launch('/history');
    await phone.cutOffServer();
    await phone.page.reload();
    await scrollToEnd(phone, phone.historyRows().filter({ hasText: /Jan 1, 2026, 12:00\sAM/ }));
    expect(await checksOnPhone(phone)).toBe(count);
    expect(await shown()).toBeLessThan(60);
  },
);

test('an older page that fails says so, and can be retried', async () => {
  const phone = await app.openPhone();
  await seedHistory(app.db, (await phone.shopper()).userId, 110);
  await phone.page.route(/cursor=/, (route) => route.abort());
  await phone.launch('/history');
  await scrollToEnd(phone, phone.text("Older checks didn't load"));
  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await expect.poll(() => checksOnPhone(phone)).toBe(110);
});

test('History keeps its place after Back', async () => {
  const { phone } = await phoneWithHistory(60);
  const oldest = phone.historyRows().filter({ hasText: /Jan 1, 2026, 12:00\sAM/ });
  await scrollToEnd(phone, oldest);
  await oldest.first().hover();
  const { y } = await oldest.first().boundingBox();
  await oldest.first().click();
  await phone.tap('Back');
  await expect.poll(async () => (await oldest.first().boundingBox())?.y).toBe(y);
});

test('a flick shows a Delete button, and deletes nothing by itself', async () => {
  const { phone, shopper } = await phoneWithHistory(1);
  await phone.swipeLeft(phone.historyRows(), 70);
  await expect(phone.button('Delete')).toBeShown();
  expect(await shopper.history()).toHaveLength(1);
});

test('Delete all history empties the device and the server', async () => {
  const { phone, shopper } = await phoneWithHistory(3);
  await phone.confirmInSettings('Delete all history');
  await expect(phone.text('History deleted')).toBeShown();
  expect(await shopper.history()).toEqual([]);
  await phone.cutOffServer();
  await phone.page.goto('/history');
  await expect(phone.text('No checks yet')).toBeShown();
});

test('the language follows the device until one is chosen, and quotes stay as written', async () => {
  const phone = await app.openPhone({ locale: 'de-AT' });
  await expect(phone.text('Noch 1 Gratis-Prüfung diese Woche')).toBeShown();
  const [id] = await seedHistory(app.db, (await phone.shopper()).userId, 1);

  await phone.openTab('Einstellungen');
  await phone.page.getByRole('button', { name: 'Sprache' }).click();
  await phone.page.getByRole('radio', { name: 'Français' }).click();
  await expect(phone.heading('Réglages')).toBeShown();

  await phone.launch(`/result/${id}`);
  await expect(phone.heading('N’achetez pas ici')).toBeShown();
  await expect(phone.text(/^Le vendeur exige un paiement sans protection/)).toBeShown();
  await expect(phone.text('“Gift cards only”')).toBeShown();
});
