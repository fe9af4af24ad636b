import { mapKeys, mapValues } from 'es-toolkit';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';
import { fixedColors, fonts, palettes, radii, type Palette } from './lib/theme/tokens';

const toVariables = (palette: Palette) => mapKeys(palette, (_, name) => `--color-${name}`);

const toPixels = (length: string) =>
  length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length;

export default {
  content: [`${__dirname}/{account,app,channel,components,customer,lib,shell}/**/*.{ts,tsx}`],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  // Colours follow the system through the variables below, so no class needs `dark:`.
  darkMode: 'class',
  // On phones each weight is a font family of its own.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      ...mapValues(palettes.light, (_, name) => `var(--color-${name})`),
      ...fixedColors,
      transparent: 'transparent',
    },
    // In rem, a browser's larger text would widen the gaps too and leave words no room.
    spacing: mapValues(defaultTheme.spacing, toPixels),
    extend: {
      fontFamily: mapValues(fonts, (family) => [family, 'system-ui', 'sans-serif']),
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      maxWidth: { narrow: '600px', wide: '1180px' },
      keyframes: {
        'fade-in': { from: { opacity: '0' } },
        rise: { from: { transform: 'translateY(24px)' } },
      },
      animation: { 'fade-in': 'fade-in 180ms ease-out', rise: 'rise 180ms ease-out' },
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': toVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': toVariables(palettes.dark) },
      });
    }),
  ],
} satisfies Config;
