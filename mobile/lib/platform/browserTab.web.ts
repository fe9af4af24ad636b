import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useIsInView } from '../inView';

/** Names the browser's tab after the screen in front. */
export function useTabTitle(title: string) {
  const isInView = useIsInView();
  useEffect(() => {
    if (isInView) document.title = t('common.pageTitle', { title });
  }, [isInView, title]);
}

/** Has the browser ask before the tab is closed, and hands its Back button to the router. */
export function useCloseWarning(active: boolean) {
  const isInView = useIsInView();
  useEffect(() => {
    if (!active) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    // The browser's own Back replaces the whole navigation state, which no screen can refuse.
    const reroute = (event: NavigateEvent) => {
      const isBack = event.navigationType === 'traverse' && event.userInitiated;
      if (!isInView || !isBack || !event.cancelable || !router.canGoBack()) return;
      event.preventDefault();
      router.back();
    };

    const listening = new AbortController();
    window.addEventListener('beforeunload', warn, { signal: listening.signal });
    window.navigation?.addEventListener('navigate', reroute, { signal: listening.signal });
    return () => listening.abort();
  }, [active, isInView]);
}
