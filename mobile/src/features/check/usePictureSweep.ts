import { useEffect } from 'react';
import { picturesOf, picturesSentBy, useHistory } from '@/api';
import { screenshots } from '@/storage/screenshots';
import { useAddition } from './addition';
import { useDraft } from './draft';

/** Removes pictures whose check failed, or was deleted on another device. Also keeps History read for offline use. */
export function usePictureSweep() {
  const { checks, complete } = useHistory();
  useEffect(() => {
    if (!complete || !checks) return;
    const attempts = [useDraft.getState().attempt, useAddition.getState()?.attempt];
    const wanted = new Set([
      ...checks.flatMap(picturesOf),
      ...attempts.flatMap((attempt) => (attempt ? picturesSentBy(attempt) : [])),
    ]);
    void screenshots.removeWhere((name) => !wanted.has(name));
  }, [checks, complete]);
}
