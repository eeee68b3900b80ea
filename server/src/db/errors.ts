import { DrizzleQueryError } from 'drizzle-orm';

export class DatabaseUnreachable extends Error {}

/** SQLSTATE: connection, rollback, resources and operator classes; read-only; idle too long; not yet up. */
const PASSING_STATE = /^(08|40|53|57|25006|25P03|55000)/;
const FOREIGN_KEY_VIOLATION = '23503';

const causeOf = (error: DrizzleQueryError) => (error.cause ?? {}) as { severity?: string; code?: string };

/** Whether a write named a user or session that was deleted while the request ran. */
export const isCallerGone = (error: unknown): boolean =>
  error instanceof DrizzleQueryError && causeOf(error).code === FOREIGN_KEY_VIOLATION;

/** Whether the database failed in a way that trying again may cure, and not through a fault in the query. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DatabaseUnreachable) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const { severity, code = '' } = causeOf(error);
  // Only errors that PostgreSQL itself sent have a severity.
  return severity !== 'ERROR' || PASSING_STATE.test(code);
}
