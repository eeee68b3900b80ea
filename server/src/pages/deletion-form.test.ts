import { chromium } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';
import { findChromium } from '../../../scripts/chromium.ts';
import { newAddress } from '../testing/mailbox.ts';
import { cause, outcome } from '../testing/shopper.ts';
import { useTestServer } from '../testing/test-server.ts';

const world = useTestServer('embedded');

test('an account is deleted in a browser, with a mailed code and no app', async () => {
  const email = newAddress();
  const phone = await world.signIn(await world.signUp(), email);
  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  await page.goto(`${world.url}/legal/delete-account?lang=de`);
  async function submit(label, text) {
    await page.getByLabel(label).fill(text);
    await page.keyboard.press('Enter');
  }

  await submit('E-Mail-Adresse', 'unknown@example.com');
  await page.getByText('Tippfehler').waitFor();
  await submit('E-Mail-Adresse', email);
  await submit('Code aus der E-Mail', '1234');
  await page.getByText('Der Code ist falsch').waitFor();
  expect(outcome(await phone.call('GET', '/me'))).toBe('200');

  await submit('Code aus der E-Mail', world.mailbox.lastTo(email).code);
  await page.getByText('Erledigt').waitFor();
  expect(cause(await phone.call('GET', '/me'))).toBe('401 unauthorized account_deleted');
});
