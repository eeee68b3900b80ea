import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { keyValues } from '@/storage/keyValues';
import { keys } from './cache';

/**
 * What is kept on the phone: `{ format, me, history }`, in the contract's shapes and free of React Query's.
 * When those shapes change, raise the number and convert older copies in `deserialize`.
 */
const FORMAT = 1;
const KEPT = ['me', 'history'] as const;

function serialize({ clientState }: PersistedClient): string {
  const answers = clientState.queries.map(({ queryKey, state }) => [queryKey[0], state.data]);
  return JSON.stringify({ format: FORMAT, ...Object.fromEntries(answers) });
}

function deserialize(text: string): PersistedClient {
  const copy = JSON.parse(text) as Record<string, unknown>;
  const restored = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  // A newer release's copy is set aside, and the server's is read instead.
  if (copy.format === FORMAT) {
    // Dated long ago, so that it is shown at once and read again when there is a connection.
    for (const name of KEPT) restored.setQueryData(keys[name], copy[name], { updatedAt: 1 });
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
      state.data !== undefined && KEPT.some((name) => name === queryKey[0]),
    shouldDehydrateMutation: () => false,
  },
};
