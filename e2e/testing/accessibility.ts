import { join } from 'node:path';
import axe from 'axe-core';
import { expect } from 'vitest';

/** Serious axe-core violations, and controls too small for a thumb. */
export async function faultsOn(page) {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    const smallTargets = [...document.querySelectorAll('button, [role=tab], [role=radio], input')].filter(
      (control) => control.offsetParent && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    );
    return [...faults, ...smallTargets.map((control) => `small target: ${control.outerHTML}`)];
  });
}

/** Inspects the screen that shows `landmark`. With SCREENSHOTS_DIR set, also saves a picture of it. */
export async function expectAccessible(name, landmark) {
  const page = landmark.page();
  await expect(landmark).toBeShown();
  // Polled, because colours fail the contrast rule while a sheet fades in.
  await expect.poll(() => faultsOn(page), { message: name }).toEqual([]);
  const folder = process.env.SCREENSHOTS_DIR;
  if (folder) await page.screenshot({ path: join(folder, `${name}.png`) });
}
