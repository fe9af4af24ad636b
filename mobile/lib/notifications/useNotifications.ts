import { focusManager, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { callOperation } from '../api/callOperation';
import { useOnline } from '../data/useOnline';
import { useUser } from '../session/useUser';
import { registerDevice } from './registerDevice';
import { isInboxRef, subjectOf } from './subjectOf';
import { watchNotifications } from './system';
import { usePermission } from './usePermission';

function useDeviceRegistration() {
  const { data: user, isFetching } = useUser();
  const { permission } = usePermission();
  const isReady = useOnline() && Boolean(user && permission) && !isFetching;
  const { mutate } = useMutation({ mutationFn: registerDevice });
  const register = useEffectEvent(() => user && mutate(user));

  // Not on each change to the user, or two phones on one account would take turns without end.
  useEffect(() => {
    if (!isReady) return;
    register();
    return focusManager.subscribe((isFocused) => void (isFocused && register()));
  }, [isReady, permission]);
}

function useTapOpensSubject() {
  const { mutate: markRead } = useMutation({
    mutationFn: (refId: string) => callOperation('inbox.markReadAbout', { refId }),
  });

  useEffect(
    () =>
      watchNotifications((data) => {
        if (!isInboxRef(data)) return router.navigate('/inbox');
        router.navigate(subjectOf(data));
        markRead(data.id);
      }),
    [markRead],
  );
}

/** Keeps this device registered and opens what a tapped push is about. Mount it once. */
export function useNotifications() {
  useDeviceRegistration();
  useTapOpensSubject();
}
