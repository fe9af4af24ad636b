import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { FontDisplay, useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { SessionProvider } from '@/lib/session/SessionProvider';
import { fonts, palettes } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useColors';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [fonts.regular]: { uri: IBMPlexSans_400Regular, display: FontDisplay.SWAP },
  [fonts.medium]: { uri: IBMPlexSans_500Medium, display: FontDisplay.SWAP },
  [fonts.semibold]: { uri: IBMPlexSans_600SemiBold, display: FontDisplay.SWAP },
};

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.page } },
};

/** What every screen stands on: fonts, theme, the session, sheets and toasts. */
export function RootLayout() {
  const scheme = useScheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser swaps a font in when it arrives. A phone would keep the one it first drew with.
  const ready = fontsLoaded || fontError !== null || Platform.OS === 'web';

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <StatusBar style="auto" />
      <SessionProvider>
        <SheetHost>
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
        </SheetHost>
      </SessionProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
