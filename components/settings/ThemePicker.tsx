import Ionicons from '@expo/vector-icons/Ionicons';
import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/use-look';
import { FREE_THEME_ID, THEMES } from '@/constants/themes';
import { CORNER, PRESSED, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { usePremium, useThemeId } from '@/store/premium';
import { changeSettings } from '@/store/settings';

export function ThemePicker() {
  const { scheme, onAccent } = usePalette();
  const premium = usePremium();
  const current = useThemeId();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.swatches}>
      {THEMES.map((theme, index) => {
        const themeId = index + 1;
        const isLocked = !premium && themeId !== FREE_THEME_ID;
        const isCurrent = themeId === current;
        return (
          <Pressable
            key={themeId}
            role="radio"
            aria-label={isLocked ? `${theme.name}, locked` : theme.name}
            aria-checked={isCurrent}
            onPress={() => (isLocked ? router.navigate('/paywall') : !isCurrent && changeSettings({ themeId }))}
            style={({ pressed }) => [styles.swatch, { backgroundColor: theme[scheme].accent }, pressed && PRESSED]}
          >
            {(isLocked || isCurrent) && (
              <Ionicons aria-hidden name={isLocked ? 'lock-closed-outline' : 'checkmark'} size={20} color={onAccent} />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
});
