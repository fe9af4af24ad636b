import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useFirebaseSession } from '@/lib/session/useFirebaseSession';
import { useUserId } from '@/lib/session/useUser';
import { palettes } from '@/lib/theme/tokens';
import { useScheme } from '@/lib/theme/useColors';
import { useTakeOverFromLaunch } from './Launch';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.page } },
};

/** What every screen stands on. The screens start afresh when the account changes. */
export function RootLayout() {
  const scheme = useScheme();
  const userId = useUserId();
  useTakeOverFromLaunch();
  useFirebaseSession();

  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <StatusBar style="auto" />
      <SheetHost key={userId}>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
      </SheetHost>
      <ToastHost />
    </ThemeProvider>
  );
}
