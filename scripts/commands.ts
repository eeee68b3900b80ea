import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** Runs a command in the project's root, showing its output, and tells whether it succeeded. */
export const succeeds = (command: string): boolean =>
  spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit' }).status === 0;
