import { useMutation, useQuery } from '@tanstack/react-query';
import { screenshots } from '@/storage/screenshots';
import { keys, queryClient } from './cache';
import { failedWith } from './failure';
import { endOf, withChecks, withPage } from './historyPages';
import { removeAllPicturesOf } from './pictures';
import { request } from './request';
import { Check, CheckPage } from './schemas';

const PAGE_SIZE = 100;
const OLDER_STALE_MS = 60 * 60_000;

export interface History {
  /** Every check read so far, newest first. */
  checks: Check[];
  /** Where the newest page stopped. Null if nothing is behind it, and unknown until it has been read. */
  older?: { cursor: string; start: number } | null;
}

const knownHistory = () => queryClient.getQueryData<History>(keys.history);

const readPage = (cursor: string | null, signal: AbortSignal) =>
  request('GET /checks', { answer: CheckPage, params: { cursor, limit: PAGE_SIZE }, signal });

const behind = (page: CheckPage): History['older'] =>
  page.nextCursor ? { cursor: page.nextCursor, start: endOf(page) } : null;

async function readNewest(signal: AbortSignal): Promise<History> {
  const page = await readPage(null, signal);
  return { checks: withPage(knownHistory()?.checks ?? [], page), older: behind(page) };
}

async function readOlder(signal: AbortSignal) {
  let next = knownHistory()?.older;
  while (next) {
    const page = await readPage(next.cursor, signal);
    const { start } = next;
    queryClient.setQueryData<History>(
      keys.history,
      (known) => known && { ...known, checks: withPage(known.checks, page, start) },
    );
    next = behind(page);
  }
  return null;
}

/** The whole History, so that all of it opens offline. The newest page is read often, and the rest seldom. */
export function useHistory() {
  const newest = useQuery({ queryKey: keys.history, queryFn: ({ signal }) => readNewest(signal) });
  const behindNewest = newest.data?.older;
  const older = useQuery({
    queryKey: keys.olderHistory,
    queryFn: ({ signal }) => readOlder(signal),
    enabled: Boolean(behindNewest),
    staleTime: OLDER_STALE_MS,
  });
  const fresh = (query: typeof newest | typeof older) =>
    query.isSuccess && !query.isFetching && !query.isStale;
  return {
    checks: newest.data?.checks,
    complete: fresh(newest) && (behindNewest ? fresh(older) : behindNewest === null),
    newest,
    older,
  };
}

export const rereadHistory = () => queryClient.invalidateQueries({ queryKey: keys.history });

export const rereadOlderHistory = () => queryClient.invalidateQueries({ queryKey: keys.olderHistory });

/** From History when it is there, which also works offline. */
export function useCheck(id: string) {
  const listed = useHistory().checks?.find((check) => check.id === id);
  const fetched = useQuery({
    queryKey: keys.check(id),
    queryFn: ({ signal }) => request(`GET /checks/${encodeURIComponent(id)}`, { answer: Check, signal }),
    enabled: !listed,
    networkMode: 'always',
    gcTime: 0,
  });
  return { check: listed ?? fetched.data, error: fetched.error, retry: fetched.refetch };
}

async function editHistory(edit: (checks: Check[]) => Check[]) {
  // An answer already on its way was written before this change, and would undo it.
  const reading = [keys.history, keys.olderHistory].filter((queryKey) =>
    queryClient.isFetching({ queryKey }),
  );
  await Promise.all(reading.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  const known = knownHistory();
  queryClient.setQueryData<History>(keys.history, { ...known, checks: edit(known?.checks ?? []) });
  for (const queryKey of known ? reading : [keys.history]) void queryClient.invalidateQueries({ queryKey });
}

export const saveToHistory = (check: Check) => editHistory((checks) => withChecks(checks, [check]));

export const useDeleteCheck = () =>
  useMutation({
    async mutationFn(check: Check) {
      await request(`DELETE /checks/${check.id}`).catch((error: unknown) => {
        if (!failedWith(error, 'not_found')) throw error;
      });
      await removeAllPicturesOf(check);
      await editHistory((checks) => checks.filter(({ id }) => id !== check.id));
    },
  });

export const useDeleteHistory = () =>
  useMutation({
    async mutationFn() {
      await request('DELETE /checks');
      await editHistory(() => []);
      await screenshots.removeWhere(() => true);
    },
  });
