import { Problem } from '#contract';
import { type Checker, openChecker } from '#engine';
import { outlineError } from '../log.ts';
import type { FromWorker, JobOutcome, Task, ToWorker } from './messages.ts';

let checker: Checker;
let job = new AbortController();

// With a callback, a channel that has just closed is not an uncaught error.
const tell = (message: FromWorker) => process.send?.(message, undefined, undefined, () => {});

async function check({ source, earlier }: Task, signal: AbortSignal): Promise<JobOutcome> {
  try {
    return { type: 'checked', checked: await checker.check(source, { earlier, signal }) };
  } catch (error) {
    if (signal.aborted) return { type: 'aborted' };
    if (error instanceof Problem) return { type: 'refused', problem: error.body };
    return { type: 'failed', error: outlineError(error) };
  }
}

process.on('message', async (message: ToWorker) => {
  switch (message.type) {
    case 'open':
      try {
        checker = await openChecker(message.settings, { threads: message.threads });
        return tell({ type: 'ready' });
      } catch (error) {
        return tell({ type: 'unusable', message: error instanceof Error ? error.message : String(error) });
      }
    case 'check':
      job = new AbortController();
      return tell(await check(message.task, job.signal));
    case 'abort':
      return job.abort();
  }
});
