import { failedBecause, failedWith } from './failure';
import { forgetUser, useAccountWasDeleted } from './forgetUser';
import { send, type Call, type Route } from './http';
import { borrowedToken, endSession, renewToken, sessionToken } from './session';

/** Calls the API as the current user: `request('GET /me', { answer: Me })`. Throws only `Failure`s. */
export async function request<Answer = void>(route: Route, call: Call<Answer> = {}): Promise<Answer> {
  const token = await sessionToken();
  try {
    return await send(route, call, token);
  } catch (error) {
    if (!failedWith(error, 'unauthorized')) throw error;
    if (failedBecause(error, 'account_deleted')) {
      if (await forgetUser(token)) useAccountWasDeleted.setState(true);
      throw error;
    }
  }
  const renewed = await renewToken(token);
  try {
    return await send(route, call, renewed);
  } catch (error) {
    if (failedWith(error, 'unauthorized')) await endSession(renewed);
    throw error;
  }
}

/** Like `request`, but it also works once the session has ended. */
export async function requestEvenIfEnded<Answer>(
  route: Route,
  call: Call<Answer>,
  fresh = false,
): Promise<Answer> {
  const token = await borrowedToken({ fresh });
  try {
    return await (token ? send(route, call, token) : request(route, call));
  } catch (error) {
    if (fresh || !failedWith(error, 'unauthorized')) throw error;
    return requestEvenIfEnded(route, call, true);
  }
}
