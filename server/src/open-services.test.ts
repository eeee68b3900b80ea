import { expect, test } from 'vitest';
import { createUser } from './accounts/users.ts';
import { freshLease } from './checks/leases.ts';
import { checks } from './db/schema.ts';
import { createLogger } from './log.ts';
import { openServices } from './open-services.ts';
import { readSettings } from './settings.ts';
import { folderForTest } from './testing/databases.ts';

test('on the embedded database, a check that the last server left running is given back at once', async () => {
  const env = { DATA_DIR: await folderForTest() };
  const open = () => openServices({ settings: readSettings(env), log: createLogger('silent') });
  const first = await open();
  const { db } = first.services;
  const { id: userId, createdAt } = await createUser(db, null, new Date());
  const running = { status: 'pending', countedAgainst: 'free', leaseUntil: freshLease };
  await db.insert(checks).values({ userId, createdAt, sourceType: 'link', inputHash: '', ...running });
  await first.close();

  const { services, close } = await open();
  expect(await services.db.select().from(checks)).toMatchObject([
    { status: 'failed', countedAgainst: 'none' },
  ]);
  await close();
});
