import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { loadDecoder } from './loadDecoder';

/** `blocked` is a refusal that only the system's settings can lift. */
type CameraState = 'starting' | 'ready' | 'denied' | 'blocked' | 'failed';

async function startCamera(ask: () => Promise<PermissionResponse>): Promise<CameraState> {
  try {
    const [permission] = await Promise.all([ask(), loadDecoder()]);
    if (permission.granted) return 'ready';
    return permission.canAskAgain ? 'denied' : 'blocked';
  } catch {
    return 'failed';
  }
}

/** Asks for the camera, and says whether it can be shown. */
export function useCamera() {
  const [state, setState] = useState<CameraState>('starting');
  const [, ask, check] = useCameraPermissions({ get: false });
  useEffect(() => void startCamera(ask).then(setState), [ask]);

  // On the way back from the system's settings.
  useEffect(() => {
    if (state !== 'blocked') return;
    return focusManager.subscribe(
      (isFocused) => void (isFocused && startCamera(check).then(setState)),
    );
  }, [check, state]);

  async function retry() {
    setState('starting');
    const next = await startCamera(ask);
    setState(next);
    if (next === 'blocked') await openSettings();
  }

  return { state, retry: () => void retry(), fail: () => setState('failed') };
}
