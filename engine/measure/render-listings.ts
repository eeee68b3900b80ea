// Turns the held-out listings into a folder that can be scored: tsx engine/measure/render-listings.ts OUT_DIR

import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, type Page } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.ts';

interface Evidence {
  category: string;
  text: string;
  box?: { x: number; y: number; w: number; h: number };
}

interface Case {
  id: string;
  file: string;
  input: 'link' | 'screenshot';
  evidence: Evidence[];
  visible?: string;
}

const LISTINGS = join(import.meta.dirname, '../corpus/test/pages');
const PHONE = { width: 390, height: 844 };
const IMAGE_HEIGHT = 1600;

async function copyPage(page: Page, listing: Case, outDir: string): Promise<Case> {
  await copyFile(join(LISTINGS, listing.file), join(outDir, listing.file));
  const attributes = (selector: string, name: string) =>
    page.locator(selector).evaluateAll((all, key) => all.map((one) => one.getAttribute(key)), name);
  const texts = [
    await page.title(),
    await page.locator('body').innerText(),
    ...(await attributes('img[alt]', 'alt')),
    ...(await attributes('meta[name=description], meta[property="og:description"]', 'content')),
    ...(await attributes('meta[property="og:title"]', 'content')),
  ];
  return { ...listing, visible: texts.join('\n') };
}

async function locateEvidence(page: Page, listing: Case): Promise<Evidence[]> {
  const marks = await page.locator('[data-evidence]').all();
  return Promise.all(
    marks.map(async (mark) => {
      const text = await mark.innerText();
      const { x, y, width, height } = (await mark.boundingBox()) ?? { x: -1, y: -1, width: 0, height: 0 };
      if (x < 0 || y < 0 || x + width > PHONE.width || y + height > PHONE.height) {
        throw new Error(`${listing.id}: the evidence "${text}" is not on screen`);
      }
      return {
        category: (await mark.getAttribute('data-evidence')) ?? '',
        text,
        box: { x: x / PHONE.width, y: y / PHONE.height, w: width / PHONE.width, h: height / PHONE.height },
      };
    }),
  );
}

async function photographScreen(page: Page, listing: Case, outDir: string): Promise<Case> {
  const file = `${listing.id}.jpg`;
  await page.screenshot({ path: join(outDir, file), type: 'jpeg', quality: 80 });
  return { ...listing, file, evidence: await locateEvidence(page, listing) };
}

async function renderListings(outDir: string): Promise<number> {
  const lines = (await readFile(join(LISTINGS, 'cases.jsonl'), 'utf8')).trim().split('\n');
  await mkdir(outDir, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      viewport: PHONE,
      deviceScaleFactor: IMAGE_HEIGHT / PHONE.height,
      offline: true,
    });
    await page.route('**', (request) => request.abort());
    const rendered: string[] = [];
    for (const line of lines) {
      const listing = JSON.parse(line) as Case;
      await page.setContent(await readFile(join(LISTINGS, listing.file), 'utf8'));
      const render = listing.input === 'link' ? copyPage : photographScreen;
      rendered.push(`${JSON.stringify(await render(page, listing, outDir))}\n`);
    }
    await writeFile(join(outDir, 'cases.jsonl'), rendered.join(''));
    return rendered.length;
  } finally {
    await browser.close();
  }
}

const [outDir] = process.argv.slice(2);
if (outDir) {
  console.log(`Wrote ${await renderListings(outDir)} cases to ${outDir}`);
} else {
  console.error('Usage: tsx engine/measure/render-listings.ts OUT_DIR');
  process.exitCode = 2;
}
