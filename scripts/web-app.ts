import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError } from '#engine';
import { ROOT, succeeds } from './commands.ts';

const WEB_DIR = join(ROOT, 'mobile/dist');
const STAMP = join(WEB_DIR, '.sources');
const SOURCE_FOLDERS = ['mobile/app', 'mobile/assets', 'mobile/modules', 'mobile/src', 'contract/src'];

function sourcesHash(): string {
  const entries = [
    ...readdirSync(join(ROOT, 'mobile'), { withFileTypes: true }),
    ...SOURCE_FOLDERS.flatMap((folder) =>
      readdirSync(join(ROOT, folder), { withFileTypes: true, recursive: true }),
    ),
  ];
  const hash = createHash('sha256');
  for (const entry of entries.filter((entry) => entry.isFile())) {
    hash.update(entry.name).update(readFileSync(join(entry.parentPath, entry.name)));
  }
  return hash.digest('hex');
}

/** Builds the app for the web unless the build is up to date, and returns its folder. */
export function buildWebApp(): string {
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sourcesHash()) return WEB_DIR;
  console.error('Building the app for the web, which takes about a minute…');
  if (!succeeds('npm run -s build:web --prefix mobile'))
    throw new SetupError('The web build failed; its output above says why.');
  writeFileSync(STAMP, sourcesHash());
  return WEB_DIR;
}
