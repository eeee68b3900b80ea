import { spawnSync } from 'node:child_process';
import { until } from './loopback.ts';

const linesOf = (server, message) => server.logs.filter(({ msg }) => msg === message);

/** The process ids of the workers that a server has started, oldest first. */
export const workerPids = (server) => linesOf(server, 'worker ready').map(({ workerPid }) => workerPid);

/** A dead orphan may stay a zombie where nothing reaps it, as in a container. */
export const isProcessRunning = (pid) =>
  /^[^Z]/.test(spawnSync('ps', ['-o', 'stat=', '-p', String(pid)], { encoding: 'utf8' }).stdout.trim());

/** Pauses the server's one worker, so that a job stays on it for as long as a test needs. */
export async function pauseWorker(server) {
  const pid = await until(() => workerPids(server).findLast(isProcessRunning));
  const jobsBefore = linesOf(server, 'worker took a job').length;
  process.kill(pid, 'SIGSTOP');
  return {
    pid,
    tookJob: () => until(() => linesOf(server, 'worker took a job').length > jobsBefore),
    resume: () => process.kill(pid, 'SIGCONT'),
    replaced: () => until(() => !isProcessRunning(pid) && workerPids(server).at(-1) !== pid),
  };
}
