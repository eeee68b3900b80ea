import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { serveLoopback } from '../engine/src/testing/loopback.ts';
import { example, trustCheck, useFolder } from './testing/command.ts';

const { folder, write } = useFolder();
write('paper.pdf', '%PDF-1.7\n');
write('photo.png', 'Access denied');
truncateSync(write('film.mp4', ''), 65 * 1024 * 1024);

function expectFailure({ code, stdout, stderr }, expectedCode, message) {
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/^\s+at /m);
  expect({ code, stdout }).toEqual({ code: expectedCode, stdout: '' });
}

it.each([
  ['a missing file', ['missing\x1b[2J.png'], 1, 'Cannot read missing [2J.png: there is no such file.'],
  ['a missing page named after its site', ['http://127.0.0.1:1/ Kettle.html'], 1, 'there is no such file'],
  ['a folder', ['.'], 1, 'it is a folder'],
  ['a PDF', ['paper.pdf'], 1, 'not a web page or a picture'],
  ['text named as a picture', ['photo.png'], 1, 'JPEG'],
  ['a huge file', ['film.mp4'], 1, 'larger than 64 MB'],
  ['mere words', ['cheap', 'kettle'], 1, '“cheap kettle” is neither a file nor a valid link.'],
  ['--url with a link', ['http://127.0.0.1:1/', '--url', 'https://shop.example/'], 1, 'is for a saved page'],
  ['too many parts', Array(6).fill('photo.png'), 1, 'at most 5 parts'],
  ['no input', [], 2, 'Usage:'],
  ['an unknown option', ['--jsno', 'photo.png'], 2, "Unknown option '--jsno'"],
  ['an input beside a batch', ['--batch', 'jobs.jsonl', 'photo.png'], 2, 'Usage:'],
  ['a missing batch', ['--batch', 'jobs.jsonl'], 2, 'Cannot read jobs.jsonl: there is no such file.'],
])('explains %s', async (_case, args, code, message) => {
  expectFailure(await trustCheck(args, { cwd: folder }), code, message);
});

it('gives an error as JSON, and fetches nothing private unless it is allowed', async () => {
  const shop = await serveLoopback({ '/': '<h1>Kettle</h1>' });
  const { code, stdout } = await trustCheck([shop.url(), '--json'], { env: { ALLOW_FETCH_HOSTS: '' } });
  expect(code).toBe(1);
  expect(JSON.parse(stdout)).toMatchObject({ errorCode: 'fetch_failed', message: expect.any(String) });
  expect(shop.connections()).toBe(0);
});

it('names a wrong setting', async () => {
  const answer = await trustCheck([example('fine.html')], { env: { JUDGE_URL: 'my-server' } });
  expectFailure(answer, 2, 'JUDGE_URL: must be an http(s) address');
});

it('says how to get the models when the hub refuses them', async () => {
  const hub = await serveLoopback();
  const MODELS_DIR = join(folder, 'models');
  const env = { HF_ENDPOINT: hub.url(), MODELS_DIR };
  const answer = await trustCheck([example('fine.html')], { env });
  expectFailure(answer, 2, 'the hub answered 404');
  expect(answer.stderr).toContain('set HF_ENDPOINT to a mirror');
  expect(answer.stderr).toContain(MODELS_DIR);
});
