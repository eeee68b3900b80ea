import { createHash } from 'node:crypto';
import { modelInput } from '../../src/model/model-input.ts';
import { Random } from '../random.ts';

export const FOLDS = 4;
const DEV_SHARE = 0.12;

/** Each head of the ensemble is trained without one fold, so that every fold has a head that never saw it. */
export type Split = number | 'dev';

const hashOf = (key: string) => createHash('sha1').update(key).digest();
const fractionOf = (key: string) => hashOf(key).readUInt32BE() / 2 ** 32;

/** How the corpus names a passage of outside text without holding it. */
export const fingerprintOf = (text: string): string => hashOf(modelInput(text)).toString('hex', 0, 6);

export const foldOf = (key: string): number => Math.floor(fractionOf(`fold ${key}`) * FOLDS);
export const splitOf = (key: string): Split => (fractionOf(`dev ${key}`) < DEV_SHARE ? 'dev' : foldOf(key));

/** Chance that depends only on a key, so that adding data leaves the rest, and its cached encodings, as it was. */
export const randomFor = (key: string): Random => new Random(hashOf(key).readUInt32BE());

/** Picks at random by consistent hashing: few picks change when the items do. */
function pickerOf<Item>(items: Item[], keyOf: (item: Item) => string): (random: Random) => Item | undefined {
  const ring = items.map((item) => ({ item, at: fractionOf(keyOf(item)) })).sort((a, b) => a.at - b.at);
  return (random) => {
    const target = random.fraction();
    let [low, high] = [0, ring.length - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (ring[middle]!.at < target) low = middle + 1;
      else high = middle;
    }
    return ring[low]?.item;
  };
}

/** A picker for each group of items. */
export function pickersBy<Item>(
  items: Item[],
  groupOf: (item: Item) => string,
  keyOf: (item: Item) => string,
) {
  const groups = new Map<string, Item[]>();
  for (const item of items) if (!groups.get(groupOf(item))?.push(item)) groups.set(groupOf(item), [item]);
  const pickers = new Map([...groups].map(([group, members]) => [group, pickerOf(members, keyOf)]));
  return (group: string, random: Random): Item | undefined => pickers.get(group)?.(random);
}
