import { Session, type AnonymousRequest } from '@contract';
import { create } from 'zustand';
import { sessionStore } from '@/storage/sessionStore';
import { failedWith, Failure } from './failure';
import { send } from './http';
import { usedWeek } from './usedWeek';

interface Credentials extends Session {
  /** The server refused this session for good. Only the shopper decides what replaces it. */
  ended?: boolean;
  /** Sign-in mail is bound to the session that asked for it, so an ended one borrows another. */
  borrowedToken?: string;
}

export const useSessionEnded = create<boolean>(() => false);

// Read for every call, since on the web another tab may have signed in.
async function stored(): Promise<Credentials | null> {
  const secret = await sessionStore.read();
  const credentials = secret ? (JSON.parse(secret) as Credentials) : null;
  useSessionEnded.setState(credentials?.ended ?? false);
  return credentials;
}

async function store(credentials: Credentials | null) {
  await (credentials ? sessionStore.write(JSON.stringify(credentials)) : sessionStore.clear());
  useSessionEnded.setState(credentials?.ended ?? false);
}

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, so that parallel calls share one sign-up or one renewal. */
function inTurn<Result>(change: (current: Credentials | null) => Promise<Result>): Promise<Result> {
  const result = lastChange.then(stored).then(change);
  lastChange = result.catch(() => undefined);
  return result;
}

function signUp() {
  const data: AnonymousRequest = { freeCheckUsedInWeek: usedWeek() };
  return send('POST /auth/anonymous', { data, answer: Session });
}

async function usableToken(current: Credentials | null): Promise<string> {
  if (current?.ended) throw new Failure('unauthorized');
  if (current) return current.token;
  const session = await signUp();
  await store(session);
  return session.token;
}

let opening: Promise<string> | undefined;

/** The session's token; on first launch, after a silent anonymous sign-in that all callers share. */
export const sessionToken = () => (opening ??= inTurn(usableToken).finally(() => (opening = undefined)));

/** The one silent re-authentication after `refused` got a 401. It never changes who the user is. */
export const renewToken = (refused: string) =>
  inTurn(async (current) => {
    if (current?.token !== refused || current.ended) return usableToken(current);
    try {
      const session = await send('POST /auth/refresh', { answer: Session }, refused);
      await store(session);
      return session.token;
    } catch (error) {
      if (failedWith(error, 'unauthorized')) await store({ ...current, ended: true });
      throw error;
    }
  });

export const endSession = (refused: string) =>
  inTurn(async (current) => {
    if (current?.token === refused) await store({ ...current, ended: true });
  });

/** For an ended session, a token that can ask for sign-in mail; otherwise null. */
export const borrowedToken = ({ fresh }: { fresh: boolean }) =>
  inTurn(async (current) => {
    if (!current?.ended) return null;
    if (current.borrowedToken && !fresh) return current.borrowedToken;
    const { token } = await signUp();
    await store({ ...current, borrowedToken: token });
    return token;
  });

/** The token that asked for sign-in mail. An ended one still counts: a sign-in whose answer was lost ends it. */
export const askerToken = () =>
  inTurn(async (current) => (current ? (current.borrowedToken ?? current.token) : usableToken(null)));

export const replaceSession = (session: Session) => inTurn(() => store(session));

/** The next call signs in a new anonymous user. Given a token, any other session stays, and this returns false. */
export const dropSession = (token?: string) =>
  inTurn(async (current) => {
    if (token && current?.token !== token) return false;
    await store(null);
    return true;
  });
