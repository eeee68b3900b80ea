import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DATABASES, freshDatabase } from './testing/databases.ts';
import { until } from './testing/loopback.ts';
import { spawnServer } from './testing/server-process.ts';
import { openShop } from './testing/shop.ts';
import { outcome, Shopper, times } from './testing/shopper.ts';
import { isProcessRunning, workerPids } from './testing/workers.ts';

async function surroundings(kind) {
  const [database, shop] = await Promise.all([freshDatabase(kind), openShop()]);
  onTestFinished(() => Promise.all([shop.close(), database.remove()]));
  return { shop, env: { ...database.env, ALLOW_FETCH_HOSTS: shop.allowedHosts } };
}

describe.each(DATABASES)('a server process on the %s database', (kind) => {
  test('after kill -9 in mid-check, answered checks are there and no free check is lost', async () => {
    const { shop, env } = await surroundings(kind);
    const killed = await spawnServer(env).ready();
    const [answered, interrupted] = await times(2, () => Shopper.signUp(killed.url));
    const page = shop.holdPage();
    const lost = expect(interrupted.check(page.url, { key: 'k' })).rejects.toThrow();
    await page.visited();
    const { body: check } = await answered.check(shop.link());
    await killed.kill('SIGKILL');
    await lost;
    expect(workerPids(killed)).toHaveLength(1);
    await until(() => !workerPids(killed).some(isProcessRunning));

    const restarted = await spawnServer(env).ready();
    expect(await answered.at(restarted.url).history()).toEqual([check]);
    expect(await answered.at(restarted.url).freeLeft()).toBe(0);
    expect(await interrupted.at(restarted.url).freeLeft()).toBe(1);
    page.release();
    expect(outcome(await interrupted.at(restarted.url).check(page.url, { key: 'k' }))).toBe('200');
    expect(await restarted.kill('SIGTERM')).toBe(0);
  });
});

test('a second server on one embedded database is refused, and SIGTERM lets a running check finish', async () => {
  const { shop, env } = await surroundings('embedded');
  const server = await spawnServer(env).ready();
  const second = spawnServer(env);
  expect(await second.exited).toBe(2);
  expect(second.errors).toMatch(/DATA_DIR: .* is in use by another server/);

  const [shopper, page] = [await Shopper.signUp(server.url), shop.holdPage()];
  const running = shopper.check(page.url);
  await page.visited();
  const silentClient = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
  await once(silentClient, 'connect');

  // As a service manager does, signal every process, and twice.
  process.kill(workerPids(server)[0], 'SIGTERM');
  server.kill('SIGTERM');
  await until(async () => outcome(await shopper.call('GET', '/health')) === '503 busy');
  server.kill('SIGTERM');
  page.release();
  expect(outcome(await running)).toBe('200');
  expect(await server.exited).toBe(0);
  expect(workerPids(server).filter(isProcessRunning)).toEqual([]);
});

test('a wrong setting or a taken port stops the start, with its name', async () => {
  const { shop, env } = await surroundings('embedded');
  for (const PORT of ['eighty', new URL(shop.link()).port]) {
    const server = spawnServer({ ...env, PORT });
    expect(await server.exited).toBe(2);
    expect(server.errors).toContain('PORT');
  }
});
