import { router, useIsFocused } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';

/** Names the browser's tab after the screen in front. */
export function useTabTitle(title: string) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) document.title = t('common.pageTitle', { title });
  }, [isFocused, title]);
}

/** Has the browser ask before the tab is closed, and hands its Back button to the router. */
export function useCloseWarning(active: boolean) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!active) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    // The browser's own Back replaces the whole navigation state, which no screen can refuse.
    const reroute = (event: NavigateEvent) => {
      const isBack = event.navigationType === 'traverse' && event.userInitiated;
      if (!isFocused || !isBack || !event.cancelable || !router.canGoBack()) return;
      event.preventDefault();
      router.back();
    };

    const listening = new AbortController();
    window.addEventListener('beforeunload', warn, { signal: listening.signal });
    window.navigation?.addEventListener('navigate', reroute, { signal: listening.signal });
    return () => listening.abort();
  }, [active, isFocused]);
}
