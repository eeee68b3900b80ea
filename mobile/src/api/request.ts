import { endSession, renewToken, sessionToken } from '@/auth/session';
import { failedWith } from './failure';
import { send, type Call, type Route } from './http';

/** Calls the API as the current user: `request('GET /me', { answer: Me })`. Throws only `Failure`s. */
export async function request<Answer = void>(route: Route, call: Call<Answer> = {}): Promise<Answer> {
  const token = await sessionToken();
  try {
    return await send(route, call, token);
  } catch (error) {
    if (!failedWith(error, 'unauthorized')) throw error;
  }
  const renewed = await renewToken(token);
  try {
    return await send(route, call, renewed);
  } catch (error) {
    if (failedWith(error, 'unauthorized')) await endSession(renewed);
    throw error;
  }
}
