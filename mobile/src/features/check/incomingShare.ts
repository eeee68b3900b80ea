import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import { goHome } from '@/ui';
import { receivePicture, receiveText, useDraft } from './draft';

// Not expo-sharing's own hook, which would request the shared link from the shopper's phone.
async function takeShare() {
  if (useDraft.getState().preparing) return;
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;

  // Apps often send a link together with its thumbnail or title; the link says the most.
  const link = payloads.find(({ shareType }) => shareType === 'url');
  const image = payloads.find(({ shareType }) => shareType === 'image');
  // The picture is copied before the share is cleared, which may end our access to it.
  if (image && !link) await receivePicture(image.value, image.mimeType);
  else receiveText(link?.value ?? payloads.map(({ value }) => value).join('\n'));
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
