import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

test('the defaults are safe', () => {
  const settings = readSettings({ PORT: '' });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 8787, TRUST_PROXY: [], ALLOW_FETCH_HOSTS: [] });
  expect(settings.BILLING).toBeUndefined();
  expect(settings.DATA_DIR).not.toContain(process.cwd());
  expect(settings.WORKERS).toBe(1);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'trust.example'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['WEB_DIR', 'no/such/folder'],
  ['DATABASE_URL', 'mysql://user:hunter2@db.example/trust'],
  ['SMTP_URL', 'user:hunter2@mail.example'],
  ['MAIL_FROM', 'nobody'],
  ['WORKERS', '0'],
  ['SIGNUPS_PER_HOUR', '1.5'],
  ['BILLING', 'live'],
  ['LOG_LEVEL', 'loud'],
  ['ALLOW_FETCH_HOSTS', 'shop.example'],
])('%s=%s is refused by name, without showing a password', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^Wrong setting. ${name}: (?!.*hunter2)`));
});

test('proxies are listed by address, range or kind', () => {
  expect(readSettings({ TRUST_PROXY: '10.0.0.0/8, ::1,loopback' }).TRUST_PROXY).toEqual([
    '10.0.0.0/8',
    '::1',
    'loopback',
  ]);
});
