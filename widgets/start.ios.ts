/* eslint-disable @typescript-eslint/no-require-imports -- Both libraries throw on import in Expo Go. */
import { requireOptionalNativeModule } from 'expo';
import { TurboModuleRegistry } from 'react-native';

if (requireOptionalNativeModule('ExpoWidgets'))
  (require('./ios/connect-widget') as typeof import('./ios/connect-widget')).connectWidget();

if (TurboModuleRegistry.get('WatchConnectivity'))
  (require('./ios/connect-watch') as typeof import('./ios/connect-watch')).connectWatch();
