import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from '@/lib/theme/tokens';

const FONT_FILES = {
  [fonts.regular]: { uri: IBMPlexSans_400Regular, display: FontDisplay.SWAP },
  [fonts.medium]: { uri: IBMPlexSans_500Medium, display: FontDisplay.SWAP },
  [fonts.semibold]: { uri: IBMPlexSans_600SemiBold, display: FontDisplay.SWAP },
};

/** Loads the fonts, and says whether text can be drawn yet. */
export function useAppFonts() {
  const [loaded, error] = useFonts(FONT_FILES);
  // A browser swaps a font in when it arrives. A phone would keep the one it first drew with.
  return loaded || error !== null || Platform.OS === 'web';
}
