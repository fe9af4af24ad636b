import type { HapticKind } from './haptics';

const PATTERNS = { success: [30], warning: [30, 80, 30], error: [50, 60, 50, 60, 50] };

export function haptic(kind: HapticKind) {
  // Browsers refuse, and log an error, until the person has touched the page.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PATTERNS[kind]);
}
