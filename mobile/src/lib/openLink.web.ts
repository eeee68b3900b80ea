/** In a new tab: expo-linking would replace the app, and what was typed in it. */
export const openLink = (url: string) => void window.open(url, '_blank', 'noopener,noreferrer');
