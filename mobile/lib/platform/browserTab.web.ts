import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';

/** Names the browser's tab after the screen in front. */
export function useTabTitle(title: string) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) document.title = t('common.pageTitle', { title });
  }, [isFocused, title]);
}

/** Has the browser ask before the tab is closed or reloaded. */
export function useCloseWarning(active: boolean) {
  useEffect(() => {
    if (!active) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}
