import { expect } from 'vitest';
import { Shopper } from '../../server/src/testing/shopper.ts';

export const ANY_VERDICT = /^(Looks fine to buy|Check first|Don't buy here|Not enough data)$/;

const SESSION_KEY = 'trust-check\\session';

/** One browser profile with the app in it, driven as a shopper would. */
export class Phone {
  crashes = [];
  /** Every POST /checks that the app sent. */
  sentChecks = [];

  constructor(context, page, serverUrl) {
    Object.assign(this, { context, page, serverUrl });
    page.on('pageerror', (error) => this.crashes.push(error.message));
    page.on('request', (request) => {
      if (request.method() === 'POST' && request.url().endsWith('/checks')) this.sentChecks.push(request);
    });
  }

  text = (words) => this.page.getByText(words, { exact: true });
  button = (name) => this.page.getByRole('button', { name, exact: true });
  heading = (name) => this.page.getByRole('heading', { name, exact: true });
  field = (name) => this.page.getByRole('textbox', { name });
  openTab = (name) => this.page.getByRole('tab', { name }).click();
  tap = (name) => this.button(name).click();
  confirm = (name) => this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  historyRows = () =>
    this.page.getByRole('button', { name: /, (Looks fine|Check first|Don't buy|Not enough)/ });

  /** Starts the app, or restarts it, and waits until it has heard from the server. */
  async launch(path = '/') {
    const answered = this.page.waitForResponse(path === '/' ? /\/me$/ : /\/checks\?/);
    await this.page.goto(path);
    await answered;
  }

  async checkLink(link) {
    await this.field('Link to the listing').fill(link);
    await this.tap('Check');
  }

  async choosePicture(buffer, mimeType = 'image/png', button = 'Choose screenshot') {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles({ name: 'picture', mimeType, buffer });
  }

  async checkPicture(buffer, mimeType) {
    await this.choosePicture(buffer, mimeType);
    await expect(this.button('Remove picture')).toBeShown();
    await this.tap('Check');
  }

  addScreenshot = (buffer) => this.choosePicture(buffer, 'image/png', 'Add a screenshot');

  async swipeLeft(row, distance) {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.move(x + width - 20, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  async swipeAway(row) {
    await this.swipeLeft(row, 200);
    await this.tap('Delete');
  }

  /** From any tab, as far as the form that asks for the code. */
  async askForCode(address) {
    await this.openTab('Settings');
    await this.page.getByRole('button', { name: 'Create account / Sign in' }).click();
    await this.sendAddress(address);
  }

  async sendAddress(address) {
    await this.field('E-mail address').fill(address);
    await this.tap('Send link and code');
    await expect(this.field('8-digit code')).toBeShown();
  }

  async typeCode(code) {
    await this.field('8-digit code').fill(code);
    await this.tap('Sign in');
  }

  /** From any tab, with the code from the mailbox. */
  async signIn(mailbox, address) {
    await this.askForCode(address);
    await this.typeCode(mailbox.lastTo(address).code);
    await expect(this.text(address)).toBeShown();
  }

  /** Lets the next call to that path reach the server, but not its answer the app. */
  async loseAnswer(path, then = (route) => route.abort()) {
    await this.page.route(
      (url) => url.pathname.endsWith(path) && !url.search,
      async (route) => {
        await route.fetch();
        await then(route);
      },
      { times: 1 },
    );
  }

  /** Runs one of Settings' actions that ask first, such as Sign out. */
  async confirmInSettings(action) {
    await this.openTab('Settings');
    await this.tap(action);
    await this.confirm(action);
  }

  /** The app's own session, for looking at the server's side or preparing it. */
  async shopper() {
    const session = await this.page.evaluate((key) => localStorage.getItem(key), SESSION_KEY);
    return new Shopper(this.serverUrl, JSON.parse(session));
  }

  /** The pictures in the app's storage, byte for byte as they were sent, and in that order within a check. */
  async storedPictures() {
    const pictures = await this.page.evaluate(async () => {
      const result = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await result(indexedDB.open('trust-check'));
      const blobs = await result(database.transaction('screenshots').objectStore('screenshots').getAll());
      return Promise.all(blobs.map(async (blob) => new Uint8Array(await blob.arrayBuffer())));
    });
    return pictures.map((bytes) => Buffer.from(bytes));
  }

  /** The app still loads, as it does on a phone, but the API does not answer. */
  async cutOffServer() {
    const api = /\/(me|checks|account|auth)\b/;
    await this.context.route(api, (route) => route.abort());
    return () => this.context.unroute(api);
  }
}
