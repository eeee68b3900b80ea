import { and, desc, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Check, type CheckPage, Problem } from '#contract';
import type { Db } from '../db/database.ts';
import { only } from '../db/only.ts';
import { type CheckRow, checks, flags, openListings } from '../db/schema.ts';

const noSuchCheck = () => new Problem('not_found', 'There is no such check.');

const historyOf = (userId: string) => and(eq(checks.userId, userId), eq(checks.status, 'done'));

function oneOfHistory(userId: string, id: string) {
  if (!z.uuid().safeParse(id).success) throw noSuchCheck();
  return and(historyOf(userId), eq(checks.id, id));
}

async function presentChecks(db: Db, rows: CheckRow[], now: Date): Promise<Check[]> {
  const flagsOf = new Map(rows.map(({ id }) => [id, [] as unknown[]]));
  const found = await db
    .select()
    .from(flags)
    .where(inArray(flags.checkId, [...flagsOf.keys()]))
    .orderBy(flags.position);
  for (const flag of found) flagsOf.get(flag.checkId)?.push(flag);
  const open = await db
    .select({ id: openListings.checkId, until: openListings.openUntil })
    .from(openListings)
    .where(and(inArray(openListings.checkId, [...flagsOf.keys()]), gt(openListings.openUntil, now)));
  return rows.map((row) =>
    Check.parse({
      ...row,
      imageLocalUri: null,
      openUntil: open.find(({ id }) => id === row.id)?.until.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
      flags: flagsOf.get(row.id),
    }),
  );
}

export const presentCheck = (db: Db, row: CheckRow, now: Date): Promise<Check> =>
  presentChecks(db, [row], now).then(only);

const Position = z.tuple([z.iso.datetime().regex(/^[^0]/), z.uuid()]);

const writeCursor = ({ createdAt, id }: CheckRow) =>
  Buffer.from(`${createdAt.toISOString()} ${id}`).toString('base64url');

function olderThan(cursor: string) {
  const position = Position.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!position.success)
    throw new Problem('invalid_request', 'cursor: must be the nextCursor of an earlier page.');
  const [createdAt, id] = position.data;
  return sql`(${checks.createdAt}, ${checks.id}) < (${createdAt}::timestamptz, ${id}::uuid)`;
}

export async function listChecks(
  db: Db,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
  now: Date,
): Promise<CheckPage> {
  const rows = await db
    .select()
    .from(checks)
    .where(and(historyOf(userId), cursor ? olderThan(cursor) : undefined))
    .orderBy(desc(checks.createdAt), desc(checks.id))
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    checks: await presentChecks(db, rows.slice(0, limit), now),
    nextCursor: last ? writeCursor(last) : null,
  };
}

/** Inside a transaction, the check cannot be deleted until that ends. */
export async function findCheck(db: Db, userId: string, id: string): Promise<CheckRow> {
  const [row] = await db.select().from(checks).where(oneOfHistory(userId, id)).for('key share');
  if (!row) throw noSuchCheck();
  return row;
}

export async function deleteCheck(db: Db, userId: string, id: string): Promise<void> {
  const deleted = await db.delete(checks).where(oneOfHistory(userId, id)).returning({ id: checks.id });
  if (deleted.length === 0) throw noSuchCheck();
}

/** A running check stays, or deleting would free its share of the quota. */
export async function deleteHistory(db: Db, userId: string): Promise<void> {
  await db.delete(checks).where(and(eq(checks.userId, userId), ne(checks.status, 'pending')));
}
