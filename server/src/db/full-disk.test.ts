import { open, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { folderForTest } from '../testing/databases.ts';
import { until } from '../testing/loopback.ts';
import { spawnServer } from '../testing/server-process.ts';
import { SCREENSHOT } from '../testing/shop.ts';
import { outcome, Shopper } from '../testing/shopper.ts';

test('a full disk, which holds the log too, gives 503 and then recovers, or else a clear exit', async () => {
  const env = { DATA_DIR: await folderForTest() };
  const [FULL_DISK, logPath] = ['disk state', 'log'].map((name) => join(env.DATA_DIR, name));
  const setDisk = (state) => writeFile(FULL_DISK, state);
  const NODE_OPTIONS = `--import ${new URL('../testing/full-disk.js', import.meta.url)}`;
  const log = await open(logPath, 'a');
  onTestFinished(() => log.close());
  const start = () => spawnServer({ ...env, FULL_DISK, NODE_OPTIONS }, { logTo: log.fd });
  await setDisk('');
  const server = await start().ready();
  const shopper = await Shopper.signUp(server.url);

  await setDisk('full');
  for (const answer of [shopper.call('GET', '/health'), shopper.check(SCREENSHOT)])
    expect(outcome(await answer)).toBe('503 busy');
  await setDisk('');
  const { body: check } = await shopper.check(SCREENSHOT);
  await until(async () => (await readFile(logPath, 'utf8')).includes('check done'));

  await setDisk('sudden');
  await expect(Shopper.signUp(server.url)).rejects.toThrow();
  expect(await server.exited).toBe(1);
  expect(server.errors).toMatch(/The database in DATA_DIR stopped.*No space/);

  await setDisk('full');
  const refused = start();
  expect([await refused.exited, refused.errors]).toEqual([
    2,
    expect.stringContaining('disk of DATA_DIR is full'),
  ]);
  await setDisk('');
  const restarted = await start().ready();
  expect(await shopper.at(restarted.url).history()).toEqual([check]);
  await restarted.kill('SIGTERM');
}, 240_000);
