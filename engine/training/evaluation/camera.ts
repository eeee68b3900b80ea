import { type Browser, chromium } from 'playwright-core';
import { findChromium } from '../../../scripts/chromium.ts';
import type { Camera } from './test-split.ts';

const PHONE = { width: 390, height: 844 };
const PICTURE_HEIGHT = 1600;

/** Starts Chromium when the first picture is asked for. */
export function openCamera(): { camera: Camera; close(): Promise<void> } {
  let browser: Browser | undefined;
  return {
    async camera(html) {
      browser ??= await chromium.launch({ executablePath: findChromium() });
      const page = await browser.newPage({
        viewport: PHONE,
        deviceScaleFactor: PICTURE_HEIGHT / PHONE.height,
        offline: true,
      });
      await page.setContent(html);
      const picture = await page.screenshot({ type: 'jpeg', quality: 80, fullPage: true });
      await page.close();
      return picture;
    },
    close: async () => browser?.close(),
  };
}
