import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNotNull, ne, sql } from 'drizzle-orm';
import { Problem, type Session, type SignInProof } from '#contract';
import type { Db } from '../db/database.ts';
import { sessions, type SignInRequest, signInRequests, type User, users } from '../db/schema.ts';
import { digest, keyedDigest } from '../digest.ts';
import { limits } from '../limits/limits.ts';
import { countEvent, requireAllowance } from '../limits/rate-limit.ts';
import { mergeInto } from './merge.ts';
import { type Caller, endSession, identifyCaller, openSession } from './sessions.ts';
import { VALID_MINUTES } from './sign-in-request.ts';
import { createUser, lockUser, signedOut } from './users.ts';

const wrongCode = () => new Problem('invalid_code', 'This code is wrong. Check it and try again.');
const spentCode = () =>
  new Problem('invalid_code', 'This link or code is used up or has expired. Ask for a new one.', {
    reason: 'code_spent',
  });
const otherDevice = () =>
  new Problem('invalid_code', 'This link works only on the device that asked for it. Type the code there.', {
    reason: 'other_device',
  });

const askedBy = (token: string) => eq(signInRequests.askerHash, digest(token));

const proves = (proof: SignInProof, token: string) => (request: SignInRequest) =>
  'token' in proof
    ? digest(proof.token) === request.tokenHash
    : keyedDigest(token, proof.code) === request.codeHash;

/** Derived, so that it can be given again without having been stored. */
const tokenAfter = (token: string, request: SignInRequest) => keyedDigest(token, request.id);

/** Exchanges the asking session's token for the account's. A retry gets the same answer until that is used. */
export async function completeSignIn(db: Db, token: string, proof: SignInProof, now: Date): Promise<Session> {
  try {
    return await redeem(db, await identifyCaller(db, token, now), proof, now);
  } catch (error) {
    const session = error instanceof Problem && (await undeliveredSession(db, token, proof, now));
    if (!session) throw error;
    return session;
  }
}

async function redeem(db: Db, caller: Caller, proof: SignInProof, now: Date): Promise<Session> {
  // A refusal is returned rather than thrown, so that the spent try is committed.
  const outcome = await db.transaction(async (tx) => {
    const user = await lockUser(tx, caller.user.id);
    if (!(await tx.$count(sessions, eq(sessions.id, caller.sessionId)))) return signedOut();
    const request = await provenRequest(tx, caller.token, proof, now);
    if (request instanceof Problem) return request;

    await endSession(tx, caller.sessionId);
    await tx.delete(signInRequests).where(and(askedBy(caller.token), ne(signInRequests.id, request.id)));
    const userId = await accountFor(tx, user, request.email, now);
    const redeemed = { userId, redeemed: true, expiresAt: addMinutes(now, VALID_MINUTES) };
    // A merge has deleted the row with the anonymous user.
    await tx
      .insert(signInRequests)
      .values({ ...request, ...redeemed })
      .onConflictDoUpdate({ target: signInRequests.id, set: redeemed });
    return openSession(tx, userId, now, {
      replacesId: caller.sessionId,
      token: tokenAfter(caller.token, request),
    });
  });
  if (outcome instanceof Problem) throw outcome;
  return outcome;
}

async function provenRequest(tx: Db, token: string, proof: SignInProof, now: Date) {
  const asked = await tx.select().from(signInRequests).where(askedBy(token));
  const live = asked.filter(({ triesLeft, expiresAt }) => triesLeft > 0 && now < expiresAt);
  const proven = live.find(proves(proof, token));
  if ('token' in proof) return proven ?? whyLinkFails(tx, token, proof.token, now);

  const codeLimits = [...new Set(live.map(({ email }) => email))].map(limits.wrongCodes);
  for (const limit of codeLimits) await requireAllowance(tx, limit, now);
  if (proven) return proven;
  if (asked.some(proves(proof, token))) return spentCode();
  await spendTry(tx, token);
  for (const limit of codeLimits) await countEvent(tx, limit, now);
  return live.some(({ triesLeft }) => triesLeft > 1) ? wrongCode() : spentCode();
}

async function whyLinkFails(tx: Db, token: string, linkToken: string, now: Date): Promise<Problem> {
  const [request] = await tx
    .select()
    .from(signInRequests)
    .where(and(eq(signInRequests.tokenHash, digest(linkToken)), gt(signInRequests.expiresAt, now)));
  return request && !request.redeemed && request.askerHash !== digest(token) ? otherDevice() : spentCode();
}

const spendTry = (db: Db, token: string) =>
  db
    .update(signInRequests)
    .set({ triesLeft: sql`${signInRequests.triesLeft} - 1` })
    .where(askedBy(token));

/** The session that this proof has opened already, if its token has never been used. */
async function undeliveredSession(db: Db, token: string, proof: SignInProof, now: Date) {
  return db.transaction(async (tx) => {
    const [request] = await tx
      .select()
      .from(signInRequests)
      .where(and(askedBy(token), eq(signInRequests.redeemed, true), gt(signInRequests.expiresAt, now)))
      .for('no key update');
    if (!request || request.triesLeft <= 0) return undefined;
    if (!proves(proof, token)(request)) {
      await spendTry(tx, token);
      return undefined;
    }
    const session = { userId: request.userId, token: tokenAfter(token, request) };
    const isUnused = and(eq(sessions.tokenHash, digest(session.token)), isNotNull(sessions.replacesId));
    return (await tx.$count(sessions, isUnused)) ? session : undefined;
  });
}

/** The id of the address's account, after giving it whatever an anonymous caller brings. */
async function accountFor(tx: Db, caller: User, email: string, now: Date): Promise<string> {
  if (caller.email === email) return caller.id;
  // Two devices may prove one new address at the same moment.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${email}))`);
  const byEmail = tx.select().from(users).where(eq(users.email, email));

  if (caller.email) {
    const [account] = await byEmail;
    return (account ?? (await createUser(tx, email, now))).id;
  }
  const [account] = await byEmail.for('no key update');
  if (account) {
    await mergeInto(tx, account.id, caller);
    return account.id;
  }
  await tx.update(users).set({ email }).where(eq(users.id, caller.id));
  // No token from the anonymous days may reach the account.
  await tx.delete(sessions).where(eq(sessions.userId, caller.id));
  return caller.id;
}
