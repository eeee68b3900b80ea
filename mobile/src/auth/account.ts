import { Session, type Language, type Me, type SignInProof } from '@contract';
import {
  askerToken,
  failedBecause,
  failedWith,
  Failure,
  forgetUser,
  keys,
  queryClient,
  replaceSession,
  request,
  requestEvenIfEnded,
  send,
  sessionToken,
  useAccountWasDeleted,
} from '@/api';
import { forgetMailedAddress } from './mailedAddress';

export const sendSignInMail = (email: string, language: Language) =>
  requestEvenIfEnded<void>('POST /auth/magic-link', { data: { email, language } });

/** Can be repeated after a lost answer, which the server then gives again. */
export async function signIn(proof: SignInProof) {
  const session = await send('POST /auth/verify', { data: proof, answer: Session }, await askerToken()).catch(
    (error: unknown) => {
      // A code dies with the session that asked for it.
      throw failedWith(error, 'unauthorized') ? new Failure('invalid_code', { reason: 'code_spent' }) : error;
    },
  );
  const sameUser = queryClient.getQueryData<Me>(keys.me)?.user.id === session.userId;
  await replaceSession(session);
  // Screenshots stay: merged checks still need theirs, and the rest go once the new History is read.
  await (sameUser ? queryClient.invalidateQueries() : queryClient.resetQueries());
}

export async function startAfresh() {
  forgetMailedAddress();
  await forgetUser();
}

/** Needs no connection. A token that the server never hears about is on no device, and lapses unused. */
export async function signOut() {
  const token = await sessionToken();
  await startAfresh();
  void send('POST /auth/sign-out', {}, token).catch(() => undefined);
}

export async function deleteAccount() {
  try {
    await request('DELETE /account');
    await startAfresh();
  } catch (error) {
    // An earlier try went through, and `request` has cleared the device.
    if (!failedBecause(error, 'account_deleted')) throw error;
    useAccountWasDeleted.setState(false);
  }
}
