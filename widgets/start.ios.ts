/* eslint-disable @typescript-eslint/no-require-imports -- Expo Go lacks both libraries, and the first screen comes first. */
import { requireOptionalNativeModule } from 'expo';
import { AppState, TurboModuleRegistry } from 'react-native';

import { firstScreenDrawn } from '@/store/first-screen';

const widget = (): typeof import('./ios/connect-widget') => require('./ios/connect-widget');
const watch = (): typeof import('./ios/connect-watch') => require('./ios/connect-watch');

function connect(): void {
  if (requireOptionalNativeModule('ExpoWidgets')) widget().connectWidget();
  if (TurboModuleRegistry.get('WatchConnectivity')) watch().connectWatch();
}

// The watch starts the app in the background, where no screen will be drawn.
if (AppState.currentState === 'background') connect();
else void firstScreenDrawn.then(connect);
