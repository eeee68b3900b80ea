import { availableParallelism } from 'node:os';
import { type Checker, type EngineSettings, openChecker, prepareModels } from '#engine';

const MAX_THREADS = 4;

export async function openLocalChecker(settings: EngineSettings): Promise<Checker> {
  await prepareModels(settings);
  return openChecker(settings, { threads: Math.min(MAX_THREADS, availableParallelism()) });
}
