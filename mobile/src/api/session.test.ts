import { AxiosError } from 'axios';
import { z } from 'zod';
import { request } from '@/api';
import { http } from '@/api/http';
import { device } from '@/testing/device';
import { useSessionEnded } from './session';

const userId = '1b6e1c52-3f0a-4a77-8a55-6a0f4c9e7b02';
const storedSession = () => JSON.parse(device.keychain.get('session'));
let calls;

/** `answers` maps "path token" to a body, or to 'down'. Anything else gets a 401. */
function serve(answers) {
  calls = [];
  http.defaults.baseURL = 'https://api.example';
  http.defaults.adapter = async (config) => {
    const call = `${config.url} ${config.headers.Authorization?.slice('Bearer '.length)}`;
    calls.push(call);
    if (answers[call] === 'down') throw new AxiosError('Network Error', 'ERR_NETWORK');
    if (call in answers) return { status: 200, data: answers[call] };
    throw new AxiosError('', '', config, null, { status: 401, data: { code: 'unauthorized', message: '' } });
  };
}

beforeEach(() => device.keychain.set('session', JSON.stringify({ userId, token: 'old' })));

test('calls refused together share one renewal', async () => {
  serve({ '/auth/refresh old': { userId, token: 'new' }, '/me new': {}, '/checks new': {} });
  await Promise.all([
    request('GET /me', { answer: z.object({}) }),
    request('GET /checks', { answer: z.object({}) }),
  ]);
  expect(calls.filter((call) => call.startsWith('/auth'))).toEqual(['/auth/refresh old']);
  expect(storedSession()).toEqual({ userId, token: 'new' });
});

test.each([
  ['the renewal is refused', {}, ['/me old', '/auth/refresh old']],
  [
    'the renewed token is refused too',
    { '/auth/refresh old': { userId, token: 'new' } },
    ['/me old', '/auth/refresh old', '/me new'],
  ],
])('the session ends, and nobody else is signed in, when %s', async (_, answers, expected) => {
  serve(answers);
  await expect(request('GET /me')).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(request('GET /me')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(calls).toEqual(expected);
  expect(useSessionEnded.getState()).toBe(true);
  expect(storedSession().userId).toBe(userId);
});

test('a renewal that cannot reach the server keeps the session', async () => {
  serve({ '/auth/refresh old': 'down' });
  await expect(request('GET /me')).rejects.toMatchObject({ code: 'no_connection' });
  expect(storedSession()).toEqual({ userId, token: 'old' });
  expect(useSessionEnded.getState()).toBe(false);
});
