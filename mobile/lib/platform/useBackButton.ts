import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, Android's Back does this instead of leaving the screen. */
export function useBackButton(onBack: () => void, active = true) {
  const back = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!active) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => back());
    return () => subscription.remove();
  }, [active]);
}
