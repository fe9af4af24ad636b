import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { useIsInView } from '../inView';

let usualLevel = 1;
let lastChange = Promise.resolve();

// One change at a time, or a second screen would take the raised level for the usual one.
function enqueue(change: () => Promise<void>) {
  lastChange = lastChange.then(change, change);
}

async function raise() {
  usualLevel = await getBrightnessAsync();
  await setBrightnessAsync(1);
}

const restore = () =>
  Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(usualLevel);

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Lights the screen fully while a code is in front of the person, so that a scanner reads it. */
export function useFullBrightness() {
  const isInView = useIsInView();
  const isActive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

  useEffect(() => {
    if (!isInView || !isActive) return;
    enqueue(raise);
    return () => enqueue(restore);
  }, [isInView, isActive]);
}
