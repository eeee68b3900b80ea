import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { findChromium } from '../../scripts/chromium.ts';
import { useTestServer } from '../../server/src/testing/test-server.ts';
import { Phone } from './phone.ts';

const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../../mobile/dist', import.meta.url));

/** Gives a suite the real server, serving the web build, and `openPhone` for a fresh install of the app. */
export function useApp(env = {}) {
  const world = useTestServer('embedded', { WEB_DIR, ...env });
  const phones = [];
  let browser;

  beforeAll(async () => {
    // Skia draws through WebGL, which a machine with no GPU has only in software.
    browser = await chromium.launch({
      executablePath: findChromium(),
      args: ['--enable-unsafe-swiftshader'],
    });
  });
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map((phone) => phone.context.close()));
    expect(used.flatMap((phone) => phone.crashes)).toEqual([]);
  });
  afterAll(() => browser?.close());

  /** Takes Playwright's context options. With `launch: false` the app is installed but not yet opened. */
  world.openPhone = async ({ launch = true, ...options } = {}) => {
    const context = await browser.newContext({
      baseURL: world.url,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'UTC',
      permissions: ['clipboard-read', 'clipboard-write'],
      ...options,
    });
    context.setDefaultTimeout(40_000);
    const phone = new Phone(context, await context.newPage(), world.url);
    phones.push(phone);
    if (launch) await phone.launch();
    return phone;
  };

  /** A phone's full-length screenshot of the HTML. */
  world.capture = async (html) => {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 3 });
    await page.setContent(`<body style="margin:0;font:17px/1.4 sans-serif">${html}`);
    return page.screenshot({ fullPage: true }).finally(() => page.close());
  };
  return world;
}
