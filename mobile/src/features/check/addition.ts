import { router } from 'expo-router';
import { create } from 'zustand';
import type { Attempt, Check } from '@/api';
import { discardPicture, pickPicture, preparePicked, type Picture } from '@/features/picture';
import { newAttempt } from './attempt';
import { openCrop } from './crop';

/** The latest screenshot added to a check. It is apart from Home's draft, which it must not disturb. */
export const useAddition = create<{ attempt: Attempt; picture: Picture } | null>(() => null);

function begin(check: Check, picture: Picture) {
  useAddition.setState({ attempt: newAttempt({ parts: picture.parts }, check), picture }, true);
}

/** Has the shopper pick more of the listing, and goes on to the screen that reads it. */
export async function addScreenshot(check: Check): Promise<'denied' | 'dismissed' | 'started'> {
  const picked = await pickPicture('library');
  if (typeof picked === 'string') return picked;

  const picture = await preparePicked(picked);
  if (picture.tooLong) {
    discardPicture(picture, picture);
    openCrop(picture.tooLong, (cropped) => {
      begin(check, cropped);
      router.replace('/adding');
    });
  } else {
    begin(check, picture);
    router.navigate('/adding');
  }
  return 'started';
}
