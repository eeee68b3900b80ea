import type { ProblemBody } from '#contract';
import type { Checked, Earlier, EngineSettings, Source } from '#engine';
import type { ErrorOutline } from '../log.ts';

export interface Task {
  source: Source;
  /** The check that the source adds to. */
  earlier?: Earlier;
}

/** A worker has one job at a time, so no message needs an id. */
export type ToWorker =
  | { type: 'open'; settings: EngineSettings; threads: number }
  | { type: 'check'; task: Task }
  | { type: 'abort' };

export type JobOutcome =
  | { type: 'checked'; checked: Checked }
  | { type: 'refused'; problem: ProblemBody }
  | { type: 'aborted' }
  | { type: 'failed'; error: ErrorOutline };

export type FromWorker = { type: 'ready' } | { type: 'unusable'; message: string } | JobOutcome;
