import { openClassifier } from '../model/classifier.ts';
import { loadWeights } from '../model/weights.ts';
import type { EngineSettings } from '../settings.ts';
import { builtInJudge, type Model } from './built-in.ts';
import type { Judge } from './judgement.ts';

export { conclude } from './conclude.ts';

export async function openModel(settings: EngineSettings, threads: number): Promise<Model> {
  const { heads, decisions } = await loadWeights();
  return { classifier: await openClassifier(heads, settings, threads), decisions };
}

export async function openJudge(settings: EngineSettings, threads: number): Promise<Judge> {
  const model = await openModel(settings, threads);
  const { JUDGE_URL: url, JUDGE_MODEL: name } = settings;
  if (!url) return builtInJudge(model);
  const { ModelServer, remoteJudge } = await import('./remote/index.ts');
  return remoteJudge(model, new ModelServer({ url, model: name }));
}
