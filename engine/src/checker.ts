import type { Assessment } from '#contract';
import { ENCODER_MODEL } from './model/encoder-model.ts';
import type { Listing, Source } from './listing.ts';
import { lazy } from './lexicon/data-file.ts';
import { fetchModel } from './model/hub.ts';
import { refuseIntelMac } from './model/platform.ts';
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

/** Leaving out a kind of source saves the time to load its reader. */
interface Needs {
  only?: Source['kind'];
}

/** Downloads and verifies the models. Call it once, before opening any checker. */
export async function prepareModels(settings: EngineSettings, { only }: Needs = {}): Promise<void> {
  refuseIntelMac();
  if (only !== 'page') await prepareOcrModels(settings);
  await fetchModel(ENCODER_MODEL, settings);
}

export async function openChecker(
  settings: EngineSettings,
  { threads, only }: Needs & { threads: number },
): Promise<Checker> {
  // Imported only now, so that a process that hands its checks to workers loads no model code.
  const pages = lazy(() => import('./read/page/index.ts'));
  const images = lazy(async () =>
    (await import('./read/image/index.ts')).openImageReader(settings, { threads }),
  );
  const judging = import('./verdict/index.ts');
  const [{ conclude }, judge] = await Promise.all([
    judging,
    judging.then(({ openJudge }) => openJudge(settings, threads)),
    (only ?? 'page') === 'page' && pages(),
    only !== 'page' && images(),
  ]);
  const check: Checker['check'] = async (source, { earlier, signal } = {}) => {
    const assess = async (listing: Listing) => conclude(listing, await judge.weigh(listing, signal));
    const listing =
      source.kind === 'page'
        ? (await pages()).readPage(source)
        : await (await images()).read(source, { firstPicture: earlier?.pictureCount, signal });
    if (!earlier) return { assessment: await assess(listing), listing };
    return judgeAddition({ assessment: earlier.assessment, listing: earlier.listing }, listing, assess);
  };
  return { check, assess: async (source, signal) => (await check(source, { signal })).assessment };
}
