import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

function feel(effect: () => Promise<void>): void {
  // A phone with no motor still takes the press.
  if (Platform.OS !== 'web') effect().catch(() => undefined);
}

export const feelKeyPress = () => feel(selectionAsync);
export const feelSuccess = () => feel(() => notificationAsync(NotificationFeedbackType.Success));
