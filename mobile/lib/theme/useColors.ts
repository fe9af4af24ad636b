import type { CardTheme } from '@pipfold/domain/channels/model';
import { cardThemes } from '@pipfold/domain/look/cardThemes';
import { useColorScheme } from 'react-native';
import { chartColors, palettes } from './tokens';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = () => palettes[useScheme()];

export const useChartColors = () => chartColors[useScheme()];

export const useCardColors = (theme: CardTheme) => cardThemes[useScheme()][theme];
