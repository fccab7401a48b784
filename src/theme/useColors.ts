import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './colors';

/** For colour props that take no class name, as in charts and SVG. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
