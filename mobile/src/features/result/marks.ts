import type { EvidenceBox, Flag, Seen } from '@contract';
import { router } from 'expo-router';
import type { Check, Pictures } from '@/api';

/** A place in one of the check's pictures. */
export interface Mark {
  /** A flag's id, or the kind of thing that was seen. */
  name: string;
  picture: number;
  box: EvidenceBox;
}

export function markOf(cited: Flag | Seen): Mark | null {
  const [name, box] = 'id' in cited ? [cited.id, cited.evidenceBox] : [cited.kind, cited.box];
  return box && cited.picture !== null ? { name, picture: cited.picture, box } : null;
}

/** Its mark and picture, if it has both on this device. */
export function placeOf(cited: Flag | Seen, pictures: Pictures): { mark: Mark; uri: string } | null {
  const mark = markOf(cited);
  const uri = mark && pictures[mark.picture];
  return mark && uri ? { mark, uri } : null;
}

export const openPictures = (id: Check['id'], at?: Mark) =>
  router.navigate({ pathname: '/screenshot/[id]', params: { id, at: at?.name } });
