import { useEffect } from 'react';
import { useIsInView } from '../inView';

/** A page cannot set the brightness, but it can keep the screen from dimming. */
export function useFullBrightness() {
  const isInView = useIsInView();

  useEffect(() => {
    if (!isInView || !navigator.wakeLock) return;
    // A browser may refuse, for instance on a low battery. The code still shows.
    const request = navigator.wakeLock.request().catch(() => null);
    return () => void request.then((lock) => lock?.release());
  }, [isInView]);
}
