import type { Flag, Me } from '@contract';
import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { keyValues } from '@/storage/keyValues';
import { keys } from './cache';
import type { History } from './history';
import type { Check } from './schemas';

/** What is kept on the phone. When its shape changes, raise the format and convert the one before it. */
interface Copy {
  format: 2;
  me?: Me;
  checks?: Check[];
}

type FlagInFormat1 = Omit<Flag, 'kind' | 'picture'>;
type CheckInFormat1 = Omit<Check, 'flags' | 'seen' | 'isMarketplace' | 'pictureCount' | 'openUntil'> & {
  flags: FlagInFormat1[];
};
interface CopyInFormat1 {
  format: 1;
  me?: Me;
  history?: { pages: { checks: CheckInFormat1[] }[] };
}

function fromFormat1({ me, history }: CopyInFormat1): Copy {
  const convert = (check: CheckInFormat1): Check => {
    const hasPicture = check.sourceType === 'screenshot';
    return {
      ...check,
      flags: check.flags.map((flag) => ({ ...flag, kind: null, picture: hasPicture ? 0 : null })),
      seen: [],
      isMarketplace: false,
      pictureCount: hasPicture ? 1 : 0,
      openUntil: null,
    };
  };
  return { format: 2, me, checks: history?.pages.flatMap((page) => page.checks.map(convert)) };
}

const KEPT: string[] = [keys.me[0], keys.history[0]];

function serialize({ clientState }: PersistedClient): string {
  const answers = clientState.queries.map(({ queryKey, state }) => [queryKey[0], state.data]);
  const { me, history } = Object.fromEntries(answers) as { me?: Me; history?: History };
  return JSON.stringify({ format: 2, me, checks: history?.checks } satisfies Copy);
}

function deserialize(text: string): PersistedClient {
  const stored = JSON.parse(text) as Copy | CopyInFormat1;
  const { format, me, checks } = stored.format === 1 ? fromFormat1(stored) : stored;
  const restored = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  // A newer release's copy is set aside, and the server's is read instead.
  if (format === 2) {
    // Dated long ago, so that it is shown at once and read again when there is a connection.
    restored.setQueryData(keys.me, me, { updatedAt: 1 });
    restored.setQueryData(keys.history, checks && { checks }, { updatedAt: 1 });
  }
  return { timestamp: Date.now(), buster: '', clientState: dehydrate(restored) };
}

export const offlineCopy: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createSyncStoragePersister({
    storage: keyValues,
    key: 'offline-copy',
    // At once, or a check deleted just before the app closes would be back at the next start.
    throttleTime: 0,
    serialize,
    deserialize,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    // The default keeps only queries whose last read succeeded, so one failed refresh would lose History.
    shouldDehydrateQuery: ({ queryKey, state }) =>
      state.data !== undefined && KEPT.includes(String(queryKey[0])),
    shouldDehydrateMutation: () => false,
  },
};
