import type { EngineSettings } from '../settings.ts';
import { builtInJudge } from './built-in.ts';
import { openClassifier } from '../model/classifier.ts';
import type { Judge } from './judgement.ts';
import { ModelServer, remoteJudge } from './remote/index.ts';

export { conclude } from './conclude.ts';

export async function openJudge(settings: EngineSettings, threads: number): Promise<Judge> {
  const classifier = await openClassifier(settings, threads);
  const { JUDGE_URL: url, JUDGE_MODEL: model } = settings;
  return url ? remoteJudge(classifier, new ModelServer({ url, model })) : builtInJudge(classifier);
}
