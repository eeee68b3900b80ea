import { judgeScene } from '../built-in.ts';
import type { Classifier } from '../../model/classifier.ts';
import type { Judge, Judgement } from '../judgement.ts';
import { gather } from '../../features/scene.ts';
import { excerptOf } from './excerpt.ts';
import { ModelFailure, type ModelServer } from './model-server.ts';
import { messagesFor, Opinion } from './prompt.ts';
import { reconcile } from './reconcile.ts';

export { ModelServer } from './model-server.ts';

/** Anything else was not read well enough for any model's opinion of it to count. */
const WORTH_ASKING: Judgement['content'][] = ['offer', 'no_offer', 'preview_only'];

/** The operator's model weighs the listing, with the built-in judgement as its floor and its fallback. */
export function remoteJudge(classifier: Classifier, server: ModelServer): Judge {
  return {
    async weigh(listing, signal) {
      const scene = await gather(listing, classifier, signal);
      const builtIn = judgeScene(scene);
      if (!WORTH_ASKING.includes(builtIn.content) || server.isResting) return builtIn;

      const lines = excerptOf(scene, builtIn.findings);
      try {
        const opinion = await server.ask(messagesFor(scene, lines), Opinion, signal);
        return reconcile(builtIn, opinion, lines, scene);
      } catch (error) {
        if (!(error instanceof ModelFailure)) throw error;
        console.warn(`The model at JUDGE_URL ${error.message}, so the built-in judge answered.`);
        return builtIn;
      }
    },
  };
}
