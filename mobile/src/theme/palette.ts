import { useColorScheme } from 'react-native';
import tokens from './tokens.json';

export type ColorRole = keyof typeof tokens.colors;
export type Palette = Record<ColorRole, string>;

const paletteAt = (index: number) =>
  Object.fromEntries(Object.entries(tokens.colors).map(([role, pair]) => [role, pair[index]])) as Palette;

export const palettes = { light: paletteAt(0), dark: paletteAt(1) };

/** For what a class cannot colour: icons, Skia and other libraries' components. */
export const usePalette = (): Palette => palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
