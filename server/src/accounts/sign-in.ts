import { createHmac, randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, sql } from 'drizzle-orm';
import { type Language, Problem, type Session, SIGN_IN_CODE_LENGTH, type SignInProof } from '#contract';
import type { Db } from '../db/database.ts';
import { sessions, signInRequests, type User, users } from '../db/schema.ts';
import { digest, newSecret } from '../digest.ts';
import { limits } from '../limits/limits.ts';
import { countEvent, requireAllowance, spendAllowance } from '../limits/rate-limit.ts';
import type { Services } from '../services.ts';
import { mergeInto } from './merge.ts';
import { type Caller, endSession, openSession } from './sessions.ts';
import { signInMail } from './sign-in-mail.ts';
import { createUser, lockUser } from './users.ts';

const VALID_MINUTES = 10;
const CODE_TRIES = 5;

/** A code is short enough to guess from a plain digest. The key is the asking device's token, which we do not store. */
const hashCode = (code: string, caller: Caller) =>
  createHmac('sha256', caller.token).update(code).digest('hex');

interface MailRequest {
  email: string;
  language: Language;
  clientAddress: string;
  publicUrl: string;
}

/** Mails a link and a code that only the asking session can redeem. Replaces that session's earlier ones. */
export async function requestSignIn(services: Services, caller: Caller, request: MailRequest): Promise<void> {
  const { db, mailer, settings } = services;
  const { email, language, clientAddress, publicUrl } = request;
  if (!mailer) throw new Problem('busy', 'E-mail sign-in is not set up on this server.');

  const now = services.now();
  await spendAllowance(db, limits.mailFromUser(caller.user.id), now);
  await spendAllowance(db, limits.mailFromClient(settings, clientAddress), now);
  await spendAllowance(db, limits.mailToAddress(email), now);

  const token = newSecret();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const link = `${publicUrl}/auth/open#token=${token}`;
  // Sent first, so that a mail that cannot be sent leaves the earlier one working.
  await mailer({ to: email, ...signInMail(language, { link, code, minutes: VALID_MINUTES }) });

  const secrets = {
    email,
    tokenHash: digest(token),
    codeHash: hashCode(code, caller),
    triesLeft: CODE_TRIES,
    expiresAt: addMinutes(now, VALID_MINUTES),
  };
  await db
    .insert(signInRequests)
    .values({ sessionId: caller.sessionId, ...secrets })
    .onConflictDoUpdate({ target: signInRequests.sessionId, set: secrets });
}

export async function completeSignIn(
  db: Db,
  caller: Caller,
  proof: SignInProof,
  now: Date,
): Promise<Session> {
  // A wrong proof returns rather than throws, so that the spent try is committed.
  const session = await db.transaction(async (tx) => {
    const user = await lockUser(tx, caller.user.id);
    const email = await provenAddress(tx, caller, proof, now);
    if (!email) return undefined;
    await endSession(tx, caller.sessionId);
    return openSession(tx, await accountFor(tx, user, email, now), now);
  });
  if (session) return session;
  throw new Problem(
    'invalid_code',
    'This link or code is wrong, has expired, or was asked for on another device. Ask for a new one.',
  );
}

async function provenAddress(tx: Db, caller: Caller, proof: SignInProof, now: Date) {
  const ofSession = eq(signInRequests.sessionId, caller.sessionId);
  const [request] = await tx
    .select()
    .from(signInRequests)
    .where(and(ofSession, gt(signInRequests.expiresAt, now), gt(signInRequests.triesLeft, 0)));
  if (!request) return undefined;
  if ('token' in proof) return digest(proof.token) === request.tokenHash ? request.email : undefined;

  await requireAllowance(tx, limits.wrongCodes(request.email), now);
  if (hashCode(proof.code, caller) === request.codeHash) return request.email;
  await tx
    .update(signInRequests)
    .set({ triesLeft: request.triesLeft - 1 })
    .where(ofSession);
  await countEvent(tx, limits.wrongCodes(request.email), now);
  return undefined;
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
