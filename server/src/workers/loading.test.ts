import { symlink, unlink } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { prepareModels } from '#engine';
import { createLogger } from '../log.ts';
import { readSettings } from '../settings.ts';
import { folderForTest } from '../testing/databases.ts';
import { until } from '../testing/loopback.ts';
import { BASE_ENV } from '../testing/test-server.ts';
import { workerPids } from '../testing/workers.ts';
import { WorkerPool } from './pool.ts';

test('a worker that cannot load says why, is retried less and less often, and recovers', async () => {
  const settings = readSettings(BASE_ENV);
  await prepareModels(settings);
  const MODELS_DIR = join(await folderForTest(), 'models');
  const linkModels = () => symlink(settings.MODELS_DIR, MODELS_DIR, 'junction');
  await linkModels();
  const logs = [];
  const log = createLogger('info', { write: (line) => logs.push(JSON.parse(line)) });
  const pool = new WorkerPool({ ...settings, MODELS_DIR }, log);
  onTestFinished(() => pool.close());
  await pool.started();

  await unlink(MODELS_DIR);
  process.kill(workerPids({ logs })[0], 'SIGKILL');
  const failures = () => logs.filter(({ level }) => level === 'error');
  await until(() => failures().length >= 2);
  expect(pool.isReady).toBe(false);
  expect(failures().slice(0, 2)).toMatchObject(
    [1000, 2000].map((pauseMs) => ({ pauseMs, reason: expect.stringContaining(MODELS_DIR) })),
  );

  await linkModels();
  await until(() => pool.isReady);
});
