import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export type HapticKind = keyof typeof FEEDBACK;

export function haptic(kind: HapticKind) {
  void notificationAsync(FEEDBACK[kind]);
}
