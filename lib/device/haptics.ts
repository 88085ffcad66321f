import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const onPhone = Platform.OS !== 'web';

export function tapFeedback(): void {
  if (onPhone) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function successFeedback(): void {
  if (onPhone) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
