import type { CardTheme } from '@pipfold/domain/channels/model';
import { cardThemes } from '@pipfold/domain/look/cardThemes';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { chartColors, palettes } from './tokens';

const systemScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** One listener serves the whole app, where `useColorScheme` would add one for each icon. */
export const useScheme = create<keyof typeof palettes>((set) => {
  Appearance.addChangeListener(() => set(systemScheme()));
  return systemScheme();
});

export const useColors = () => palettes[useScheme()];

export const useChartColors = () => chartColors[useScheme()];

export const useCardColors = (theme: CardTheme) => cardThemes[useScheme()][theme];
