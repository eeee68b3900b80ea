import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { createLogger } from '../log.ts';
import { folderForTest } from '../testing/databases.ts';
import { openEmbedded } from './embedded.ts';

const openIn = (folder) => openEmbedded(folder, createLogger('silent'));

test('a folder is refused without waiting while it is open, and free once it is closed', async () => {
  const folder = await folderForTest();
  const first = await openIn(folder);
  vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval'] });
  await expect(openIn(folder).finally(vi.useRealTimers)).rejects.toThrow('is in use by another server');
  await first.close();
  await (await openIn(folder)).close();
});

test('a DATA_DIR that cannot be written is named', async () => {
  const file = join(await folderForTest(), 'a file');
  await writeFile(file, '');
  await expect(openIn(file)).rejects.toThrow(/^DATA_DIR: .* cannot be written/);
});
