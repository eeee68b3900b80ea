import { availableParallelism } from 'node:os';
import { type Checker, type EngineSettings, openChecker, prepareModels, type Source } from '#engine';

const MAX_THREADS = 4;

export async function openLocalChecker(settings: EngineSettings, only?: Source['kind']): Promise<Checker> {
  await prepareModels(settings, { only });
  return openChecker(settings, { threads: Math.min(MAX_THREADS, availableParallelism()), only });
}
