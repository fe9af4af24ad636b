export { palettes, type ColorName, type Palette } from '@pipfold/domain/look/palettes';

/** Series colours in the order of use. Neighbours differ in hue for colour-blind readers too. */
export const chartColors = {
  light: ['#B0215F', '#1F7FB8', '#B36B00', '#12805C', '#7451C8'],
  dark: ['#F58CB8', '#6FBDF0', '#F3C06A', '#6FD7A8', '#B9A2F5'],
} as const;

/** Colours that stay the same in the dark theme. */
export const fixedColors = { black: '#000000', white: '#FFFFFF', scrim: '#0D080C80' };

/** The higher tiers are metals, so they look the same on every card and in both themes. */
export const tierColors = {
  silver: { fill: '#D9E0E8', ink: '#2C3947' },
  gold: { fill: '#F9DD8B', ink: '#553A00' },
};

export const fonts = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
};

export const radii = { input: 12, panel: 16, card: 20, sheet: 24 };

export const shadows = {
  raised: { boxShadow: '0 1px 3px #1B141A1F' },
  stacked: { boxShadow: '0 -2px 8px #1B141A47' },
  floating: { boxShadow: '0 8px 28px #1B141A33' },
};

/** Text follows the phone's setting up to this many times its usual size. */
export const LARGEST_TEXT_SCALE = 2;

/** The window width from which the channel side is a back office. */
export const WIDE_FROM = 900;
