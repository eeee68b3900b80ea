import { openChecker, prepareModels } from '../checker.ts';
import { sourceOf } from '../read/link/index.ts';
import { engineSettings, parseSettings } from '../settings.ts';

/** The whole engine on the real models. */
export async function openTestChecker() {
  const settings = parseSettings(engineSettings, {
    MODELS_DIR: process.env.MODELS_DIR,
    HF_ENDPOINT: process.env.HF_ENDPOINT,
  });
  await prepareModels(settings);
  const { assess, check } = await openChecker(settings, { threads: 2 });
  return {
    assess,
    check,
    assessPage: (html, url = 'https://shop.example/item') => assess(sourceOf(Buffer.from(html), { url })),
    assessImage: async (bytes) => assess({ kind: 'image', bytes: await bytes, url: null }),
  };
}
