import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, ne } from 'drizzle-orm';
import { type Language, Problem, SIGN_IN_CODE_LENGTH } from '#contract';
import { only } from '../db/only.ts';
import { signInRequests } from '../db/schema.ts';
import { digest, keyedDigest, newSecret } from '../digest.ts';
import { limits } from '../limits/limits.ts';
import { refundEvent, spendAllowance } from '../limits/rate-limit.ts';
import type { Services } from '../services.ts';
import { storedAddress } from './address.ts';
import { type Caller, identifyCaller } from './sessions.ts';
import { signInMail } from './sign-in-mail.ts';
import { lockUser } from './users.ts';

export const VALID_MINUTES = 10;
const MAX_CODE_TRIES = 5;

interface MailRequest {
  email: string;
  language: Language;
  clientAddress: string;
  publicUrl: string;
}

/** Mails a link and a code that only the asking session can redeem. Its earlier ones for that address stay valid. */
export async function requestSignIn(services: Services, caller: Caller, request: MailRequest): Promise<void> {
  const { db, mailer, settings } = services;
  if (!mailer)
    throw new Problem('busy', 'E-mail sign-in is not set up on this server.', { reason: 'no_mail' });

  const now = services.now();
  const email = storedAddress(request.email);
  const askerHash = digest(caller.token);
  const token = newSecret();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const clientLimit = limits.mailFromClient(settings, request.clientAddress);
  const mailLimits = [limits.mailFromUser(caller.user.id), clientLimit, limits.mailToAddress(email)];

  // Stored first, since a mail can arrive before the mail server confirms it.
  const { id } = await db.transaction(async (tx) => {
    await lockUser(tx, caller.user.id);
    for (const limit of mailLimits) await spendAllowance(tx, limit, now);
    return tx
      .insert(signInRequests)
      .values({
        userId: caller.user.id,
        askerHash,
        email,
        tokenHash: digest(token),
        // A code is short enough to guess from a plain digest. The key is a token that we do not store.
        codeHash: keyedDigest(caller.token, code),
        triesLeft: MAX_CODE_TRIES,
        expiresAt: addMinutes(now, VALID_MINUTES),
      })
      .returning()
      .then(only);
  });

  try {
    const link = `${request.publicUrl}/auth/open#token=${token}`;
    await mailer({ to: email, ...signInMail(request.language, { link, code, minutes: VALID_MINUTES }) });
  } catch (error) {
    const reason = error instanceof Problem ? error.body.reason : undefined;
    if (reason !== 'mail_slow') await db.delete(signInRequests).where(eq(signInRequests.id, id));
    for (const limit of mailLimits) {
      // Or anyone could try out addresses without end.
      if (reason !== 'address_refused' || limit !== clientLimit) await refundEvent(db, limit);
    }
    throw error;
  }
  // A session that ended meanwhile could not use the code.
  await identifyCaller(db, caller.token, now);
  // A mistyped address may be a stranger's.
  await db
    .delete(signInRequests)
    .where(and(eq(signInRequests.askerHash, askerHash), ne(signInRequests.email, email)));
}
