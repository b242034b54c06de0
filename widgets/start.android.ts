/* eslint-disable @typescript-eslint/no-require-imports -- The library cannot be used in Expo Go. */
import { TurboModuleRegistry } from 'react-native';

if (TurboModuleRegistry.get('AndroidWidget'))
  (require('./android/connect-widget') as typeof import('./android/connect-widget')).connectWidget();
