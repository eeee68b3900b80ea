import { Session, type Language, type Me, type SignInProof } from '@contract';
import { keys, queryClient, replaceSession, request, requestSigningIn } from '@/api';
import { screenshots } from '@/storage/screenshots';
import { forgetMailedAddress } from './mailedAddress';

export const sendSignInMail = (email: string, language: Language) =>
  requestSigningIn<void>('POST /auth/magic-link', { data: { email, language } });

export async function signIn(proof: SignInProof) {
  const session = await requestSigningIn('POST /auth/verify', { data: proof, answer: Session });
  const sameUser = queryClient.getQueryData<Me>(keys.me)?.user.id === session.userId;
  await replaceSession(session);
  // Screenshots stay: merged checks still need theirs, and the rest go once the new History is read.
  await (sameUser ? queryClient.invalidateQueries() : queryClient.resetQueries());
}

/** Leaves nothing of the user on the device. The next call starts a new anonymous one. */
export async function forgetUser() {
  await replaceSession(null);
  forgetMailedAddress();
  await screenshots.removeWhere(() => true);
  void queryClient.resetQueries();
}

export async function signOut() {
  await request('POST /auth/sign-out');
  await forgetUser();
}

export async function deleteAccount() {
  await request('DELETE /account');
  await forgetUser();
}
