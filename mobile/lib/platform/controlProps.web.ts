import type { KeyboardEvent } from 'react';

export const toggleState = (on: boolean | undefined) => ({ 'aria-pressed': on });

/** React Native for Web gives the space bar to buttons only, not to radios or checkboxes. */
export const pressOnSpace = (onPress: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
