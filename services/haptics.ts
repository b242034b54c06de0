import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function feelKeyPress(): void {
  // A phone with no motor still takes the key.
  if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
}
