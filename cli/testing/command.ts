import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, onTestFinished } from 'vitest';

export const ROOT = join(import.meta.dirname, '../..');
export const COMMAND = join(ROOT, 'bin/trust-check.js');
export const example = (name) => join(ROOT, 'examples', name);

/** A user's shell has none of what `npm test` passes down, which includes our .npmrc's settings. */
const SHELL_ENV = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|config_(ignore_scripts|local_prefix|loglevel))|INIT_CWD|NODE_ENV)/.test(
        name,
      ),
  ),
);

/** Starts a program that lives until the test ends at most. */
export function start(program, args, { cwd = tmpdir(), env = {} } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...SHELL_ENV, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

export async function run(program, args, options = {}) {
  const child = start(program, args, options);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { code, stdout, stderr };
}

export const trustCheck = (args, options = {}) => run(process.execPath, [COMMAND, ...args], options);

/** A folder that is removed after the suite, and a way to put files in it. */
export function useFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'trust-check-test-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  const write = (name, content) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
  return { folder, write };
}
