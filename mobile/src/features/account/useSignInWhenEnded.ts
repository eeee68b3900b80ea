import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useSessionEnded } from '@/api';

/** Opens Sign in once when the session ends. The shopper can still go back and read History. */
export function useSignInWhenEnded() {
  const ended = useSessionEnded();
  const path = usePathname();
  const open = useEffectEvent(() => path !== '/sign-in' && router.navigate('/sign-in'));
  useEffect(() => {
    if (ended) open();
  }, [ended]);
}
