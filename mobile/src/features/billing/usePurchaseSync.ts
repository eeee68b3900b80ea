import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUnconfirmedPurchase } from '@/api';
import { storeClient } from './billing';
import { verifyOutstanding, syncPurchases, SYNC_KEY } from './verification';

const RETRY_MS = 60_000;

/** Passes on purchases made outside the paywall: at launch, back in front, back online, and when the store calls. */
export function usePurchaseSync() {
  const unconfirmed = useUnconfirmedPurchase();
  useQuery({
    queryKey: SYNC_KEY,
    queryFn: () => verifyOutstanding(storeClient).then(() => null),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error || unconfirmed ? RETRY_MS : false),
    notifyOnChangeProps: [],
  });
  useEffect(() => {
    const listening = storeClient.onChange?.(syncPurchases);
    return () => listening?.remove();
  }, []);
}
