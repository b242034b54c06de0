import { AppRegistry, NativeModules, Platform } from 'react-native';

import { firstScreenDrawn, reportFirstScreen } from '@/store/first-screen';

const PARTS = Platform.select({
  ios: ['@/widgets/ios/connect-widget', '@/widgets/ios/connect-watch'],
  android: ['@/widgets/android/connect-widget'],
});

test('the widget and the watch load after the first screen, but an Android press has its handler at once', async () => {
  const loaded = [];
  for (const name of [...PARTS, 'zod', 'luxon', 'expo-sqlite', 'expo-widgets', 'react-native-watch-connectivity'])
    jest.doMock(name, () => loaded.push(name) && { connectWidget() {}, connectWatch() {} });
  globalThis.expo.modules.ExpoWidgets = NativeModules.WatchConnectivity = NativeModules.AndroidWidget = {};
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  jest.requireActual('@/widgets/start');
  await new Promise((resolve) => setTimeout(resolve));
  expect(loaded).toEqual([]);
  expect(register).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);

  reportFirstScreen();
  await firstScreenDrawn;
  expect(loaded).toEqual(PARTS);
});
