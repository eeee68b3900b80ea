import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { serverUrl } from '@/config';
import { isOnline } from '@/lib/connection';
import { Failure, toFailure } from './failure';

export const http = axios.create({
  baseURL: serverUrl,
  timeout: 12_000,
  transitional: { clarifyTimeoutError: true },
});

if (__DEV__ && process.env.EXPO_PUBLIC_STAND_IN === '1') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a release build drops this branch, and the file with it
  (require('./standIn') as typeof import('./standIn')).installStandIn(http);
}

export interface Call<Answer> extends Omit<AxiosRequestConfig, 'method' | 'url'> {
  /** The contract's schema for the answer; leave it out for a 204. */
  answer?: z.ZodType<Answer>;
}
export type Route = `${'GET' | 'POST' | 'DELETE'} /${string}`;

/** One call, as the holder of `token`. Features use `request`, which looks after the session. */
export async function send<Answer = void>(
  route: Route,
  { answer, headers, ...config }: Call<Answer>,
  token?: string,
): Promise<Answer> {
  if (!http.defaults.baseURL) throw new Failure('no_server');
  if (!isOnline()) throw new Failure('offline');
  const [method, url] = route.split(' ');
  try {
    const { status, data } = await http.request({
      ...config,
      method,
      url,
      headers: {
        // Axios would label an empty POST as a form.
        ...(config.data === undefined && { 'Content-Type': false }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    // A Wi-Fi login page answers 200 to anything, where our server would send JSON or a 204.
    if (answer ? typeof data !== 'object' : status !== 204) throw new Failure('no_connection');
    return answer?.parse(data) as Answer;
  } catch (error) {
    throw toFailure(error);
  }
}

/** Asks even when the phone says that it is offline. Any answer shows that it is not. */
export const serverAnswers = () =>
  http.get('/health', { validateStatus: null }).then(
    () => true,
    () => false,
  );
