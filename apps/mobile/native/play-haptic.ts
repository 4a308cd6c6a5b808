import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export function playHaptic(kind: 'impact' | 'success'): void {
  if (kind === 'impact') void impactAsync(ImpactFeedbackStyle.Light);
  else void notificationAsync(NotificationFeedbackType.Success);
}
