import { QueryClient } from '@tanstack/react-query';
import { failedWith } from './failure';

export const keys = {
  me: ['me'],
  history: ['history'],
  olderHistory: ['older history'],
  check: (id: string) => ['check', id],
  pictures: (names: string[]) => ['pictures', names],
} as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      // What was read once stays readable offline, however old.
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && failedWith(error, 'no_connection'),
    },
    // A change made offline is refused on the spot, never queued out of sight.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
