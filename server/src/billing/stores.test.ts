import { afterAll, expect, test } from 'vitest';
import { createLogger } from '../log.ts';
import { readSettings } from '../settings.ts';
import { openStores } from './stores.ts';
import { openAppStore } from './testing/app-store.ts';
import { openGooglePlay } from './testing/google-play.ts';

const now = () => new Date();
const [apple, google] = await Promise.all([openAppStore(now), openGooglePlay(now)]);
afterAll(() => Promise.all([apple.close(), google.close()]));

const open = (env) => openStores(readSettings(env), now, createLogger('silent'));
const NO_PUSH = { GOOGLE_PUSH_ACCOUNT: '', GOOGLE_PUSH_AUDIENCE: '', GOOGLE_PUSH_KEYS_URL: '' };

test('no store is set up by default', () => {
  expect(Object.values(open({})).filter(Boolean)).toEqual([]);
});

test('Google Play works without pushes', async () => {
  const gateway = open({ ...google.env, ...NO_PUSH }).google;
  expect(gateway.hear).toBeUndefined();
  expect(await gateway.verify(google.sell().key)).toMatchObject({ status: 'active' });
});

test('a root’s fingerprint may be written with colons', () => {
  const written = apple.env.APPLE_ROOT_SHA256.toLowerCase().match(/../g).join(':');
  expect(readSettings({ APPLE_ROOT_SHA256: written }).APPLE_ROOT_SHA256).toBe(apple.env.APPLE_ROOT_SHA256);
});

test.each([
  ['APP_ID', ''],
  ['APP_ID', 'example.app/../other'],
  ['APPLE_ISSUER_ID', ''],
  ['APPLE_SANDBOX_API_URL', ''],
  ['APPLE_API_URL', 'http://store.example'],
  ['APPLE_KEY_FILE', 'no/such/key.p8'],
  ['APPLE_KEY_FILE', google.env.GOOGLE_KEY_FILE],
  ['APPLE_ROOT_SHA256', 'abc'],
  ['GOOGLE_KEY_FILE', ''],
  ['GOOGLE_KEY_FILE', apple.env.APPLE_KEY_FILE],
  ['GOOGLE_PUSH_ACCOUNT', ''],
])('a missing or wrong %s stops the start and is named (%#)', (name, value) => {
  expect(() => open({ ...apple.env, ...google.env, [name]: value })).toThrow(
    new RegExp(`^Wrong setting.* ${name}\\b`),
  );
});
