import { bySeverity, type Flag } from '@contract';

export type FlagGroup = [Flag, ...Flag[]];

/** The most severe first. Flags of one kind and severity share a card, so that its advice is given once. */
export function groupFlags(flags: Flag[]): FlagGroup[] {
  const groups = new Map<string, FlagGroup>();
  for (const flag of [...flags].sort(bySeverity)) {
    const key = `${flag.kind ?? flag.category} ${flag.severity}`;
    const earlier = groups.get(key);
    groups.set(key, earlier ? [...earlier, flag] : [flag]);
  }
  return [...groups.values()];
}
