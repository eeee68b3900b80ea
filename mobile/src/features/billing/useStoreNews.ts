import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { till } from './billing';
import { deliverNews, lookForNews, NEWS_KEY } from './delivery';

const RETRY_MS = 60_000;

/** Passes on purchases made outside the paywall: at launch, back in front, back online, and when the store calls. */
export function useStoreNews() {
  useQuery({
    queryKey: NEWS_KEY,
    queryFn: () => deliverNews(till).then(() => null),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : false),
    notifyOnChangeProps: [],
  });
  useEffect(() => {
    const listening = till.onNews?.(lookForNews);
    return () => listening?.remove();
  }, []);
}
