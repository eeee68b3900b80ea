import { CHECK_TIMEOUT_MS } from '@contract';
import { localFile } from '@/storage/localFile';
import { screenshots } from '@/storage/screenshots';
import { toFailure } from './failure';
import { rereadHistory, saveToHistory } from './history';
import { rereadMe, spendFreeCheck } from './me';
import { pictureNames, pictureOwner } from './pictures';
import { request } from './request';
import { Check } from './schemas';

export interface PictureFile {
  uri: string;
  mimeType: string;
}

export type CheckInput = { url: string } | { parts: PictureFile[] };

/** One input sent for a verdict. Every retry sends the same key, so the server answers it once. */
export interface Attempt {
  key: string;
  input: CheckInput;
  /** The check that these pictures are more of, as it was before them. */
  addTo?: Check;
}

/** Lets the server's own timeout, which is sure to cost nothing, speak first. */
const GRACE_MS = 2000;
/** Time for the server to notice a dropped connection and settle the check one way or the other. */
const SETTLE_MS = 1500;

const partsOf = ({ input }: Attempt) => ('parts' in input ? input.parts : []);

/** The names that the attempt's pictures are kept under, if the first gets that number. */
export const picturesSentBy = (attempt: Attempt, first = attempt.addTo?.pictureCount) =>
  pictureNames(attempt.addTo ? pictureOwner(attempt.addTo) : attempt.key, partsOf(attempt).length, first);

/** A full disk costs only the crop, not the check. */
async function keepPictures(attempt: Attempt, first?: number) {
  const names = picturesSentBy(attempt, first);
  await Promise.allSettled(partsOf(attempt).map(({ uri }, index) => screenshots.keep(names[index]!, uri)));
}

async function bodyOf(input: CheckInput) {
  if ('url' in input) return { data: input };
  const data = new FormData();
  for (const { uri, mimeType } of input.parts)
    data.append('image', await localFile.asFormPart(uri, mimeType));
  return { data, contentType: { 'Content-Type': 'multipart/form-data' } };
}

/** If the check had gained pictures that this device had not heard of, ours have later numbers. */
async function renumberPictures(attempt: Attempt, { pictureCount }: Check) {
  const first = pictureCount - partsOf(attempt).length;
  if (!attempt.addTo || first === attempt.addTo.pictureCount) return;
  const misnumbered = picturesSentBy(attempt);
  await screenshots.removeWhere((name) => misnumbered.includes(name));
  await keepPictures(attempt, first);
}

export async function sendCheck(attempt: Attempt, signal: AbortSignal): Promise<Check> {
  const { key, input, addTo } = attempt;
  try {
    // Kept before they are sent, so that a verdict whose answer gets lost still finds its pictures.
    await keepPictures(attempt);
    const { data, contentType } = await bodyOf(input);
    const check = await request(addTo ? `POST /checks/${addTo.id}/pictures` : 'POST /checks', {
      answer: Check,
      data,
      headers: { ...contentType, 'Idempotency-Key': key },
      timeout: CHECK_TIMEOUT_MS + GRACE_MS,
      signal,
    });
    await renumberPictures(attempt, check);
    if (!addTo && check.countedAgainst === 'free') spendFreeCheck();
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

/** The attempt's verdict, if it has turned up in History. */
export const verdictOf = ({ key, addTo }: Attempt, checks: Check[] = []) =>
  checks.find((check) =>
    addTo ? check.id === addTo.id && check.pictureCount > addTo.pictureCount : check.idempotencyKey === key,
  );
