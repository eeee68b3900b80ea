import { CHECK_TIMEOUT_MS, type Me } from '@contract';
import { localFile } from '@/storage/localFile';
import { screenshots } from '@/storage/screenshots';
import { keys, queryClient } from './cache';
import { toFailure } from './failure';
import { saveToHistory, rereadHistory } from './history';
import { rereadMe } from './me';
import { request } from './request';
import { Check } from './schemas';

export type CheckInput = { url: string } | { image: { uri: string; mimeType: string } };

/** One tap on Check. Every retry sends the same key, so the server answers it once. */
export interface Attempt {
  key: string;
  input: CheckInput;
}

/** Lets the server's own timeout, which is sure to cost nothing, speak first. */
const GRACE_MS = 2000;
/** Time for the server to notice a dropped connection and settle the check one way or the other. */
const SETTLE_MS = 1500;

async function bodyOf({ key, input }: Attempt) {
  if ('url' in input) return { data: input };
  // Kept before it is sent, so that a verdict whose answer gets lost still finds its picture.
  // A full disk costs only the crop, not the check.
  await screenshots.keep(key, input.image.uri).catch(() => undefined);
  const data = new FormData();
  data.append('image', await localFile.asFormPart(input.image.uri, input.image.mimeType));
  return { data, contentType: { 'Content-Type': 'multipart/form-data' } };
}

export async function sendCheck(attempt: Attempt, signal: AbortSignal): Promise<Check> {
  try {
    const { data, contentType } = await bodyOf(attempt);
    const check = await request('POST /checks', {
      answer: Check,
      data,
      headers: { ...contentType, 'Idempotency-Key': attempt.key },
      timeout: CHECK_TIMEOUT_MS + GRACE_MS,
      signal,
    });
    if (check.countedAgainst === 'free') spendFreeCheck();
    void rereadMe();
    await saveToHistory(check);
    return check;
  } catch (error) {
    const reread = () => void Promise.all([rereadMe(), rereadHistory()]);
    reread();
    setTimeout(reread, SETTLE_MS);
    throw toFailure(error);
  }
}

/** Known before /me says so, which matters if the connection drops just now. */
const spendFreeCheck = () =>
  queryClient.setQueryData<Me>(
    keys.me,
    (me) => me && { ...me, quota: { ...me.quota, freeLeft: Math.max(0, me.quota.freeLeft - 1) } },
  );
