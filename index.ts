import 'expo-router/entry';

import './components/frame/first-screen-assets';
// A widget press or a watch message can start the app with no screen, so this does not wait for one.
import './widgets/start';
