import { readFileSync } from 'node:fs';
import { fetchModel, type ModelSettings, type ModelSpec } from '../../model/hub.ts';

// In JSON, since a checkout's install script looks for these files before it can run TypeScript.
export const { detector: DETECTOR, recogniser: RECOGNISER } = JSON.parse(
  readFileSync(new URL('models.json', import.meta.url), 'utf8'),
) as Record<'detector' | 'recogniser', ModelSpec>;

/** Makes sure that the pinned files are in MODELS_DIR. Once they are, the hub is not asked again. */
export async function prepareOcrModels(settings: ModelSettings): Promise<void> {
  for (const spec of [DETECTOR, RECOGNISER]) await fetchModel(spec, settings);
}
