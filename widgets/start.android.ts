/* eslint-disable @typescript-eslint/no-require-imports -- Expo Go lacks the library, and the first screen comes first. */
import { TurboModuleRegistry } from 'react-native';

import { firstScreenDrawn } from '@/store/first-screen';

const library = (): typeof import('react-native-android-widget') => require('react-native-android-widget');
const widget = (): typeof import('./android/connect-widget') => require('./android/connect-widget');

if (TurboModuleRegistry.get('AndroidWidget')) {
  // A press can start the app with no screen, so its handler cannot wait for one.
  library().registerWidgetTaskHandler((task) => widget().handleTask(task));
  void firstScreenDrawn.then(() => widget().connectWidget());
}
