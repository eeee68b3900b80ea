import { useEffect } from 'react';
import { useHistory, type Check } from '@/api';
import { screenshots } from '@/storage/screenshots';
import { useDraft } from './draft';

/** The verdict for the latest attempt, whether it came as the answer or only turned up in History. */
export function useArrivedVerdict(): Check | undefined {
  const key = useDraft((draft) => draft.attempt?.key);
  const { checks } = useHistory();
  return key ? checks?.find((check) => check.idempotencyKey === key) : undefined;
}

/** Removes pictures whose check failed, or was deleted on another device. Also keeps History read for offline use. */
export function useScreenshotSweep() {
  const history = useHistory();
  const complete = history.complete && history.checks;
  useEffect(() => {
    if (!complete) return;
    const wanted = new Set(complete.map((check) => check.idempotencyKey));
    void screenshots.removeWhere((name) => !wanted.has(name) && name !== useDraft.getState().attempt?.key);
  }, [complete]);
}
