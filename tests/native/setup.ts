/** Stand-ins for the native modules that jest-expo leaves out. A test may replace one with its own `jest.mock`. */
import 'react-native-gesture-handler/jestSetup';

import { NativeModules } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-gesture-handler listens to shared values, which Reanimated's own mock does not allow.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  const listeners = { addListener() {}, removeListener() {} };
  const useSharedValue = (initial) =>
    new Proxy(mock.useSharedValue(initial), {
      get: (value, name) => (Object.hasOwn(listeners, name) ? listeners : value)[name],
    });
  return { ...mock, useSharedValue };
});

// The date picker's Android dialogs.
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[name] = { open: jest.fn(async () => ({ action: 'dismissedAction' })), dismiss: jest.fn() };
