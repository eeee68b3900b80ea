import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { readSettings, startServer } from '../index.ts';
import { freshDatabase } from './databases.ts';
import { newAddress, openMailbox } from './mailbox.ts';
import { loopbackLookup, openShop } from './shop.ts';
import { Shopper } from './shopper.ts';

/** Only where the models are comes from the developer's own environment. */
export const BASE_ENV = {
  MODELS_DIR: process.env.MODELS_DIR,
  HF_ENDPOINT: process.env.HF_ENDPOINT,
  PORT: '0',
  WORKER_THREADS: '2',
  BILLING: 'test',
  SIGNUPS_PER_HOUR: '100000',
  LOG_LEVEL: 'debug',
};

/** Ticks like the real one, unless it is set to a moment, where it stands still. */
function testClock() {
  let fixed;
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set: (moment) => (fixed = moment),
    advance: ({ days = 0, minutes = 0 }) => (fixed = now().getTime() + (days * 1440 + minutes) * 60_000),
    reset: () => (fixed = undefined),
  };
}

/** The real server, engine included, in this process, with its log collected in `logs`. */
export async function startTestServer(env, options) {
  const logs = [];
  const server = await startServer(readSettings({ ...BASE_ENV, ...env }), {
    lookup: loopbackLookup,
    logTo: { write: (line) => logs.push(JSON.parse(line)) },
    ...options,
  });
  return { ...server, logs, signUp: () => Shopper.signUp(server.url) };
}

/** Gives a suite its own server, database, shop, mailbox and clock. The fields are there once tests run. */
export function useTestServer(databaseKind, env = {}) {
  const world = {
    clock: testClock(),
    async askForMail(email = newAddress(), shopper = undefined) {
      shopper ??= await world.signUp();
      expect((await shopper.askForMail(email)).status).toBe(204);
      return { shopper, email, ...world.mailbox.lastTo(email) };
    },
    async signIn(shopper, email) {
      const { token } = await world.askForMail(email, shopper);
      expect((await shopper.verify({ token })).status).toBe(200);
      return shopper;
    },
  };
  let database;
  beforeAll(async () => {
    [database, world.shop, world.mailbox] = await Promise.all([
      freshDatabase(databaseKind),
      openShop(),
      openMailbox(),
    ]);
    world.env = {
      ...database.env,
      ALLOW_FETCH_HOSTS: world.shop.allowedHosts,
      SMTP_URL: world.mailbox.url,
      ...env,
    };
    Object.assign(world, await startTestServer(world.env, { now: world.clock.now }));
  });
  afterEach(() => void world.clock.reset());
  afterAll(async () => {
    world.shop.close();
    await world.close?.();
    await Promise.all([world.mailbox.close(), database.remove()]);
  });
  return world;
}
