import type { Assessment, ProblemBody } from '#contract';
import type { EngineSettings, Source } from '#engine';
import type { ErrorOutline } from '../log.ts';

/** A worker has one job at a time, so no message needs an id. */
export type ToWorker =
  | { type: 'open'; settings: EngineSettings; threads: number }
  | { type: 'assess'; source: Source }
  | { type: 'abort' };

export type JobOutcome =
  | { type: 'assessed'; assessment: Assessment }
  | { type: 'refused'; problem: ProblemBody }
  | { type: 'aborted' }
  | { type: 'failed'; error: ErrorOutline };

export type FromWorker = { type: 'ready' } | { type: 'unusable'; message: string } | JobOutcome;
