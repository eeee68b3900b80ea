import type { Region } from '../geometry.ts';
import type { SeenWord } from './words.ts';

/** In line heights. Anything shorter may be an icon or a logo. */
const SHORTEST_LINE = 3;
const SURE = 0.75;
/** Spaces and margins keep even a line that is read whole from being covered by its words. */
const COVERED = 0.4;

/** `pieces` holds the words of each region, and ends early where reading stopped. */
export function unreadShare(regions: Region[], pieces: SeenWord[][]): number {
  let [total, unread] = [0, 0];
  regions.forEach(({ width, height }, index) => {
    const length = width / height;
    if (length < SHORTEST_LINE) return;
    const sure = (pieces[index] ?? []).filter(({ confidence }) => confidence > SURE);
    total += length;
    if (sure.reduce((sum, { region }) => sum + region.width, 0) < COVERED * width) unread += length;
  });
  return total && unread / total;
}
