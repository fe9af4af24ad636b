import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseWarning } from '@/lib/platform/browserTab';
import { ConfirmSheet } from './ConfirmSheet';

const mountedGuards = new Set<() => void>();

/** Leaves a screen without its question, once the form is saved or deleted. */
export function leaveUnguarded(leave: () => void) {
  mountedGuards.forEach((release) => release());
  leave();
}

type Props = { when: boolean };

/** Asks before Back, a swipe or a closing tab throws away what was typed. */
export function UnsavedGuard({ when }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  useEffect(() => {
    // An editor may open a second one above it. Saving that one leaves the first guarded.
    const release = () => {
      released.current = navigation.isFocused();
    };
    mountedGuards.add(release);
    return () => void mountedGuards.delete(release);
  }, [navigation]);

  useCloseWarning(when);
  usePreventRemove(when, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return (
    <ConfirmSheet
      open={held !== null}
      onClose={() => setHeld(null)}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keep')}
      destructive
      onConfirm={() => {
        setHeld(null);
        if (held) navigation.dispatch(held);
      }}
    />
  );
}
