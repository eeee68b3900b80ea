import { FREE_CHECKS_PER_WEEK, isSubscribed, Me } from '@contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { keys, queryClient } from './cache';
import { request } from './request';

export const meQuery = queryOptions({
  queryKey: keys.me,
  queryFn: ({ signal }) => request('GET /me', { answer: Me, signal }),
});

export const useMe = () => useQuery(meQuery);

export const rereadMe = () => queryClient.invalidateQueries({ queryKey: keys.me });

/** Counts a week that has turned since the server was last asked. */
export const freeChecksLeft = ({ quota }: Me, now: Date): number =>
  now >= new Date(quota.resetsAt) ? FREE_CHECKS_PER_WEEK : quota.freeLeft;

export const mayCheck = (me: Me, now: Date): boolean =>
  isSubscribed(me.entitlement, now) || freeChecksLeft(me, now) > 0;

/** Known before /me says so, which matters if the connection drops just now. */
export const spendFreeCheck = () =>
  queryClient.setQueryData<Me>(
    keys.me,
    (me) => me && { ...me, quota: { ...me.quota, freeLeft: Math.max(0, me.quota.freeLeft - 1) } },
  );
