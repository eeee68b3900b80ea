import { describe, judgeFeatures, type Model } from '../built-in.ts';
import type { Judge, Judgement } from '../judgement.ts';
import { excerptOf } from './excerpt.ts';
import { ModelFailure, type ModelServer } from './model-server.ts';
import { messagesFor, Opinion } from './prompt.ts';
import { reconcile } from './reconcile.ts';

export { ModelServer } from './model-server.ts';

/** Anything else was not read well enough for any model's opinion of it to count. */
const WORTH_ASKING: Judgement['content'][] = ['offer', 'no_offer', 'preview_only'];

/** The operator's model weighs the listing, with the built-in judgement as its floor and its fallback. */
export function remoteJudge(model: Model, server: ModelServer): Judge {
  return {
    async weigh(listing, signal) {
      const features = await describe(listing, model, signal);
      const builtIn = judgeFeatures(features, model.decisions);
      if (!WORTH_ASKING.includes(builtIn.content) || server.isResting) return builtIn;

      const lines = excerptOf(features, builtIn.findings);
      try {
        const opinion = await server.ask(messagesFor(features, lines), Opinion, signal);
        return reconcile(builtIn, opinion, lines, features);
      } catch (error) {
        if (!(error instanceof ModelFailure)) throw error;
        console.warn(`The model at JUDGE_URL ${error.message}, so the built-in judge answered.`);
        return builtIn;
      }
    },
  };
}
