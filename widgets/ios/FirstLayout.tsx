/** What the widget shows until the app has run once, before which expo-widgets takes no presses. */
import { Text } from '@expo/ui/swift-ui';
import { containerBackground, padding } from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

// This file is bundled with no access to the app's modules, so it spells out the widget's name.
export default createWidget('Calculator', () => {
  'widget';
  return (
    <Text modifiers={[padding(), containerBackground({ type: 'material', material: 'regular' }, 'widget')]}>
      Tap to set up the calculator
    </Text>
  );
});
