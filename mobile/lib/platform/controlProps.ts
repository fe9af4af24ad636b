/** Props that tell a screen reader whether a toggle button is on. */
export const toggleState = (on: boolean | undefined): object => ({ 'aria-selected': on });

/** Phones already press whichever control has the keyboard's focus. */
export const pressOnSpace = (_onPress: () => void): object => ({});
