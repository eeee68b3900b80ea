import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { serveLoopback } from '../engine/src/testing/loopback.ts';
import { screenshot } from '../engine/src/testing/pictures.ts';
import { COMMAND, example, ROOT, run, start, trustCheck, useFolder } from './testing/command.ts';

const { folder, write } = useFolder();
const SCAM = readFileSync(example('dont-buy.html'), 'utf8');
const UNSAFE = /(?!\n)[\p{Cc}\p{Bidi_Control}]/u;
const ESCAPES = '\x1b[2J\x07\x9b\u202e&#27;&#x202e;';
const SCAM_WITH_ESCAPES = SCAM.replaceAll('Detect', `Detect${ESCAPES}`);

describe('one check', () => {
  it('reports on a shared link in plain text, without the listing’s escape characters', async () => {
    const shop = await serveLoopback({ '/item': SCAM_WITH_ESCAPES });
    const env = { ALLOW_FETCH_HOSTS: shop.access.allowHosts.join() };
    const { code, stdout, stderr } = await trustCheck(['Look', 'at', shop.url('/item')], { env });
    expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
    expect(stdout).toMatch(/^Don’t buy here\n/);
    expect(stdout).toContain('Asks for a payment you can’t undo (high)\n    “Payment by Zelle');
    expect(stdout).toContain('[2J');
    expect(stdout).toContain('an opinion, not a guarantee');
    expect(stdout).not.toMatch(UNSAFE);
  });

  it('prints only JSON for a picture, which `npm run check` finds from a subfolder', async () => {
    const args = ['run', '-s', 'check', '--', 'screenshot.png', '--json'];
    const { code, stdout } = await run('npm', args, { cwd: join(ROOT, 'examples') });
    expect(code).toBe(0);
    const { verdict, flags } = JSON.parse(stdout);
    expect(verdict).toBe('check_first');
    expect(flags[0].evidenceBox.w).toBeGreaterThan(0);
  });

  it('takes several pictures as the parts of one capture', async () => {
    const blank = write('blank.jpg', await screenshot([]));
    const { stdout } = await trustCheck([blank, example('screenshot.png'), '--json']);
    expect(JSON.parse(stdout).flags[0]).toMatchObject({ category: 'pressure_tactic', picture: 1 });
  });

  it('gives a saved page the address from --url', async () => {
    const { code, stdout } = await trustCheck([
      example('fine.html'),
      '--url',
      'www.amazon.de/dp/1',
      '--json',
    ]);
    expect(code).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({ verdict: 'fine', knownRetailer: 'Amazon' });
  });
});

describe('--batch', () => {
  it('answers each line in order, good or bad, from a file saved on Windows', async () => {
    write('scam.html', SCAM_WITH_ESCAPES);
    const lines = [
      { id: 'page', page: 'scam.html', url: 'https://dockside.example/v15' },
      'not JSON',
      { id: 7, image: example('screenshot.png') },
      '',
      { id: 'neither' },
      'null',
      { id: `missing${ESCAPES}`, page: 'missing.html' },
      { id: 'not a picture', image: 'scam.html' },
      { id: 'bad address', page: 'scam.html', url: 'nowhere' },
      { id: 'no address', page: example('fine.html'), url: null },
    ].map((job) => (typeof job === 'string' ? job : JSON.stringify(job)));
    write('jobs.jsonl', `\ufeff${lines.join('\r\n')}\r\n`);

    const { code, stdout } = await trustCheck(['--batch', 'jobs.jsonl'], { cwd: folder });
    expect(code).toBe(0);
    expect(stdout).not.toMatch(UNSAFE);
    const answers = stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(answers.map(({ id, verdict, errorCode }) => [id, verdict ?? errorCode])).toEqual([
      ['page', 'dont_buy'],
      [null, 'invalid_request'],
      [7, 'check_first'],
      ['neither', 'invalid_request'],
      [null, 'invalid_request'],
      [`missing${ESCAPES}`, 'invalid_request'],
      ['not a picture', 'invalid_image'],
      ['bad address', 'invalid_link'],
      ['no address', 'fine'],
    ]);
    expect(Object.keys(answers[0])).toEqual(
      expect.arrayContaining(['summary', 'knownRetailer', 'suggestReadReviews', 'flags', 'seen']),
    );
    expect(answers.every(({ ms }) => Number.isInteger(ms))).toBe(true);
  });

  it('stops quietly when its reader leaves', async () => {
    // Far more work than the test has time for, were the command to carry on.
    const jobs = write(
      'long.jsonl',
      `${JSON.stringify({ image: example('screenshot.png') })}\n`.repeat(5000),
    );
    const child = start(process.execPath, [COMMAND, '--batch', jobs]);
    child.stdout.destroy();
    const [stderr, [code]] = await Promise.all([text(child.stderr), once(child, 'close')]);
    expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  });
});
