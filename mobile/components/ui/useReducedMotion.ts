import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the person asked their device for less motion. One listener serves the whole app. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced));
  return false;
});
