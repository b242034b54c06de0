import Ionicons from '@expo/vector-icons/Ionicons';
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/components/hooks/use-look';
import { TAB_BAR_HEIGHT, TYPEFACE } from '@/constants/tokens';

const TAB_ITEMS = [
  { name: 'index', title: 'Calculator', icon: 'calculator-outline' },
  { name: 'tools', title: 'Tools', icon: 'grid-outline' },
  { name: 'settings', title: 'Settings', icon: 'settings-outline' },
] as const;

export default function TabsLayout() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.textFaint,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: TYPEFACE.bold, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, borderColor: palette.hairline, backgroundColor: palette.bar },
      }}
    >
      {TAB_ITEMS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Ionicons aria-hidden name={icon} size={22} color={focused ? palette.accent : palette.textFaint} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
