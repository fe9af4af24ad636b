import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { QueryView } from '@/components/ui/QueryView';
import { useOnline } from '@/lib/data/useOnline';
import { BareScreen } from './BareScreen';
import type * as Screens from './deferredScreens';

// `React.lazy` would remember a failed download for good, and flash its fallback for each screen.
const useDeferredScreens = create<{ data: typeof Screens | undefined; error: unknown }>(() => ({
  data: undefined,
  error: null,
}));

export function loadDeferredScreens() {
  if (useDeferredScreens.getState().data) return;
  import('./deferredScreens').then(
    (data) => useDeferredScreens.setState({ data, error: null }),
    (error: unknown) => useDeferredScreens.setState({ error }),
  );
}

/** A route for a screen that start-up does not wait for. */
export function lazyScreen(name: keyof typeof Screens) {
  return function LazyScreen() {
    const { data, error } = useDeferredScreens();
    const online = useOnline();
    useEffect(() => loadDeferredScreens(), [online]);

    const Screen: ComponentType | undefined = data?.[name];
    if (Screen) return <Screen />;
    return (
      <BareScreen>
        <QueryView query={{ data, error, refetch: loadDeferredScreens }} />
      </BareScreen>
    );
  };
}
