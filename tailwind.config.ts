import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { PALETTES, type Palette } from './src/theme/colors';

function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function createColorVariables(palette: Palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--color-${convertToKebabCase(name)}`, value]),
  );
}

const colorNames = Object.keys(PALETTES.light).map(convertToKebabCase);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  theme: {
    extend: {
      colors: Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
      borderRadius: { field: '10px', card: '15px', banner: '20px' },
      fontFamily: {
        poppins: 'Poppins_400Regular',
        'poppins-medium': 'Poppins_500Medium',
        'poppins-semibold': 'Poppins_600SemiBold',
        'poppins-bold': 'Poppins_700Bold',
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
