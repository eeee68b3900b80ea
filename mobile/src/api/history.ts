import { Check, CheckPage } from '@contract';
import {
  infiniteQueryOptions,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
import { screenshots } from '@/storage/screenshots';
import { keys, queryClient } from './cache';
import { failedWith } from './failure';
import { request } from './request';

const PAGE_SIZE = 100;

type Pages = InfiniteData<CheckPage, string | null>;
const noChecks: Pages = { pages: [{ checks: [], nextCursor: null }], pageParams: [null] };
const flatten = ({ pages }: Pages) => pages.flatMap((page) => page.checks);

const historyQuery = infiniteQueryOptions({
  queryKey: keys.history,
  queryFn: ({ pageParam, signal }) =>
    request('GET /checks', { answer: CheckPage, params: { cursor: pageParam, limit: PAGE_SIZE }, signal }),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  select: flatten,
});

/** Every check read so far, newest first. */
export const useHistory = () => useInfiniteQuery(historyQuery);

export const rereadHistory = () => queryClient.invalidateQueries({ queryKey: keys.history });

/** From History when it is there, which also works offline. */
export function useCheck(id: string) {
  const listed = useHistory().data?.find((check) => check.id === id);
  const fetched = useQuery({
    queryKey: keys.check(id),
    queryFn: ({ signal }) => request(`GET /checks/${encodeURIComponent(id)}`, { answer: Check, signal }),
    enabled: !listed,
    networkMode: 'always',
    gcTime: 0,
  });
  return { check: listed ?? fetched.data, error: fetched.error, retry: fetched.refetch };
}

async function editHistory(edit: (checks: Check[], page: number) => Check[]) {
  // An answer already on its way was written before this change, and would undo it.
  const wasReading = queryClient.isFetching({ queryKey: keys.history }) > 0;
  await queryClient.cancelQueries({ queryKey: keys.history });
  const known = queryClient.getQueryData<Pages>(keys.history);
  const { pages, pageParams } = known ?? noChecks;
  queryClient.setQueryData<Pages>(keys.history, {
    pages: pages.map((page, index) => ({ ...page, checks: edit(page.checks, index) })),
    pageParams,
  });
  if (wasReading || !known) void rereadHistory();
}

const without = (checks: Check[], { id }: Check) => checks.filter((check) => check.id !== id);

export const addToHistory = (check: Check) =>
  editHistory((checks, page) => [...(page === 0 ? [check] : []), ...without(checks, check)]);

export const useDeleteCheck = () =>
  useMutation({
    async mutationFn(check: Check) {
      await request(`DELETE /checks/${check.id}`).catch((error: unknown) => {
        if (!failedWith(error, 'not_found')) throw error;
      });
      await screenshots.removeWhere((name) => name === check.idempotencyKey);
      await editHistory((checks) => without(checks, check));
    },
  });

export const useDeleteHistory = () =>
  useMutation({
    async mutationFn() {
      await request('DELETE /checks');
      await queryClient.cancelQueries({ queryKey: keys.history });
      queryClient.setQueryData(keys.history, noChecks);
      await screenshots.removeWhere(() => true);
    },
  });

/** The address of the picture behind a check, null when this device has none, or undefined while looking. */
export function useScreenshot({ sourceType, idempotencyKey }: Check): string | null | undefined {
  // The key is only ours to use as a file name if it looks like one that the app made.
  const name = sourceType === 'screenshot' && /^[\w-]+$/.test(idempotencyKey ?? '') ? idempotencyKey : null;
  const { data } = useQuery({
    queryKey: keys.screenshot(name),
    queryFn: name ? () => screenshots.find(name).catch(() => null) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  return name ? data : null;
}
