import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { expect, it } from 'vitest';
import { example, ROOT, run, start, useFolder } from './testing/command.ts';

// The model runtime's install script only fetches CUDA files, and fails the install where it cannot.
const INSTALL = ['install', '--ignore-scripts', '--prefer-offline', '--no-audit', '--no-fund'];
const TIMEOUT_MS = 600_000;

const { folder } = useFolder();
const manifestOf = (root) => JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

async function succeed(program, args, cwd) {
  const { code, stdout, stderr } = await run(program, args, { cwd });
  expect(code, stderr).toBe(0);
  return stdout;
}

async function tarball() {
  const [{ filename }] = JSON.parse(await succeed('npm', ['pack', '--json', ROOT], folder));
  return join(folder, filename);
}

/** A repository of the files as they are now, so that the test sees changes that are not yet committed. */
async function gitUrl() {
  const copy = join(folder, 'repository');
  const listed = await succeed('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard'], ROOT);
  const files = listed.split('\0').filter((file) => file && existsSync(join(ROOT, file)));
  await Promise.all(files.map((file) => cp(join(ROOT, file), join(copy, file))));
  const author = '-c user.name=Test -c user.email=test@example.com -c commit.gpgsign=false';
  for (const step of ['init', 'add .', `${author} commit -m Copy`])
    await succeed('git', step.split(' '), copy);
  return `git+${pathToFileURL(copy)}`;
}

function expectOnlyWhatRuns(modules) {
  const shipped = readdirSync(join(modules, 'trust-check'), { recursive: true }).filter(
    (path) => !path.startsWith('node_modules'),
  );
  expect(
    shipped.filter((path) => /\.test\.|\/(testing|training|measure)\b|^(mobile|e2e|bench)/.test(path)),
  ).toEqual([]);

  const { dependencies } = manifestOf(join(ROOT, 'mobile'));
  const ours = manifestOf(ROOT);
  // Type packages also arrive as dependencies of libraries.
  const unwanted = Object.keys({ ...dependencies, ...ours.devDependencies }).filter(
    (name) => !(name in ours.dependencies) && !name.startsWith('@types/'),
  );
  const places = [modules, join(modules, 'trust-check/node_modules')];
  expect(unwanted.filter((name) => places.some((place) => existsSync(join(place, name))))).toEqual([]);
}

async function expectWorkingCommand(command, cwd) {
  expect(await succeed(command, [example('screenshot.png')], cwd)).toContain('Flash sale ends in');
  expect(await succeed(command, [example('dont-buy.html')], cwd)).toMatch(/^Don’t buy here\n/);

  const env = { PORT: '0', WORKERS: '1', DATA_DIR: join(cwd, 'data'), DATABASE_URL: '', LOG_LEVEL: 'silent' };
  const server = start(command, ['serve'], { cwd, env });
  const [line] = await once(createInterface(server.stderr), 'line');
  expect(line).toContain(' ready at ');
  expect((await fetch(`${line.split(' ').at(-1)}/health`)).status).toBe(200);
  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
}

it('installs globally from the package', { timeout: TIMEOUT_MS }, async () => {
  const prefix = join(folder, 'global');
  await succeed('npm', [...INSTALL, '--global', '--prefix', prefix, await tarball()], folder);
  expectOnlyWhatRuns(join(prefix, 'lib/node_modules'));
  await expectWorkingCommand(join(prefix, 'bin/trust-check'), prefix);
});

it('installs into a project from a git URL', { timeout: TIMEOUT_MS }, async () => {
  const project = join(folder, 'project');
  mkdirSync(project);
  await succeed('npm', [...INSTALL, '--prefix', project, await gitUrl()], project);
  expectOnlyWhatRuns(join(project, 'node_modules'));
  await expectWorkingCommand(join(project, 'node_modules/.bin/trust-check'), project);
});
