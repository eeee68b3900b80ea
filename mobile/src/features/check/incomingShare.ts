import { findLink, MAX_PASTE_LENGTH } from '@contract';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { goHome } from '@/ui';
import { receiveSharedPicture, receiveText, useDraft } from './draft';

// Not expo-sharing's own hook, which would request the shared link from the shopper's phone.
async function takeShare() {
  if (useDraft.getState().preparing) return;
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;

  // Apps often send a link together with its thumbnail or title; the link says the most, even inside a sentence.
  const valuesOf = (type: string) =>
    payloads.filter(({ shareType }) => shareType === type).map(({ value }) => value);
  const text = valuesOf('url')[0] ?? valuesOf('text').join('\n').slice(0, MAX_PASTE_LENGTH);
  const image = payloads.find(({ shareType }) => shareType === 'image');
  // The picture is copied before the share is cleared, which may end our access to it.
  if (image && !findLink(text).ok) await receiveSharedPicture(image.value, image.mimeType);
  else receiveText(text);
  clearSharedPayloads();
  goHome();
}

/** Puts what another app shared on Home. It never starts a check. */
export function useIncomingShare() {
  useEffect(() => {
    void takeShare();
    const listeners = [
      AppState.addEventListener('change', (state) => state === 'active' && void takeShare()),
      // In split screen the app is already active when the share comes.
      Linking.addEventListener('url', () => void takeShare()),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
}
