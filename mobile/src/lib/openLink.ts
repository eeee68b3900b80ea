import { openURL } from 'expo-linking';

export const openLink = (url: string) => void openURL(url);
