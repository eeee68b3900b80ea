import type { Assessment } from '#contract';
import { ENCODER_MODEL } from './model/encoder-model.ts';
import type { Listing, Source } from './listing.ts';
import { fetchModel } from './model/hub.ts';
import { prepareOcrModels } from './read/image/models.ts';
import type { EngineSettings } from './settings.ts';
import { type Checked, judgeAddition } from './verdict/addition.ts';

/** A check as it stood before more pictures came. Plain JSON. */
export interface Earlier extends Checked {
  pictureCount: number;
}

export interface Checker {
  /** As `assess`, and gives what was read too. With `earlier`, the source is more of that listing. */
  check(source: Source, options?: { earlier?: Earlier; signal?: AbortSignal }): Promise<Checked>;
  /** Reads and judges one source. Throws a Problem when there is nothing to judge. */
  assess(source: Source, signal?: AbortSignal): Promise<Assessment>;
}

/** Downloads and verifies the models. Call it once, before opening any checker. */
export async function prepareModels(settings: EngineSettings): Promise<void> {
  await prepareOcrModels(settings);
  await fetchModel(ENCODER_MODEL, settings);
}

export async function openChecker(
  settings: EngineSettings,
  { threads }: { threads: number },
): Promise<Checker> {
  // Imported only now, so that a process that hands its checks to workers loads no model code.
  const [{ readPage }, { conclude, openJudge }, { openImageReader }] = await Promise.all([
    import('./read/page/index.ts'),
    import('./verdict/index.ts'),
    import('./read/image/index.ts'),
  ]);
  const [images, judge] = await Promise.all([
    openImageReader(settings, { threads }),
    openJudge(settings, threads),
  ]);
  const check: Checker['check'] = async (source, { earlier, signal } = {}) => {
    const assess = async (listing: Listing) => conclude(listing, await judge.weigh(listing, signal));
    const listing =
      source.kind === 'page'
        ? readPage(source)
        : await images.read(source, { firstPicture: earlier?.pictureCount, signal });
    if (!earlier) return { assessment: await assess(listing), listing };
    return judgeAddition({ assessment: earlier.assessment, listing: earlier.listing }, listing, assess);
  };
  return { check, assess: async (source, signal) => (await check(source, { signal })).assessment };
}
