import { expect } from 'vitest';

const outcome = (waiting, locator) =>
  waiting.then(
    () => ({ pass: true, message: () => '' }),
    async (error) => {
      const text = await locator.page().locator('body').innerText();
      return { pass: false, message: () => `${error.message}\nThe page says:\n${text}` };
    },
  );

// Screens behind the current one stay in the page, hidden, so only visible matches count.
const visible = (locator) => locator.filter({ visible: true }).first();

expect.extend({
  toBeShown: (locator) => outcome(visible(locator).waitFor(), locator),
  toBeGone: (locator) => outcome(visible(locator).waitFor({ state: 'detached' }), locator),
});
