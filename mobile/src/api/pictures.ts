// The server keeps no image, so the pictures behind a check are those that this device sent.
import { useQuery } from '@tanstack/react-query';
import { screenshots } from '@/storage/screenshots';
import { keys } from './cache';
import type { Check } from './schemas';

/** What a check's pictures are filed under. The key is only used if it looks like one that the app made. */
export const pictureOwner = ({ id, idempotencyKey }: Check) =>
  idempotencyKey && /^[\w-]+$/.test(idempotencyKey) ? idempotencyKey : id;

export const pictureNames = (owner: string, count: number, first = 0) =>
  Array.from({ length: count }, (_, index) => (first + index === 0 ? owner : `${owner}.${first + index}`));

export const picturesOf = (check: Check) => pictureNames(pictureOwner(check), check.pictureCount);

/** Those of a failed addition too. */
export function removeAllPicturesOf(check: Check) {
  const owner = pictureOwner(check);
  return screenshots.removeWhere((name) => name.split('.')[0] === owner);
}

/** The address of each picture by its number, or null where this device has none. */
export type Pictures = (string | null)[];

/** Undefined while looking. */
export function usePictures(check: Check): Pictures | undefined {
  const names = picturesOf(check);
  const { data } = useQuery({
    queryKey: keys.pictures(names),
    queryFn: () => Promise.all(names.map((name) => screenshots.find(name).catch(() => null))),
    initialData: names.length === 0 ? [] : undefined,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  return data;
}
