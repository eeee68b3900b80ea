import type { Language } from '@contract';
import { Platform } from 'react-native';

const ownOrigin = Platform.OS === 'web' ? window.location.origin : '';

/** Empty only in a phone build that was given no server. */
export const serverUrl = (process.env.EXPO_PUBLIC_API_URL || ownOrigin).replace(/\/$/, '');

export const legalUrl = (page: 'terms' | 'privacy', language: Language) =>
  `${serverUrl}/legal/${page}?lang=${language}`;
