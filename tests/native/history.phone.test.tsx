import { screen } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { press } from '@/store/calculator';

import { openApp } from './open-app';

// Gestures are recognised natively, so the test reads the drag from which a row would claim one.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => jest.fn(({ children }) => children));

test('on iOS no swipe to the right, which is the way back, is long enough to move a History row', async () => {
  [...'6×7='].forEach((key) => press(key));
  await openApp('/history');
  expect(screen.getByRole('button', { name: 'Delete 6×7' })).toBeTruthy();
  const [{ dragOffsetFromLeft }] = Swipeable.mock.lastCall;
  expect(dragOffsetFromLeft > Dimensions.get('screen').height).toBe(Platform.OS === 'ios');
});
