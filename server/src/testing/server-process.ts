import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { until } from './loopback.ts';
import { BASE_ENV } from './test-server.ts';

const COMMAND = fileURLToPath(new URL('../../../bin/trust-check.js', import.meta.url));

/** Runs `trust-check serve` as a process of its own, from another folder, until the test ends. */
export function spawnServer(env, { logTo = 'pipe' } = {}) {
  const { PATH, HOME, XDG_CACHE_HOME } = process.env;
  const child = spawn(process.execPath, [COMMAND, 'serve'], {
    cwd: tmpdir(),
    stdio: ['ignore', logTo, 'pipe'],
    env: { PATH, HOME, XDG_CACHE_HOME, ...BASE_ENV, ...env },
  });
  const server = {
    logs: [],
    errors: '',
    exited: once(child, 'close').then(([code, signal]) => code ?? signal),
    kill(signal) {
      child.kill(signal);
      return server.exited;
    },
    async ready() {
      await until(() => / ready at /.test(server.errors) || child.exitCode !== null);
      server.url = / ready at (\S+)/.exec(server.errors)?.[1];
      if (!server.url) throw new Error(`The server did not start: ${server.errors}`);
      return server;
    },
  };
  if (child.stdout) createInterface(child.stdout).on('line', (line) => server.logs.push(JSON.parse(line)));
  child.stderr.on('data', (text) => (server.errors += text));
  onTestFinished(() => void child.kill('SIGKILL'));
  return server;
}
