import { findingsOf } from '../signals/index.ts';
import { showsCompany } from '../signals/missing-identity.ts';
import type { Classifier } from '../model/classifier.ts';
import { contentOf } from '../features/content.ts';
import type { Finding, Judge, Judgement } from './judgement.ts';
import { shouldReadReviews } from './review-advice.ts';
import { gather, type Scene } from '../features/scene.ts';

/** Where no offer was read, only what the seller or the address plainly says can still stand. */
function findingsIn(scene: Scene, content: Judgement['content']): Finding[] {
  if (content === 'wall' || content === 'unsupported_language') return [];
  const findings = findingsOf(scene);
  if (content === 'offer') return findings;
  // A demand reads the same with a letter or two wrong; a name or a price does not.
  if (content === 'unclear_image')
    return findings.filter(({ category }) => category === 'unprotected_payment');
  if (scene.offer.filter(({ is }) => is.article > 0.5).length > scene.offer.length / 3) return [];

  const isClear = ({ severity }: Finding) =>
    severity === 'high' || (severity === 'medium' && content !== 'shell');
  return findings.some(isClear) ? findings : [];
}

export function judgeScene(scene: Scene): Judgement {
  const content = contentOf(scene);
  const findings = findingsIn(scene, content);
  const { title, isCatalogue } = scene;
  const named = isCatalogue || !title || title.is.item < 0.3 ? scene.shopNames[0] : title;
  return {
    content,
    findings,
    item: named?.text,
    suggestReadReviews: shouldReadReviews(scene, findings),
    sawCompanyDetails: showsCompany(scene),
  };
}

export function builtInJudge(classifier: Classifier): Judge {
  return { weigh: async (listing, signal) => judgeScene(await gather(listing, classifier, signal)) };
}
