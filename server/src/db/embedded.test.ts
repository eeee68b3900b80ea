import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createUser } from '../accounts/users.ts';
import { freshLease } from '../checks/leases.ts';
import { createLogger } from '../log.ts';
import { freshDatabase } from '../testing/databases.ts';
import { openEmbedded } from './embedded.ts';
import { checks } from './schema.ts';

const openIn = (folder) => openEmbedded(folder, createLogger('silent'));

async function dataDir() {
  const { env, remove } = await freshDatabase('embedded');
  onTestFinished(remove);
  return env.DATA_DIR;
}

test('a folder is refused without waiting while it is open, and free once it is closed', async () => {
  const folder = await dataDir();
  const first = await openIn(folder);
  vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval'] });
  await expect(openIn(folder).finally(vi.useRealTimers)).rejects.toThrow('is in use by another server');
  await first.close();
  await (await openIn(folder)).close();
});

test('a check that the last server left running is given back at once', async () => {
  const folder = await dataDir();
  const first = await openIn(folder);
  const { id: userId, createdAt } = await createUser(first.db, null, new Date());
  const running = { status: 'pending', countedAgainst: 'free', leaseUntil: freshLease };
  await first.db.insert(checks).values({ userId, createdAt, sourceType: 'link', inputHash: '', ...running });
  await first.close();

  const second = await openIn(folder);
  expect(await second.db.select().from(checks)).toMatchObject([{ status: 'failed', countedAgainst: 'none' }]);
  await second.close();
});

test('a DATA_DIR that cannot be written is named', async () => {
  const file = join(await dataDir(), 'a file');
  await writeFile(file, '');
  await expect(openIn(file)).rejects.toThrow(/^DATA_DIR: .* cannot be written/);
});
