import type { Check, CheckPage } from './schemas';

const newestFirst = (a: Check, b: Check) =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? 1 : -1);

/** Adds the checks, in place of older copies of them. */
export function withChecks(known: Check[], checks: Check[]): Check[] {
  const ids = new Set(checks.map(({ id }) => id));
  return [...checks, ...known.filter(({ id }) => !ids.has(id))].sort(newestFirst);
}

/** Where a page stopped, in time. Pages run from the newest check to the oldest. */
export const endOf = ({ checks, nextCursor }: CheckPage): number =>
  nextCursor ? Date.parse(checks.at(-1)?.createdAt ?? '') : -Infinity;

/** A known check in the span that the page covers, but not on the page, was deleted on another device. */
export function withPage(known: Check[], page: CheckPage, start = Infinity): Check[] {
  const end = endOf(page);
  const covered = (time: number) => time < start && time > end;
  return withChecks(
    known.filter(({ createdAt }) => !covered(Date.parse(createdAt))),
    page.checks,
  );
}
