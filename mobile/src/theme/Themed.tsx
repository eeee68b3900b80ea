import './global.css';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { palettes, usePalette } from './palette';
import tokens from './tokens.json';

const fonts = { DMSans_400Regular, DMSans_500Medium, DMSans_600SemiBold, DMSans_700Bold, ...Ionicons.font };
const paperFonts = configureFonts({ config: { fontFamily: tokens.fonts.medium } });

void SplashScreen.preventAutoHideAsync();

/** Hands our tokens to Paper and the navigator, and holds the splash until the fonts are in. */
export function Themed({ children }: PropsWithChildren) {
  const palette = usePalette();
  const [loaded, fontError] = useFonts(fonts);
  const ready = loaded || fontError !== null;

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  if (!ready) return null;

  const [paper, navigation] =
    palette === palettes.dark ? [MD3DarkTheme, DarkTheme] : [MD3LightTheme, DefaultTheme];
  const paperColors = {
    primary: palette.action,
    surfaceVariant: palette['action-tint'],
    inverseSurface: palette.ink,
    inverseOnSurface: palette.page,
  };
  return (
    <PaperProvider theme={{ ...paper, fonts: paperFonts, colors: { ...paper.colors, ...paperColors } }}>
      <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: palette.page } }}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
