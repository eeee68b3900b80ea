import { findLink, MAX_PASTE_LENGTH } from '@contract';
import { create } from 'zustand';
import { Failure, type Attempt, type CheckInput } from '@/api';
import {
  discardPicture,
  interruptedPick,
  pickPicture,
  preparePicked,
  preparePicture,
  type Picture,
  type PictureSource,
} from '@/features/picture';

interface Draft {
  text: string;
  /** When there is one, it is the input, and the text only waits in case it is removed. */
  picture: Picture | null;
  preparing: boolean;
  /** Why the input cannot be checked. */
  linkProblem: Failure | 'nothing_to_paste' | null;
  pictureProblem: Failure | null;
  denied: PictureSource | null;
  /** Set to put the cursor in the link field. */
  wantsCursor: boolean;
  /** What to check once the paywall is passed. */
  waiting: CheckInput | null;
  /** The latest check sent, until its verdict has been shown. */
  attempt: Attempt | null;
}

const untroubled = { linkProblem: null, pictureProblem: null, denied: null };
const empty: Draft = {
  text: '',
  picture: null,
  preparing: false,
  wantsCursor: false,
  waiting: null,
  attempt: null,
  ...untroubled,
};

export const useDraft = create<Draft>(() => empty);

export const typeText = (text: string) => useDraft.setState({ text, ...untroubled });

export function setPicture(picture: Picture | null) {
  const old = useDraft.getState().picture;
  useDraft.setState({ picture, ...untroubled });
  if (old) discardPicture(old, picture);
}

export function switchToLink() {
  setPicture(null);
  useDraft.setState({ wantsCursor: true });
}

export function clearDraft() {
  setPicture(null);
  useDraft.setState(empty);
}

/** For pasted or shared text: the field gets just the link, without the sentence around it. */
export function receiveText(whole: string) {
  const text = whole.slice(0, MAX_PASTE_LENGTH);
  const link = findLink(text);
  setPicture(null);
  useDraft.setState(
    link.ok
      ? { text: link.url }
      : { text, linkProblem: new Failure('invalid_link', { reason: link.reason }) },
  );
}

async function receivePicture(preparing: Promise<Picture>) {
  useDraft.setState({ preparing: true });
  try {
    setPicture(await preparing);
  } catch (error) {
    useDraft.setState({ ...untroubled, pictureProblem: error as Failure });
  } finally {
    useDraft.setState({ preparing: false });
  }
}

export const receiveSharedPicture = (uri: string, mimeType?: string) =>
  receivePicture(preparePicture(uri, mimeType));

export async function choosePicture(source: PictureSource) {
  try {
    const picked = await pickPicture(source);
    if (picked === 'denied') useDraft.setState({ ...untroubled, denied: source });
    else if (picked !== 'dismissed') await receivePicture(preparePicked(picked));
  } catch {
    useDraft.setState({ ...untroubled, pictureProblem: new Failure('invalid_image') });
  }
}

export async function resumeInterruptedPick() {
  const picked = await interruptedPick().catch(() => undefined);
  if (picked) await receivePicture(preparePicked(picked));
}
