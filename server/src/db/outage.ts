import { DrizzleQueryError } from 'drizzle-orm';

export class DatabaseUnreachable extends Error {}

/** SQLSTATE: connection, rollback, resources and operator classes; read-only; idle too long; not yet up. */
const PASSING_STATE = /^(08|40|53|57|25006|25P03|55000)/;

/** Whether the database failed in a way that trying again may cure, and not through a fault in the query. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DatabaseUnreachable) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const { severity, code = '' } = (error.cause ?? {}) as { severity?: string; code?: string };
  // Only errors that PostgreSQL itself sent have a severity.
  return severity !== 'ERROR' || PASSING_STATE.test(code);
}
