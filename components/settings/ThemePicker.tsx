import { router } from 'expo-router';

import { Swatch, Swatches } from '@/components/controls/Swatch';
import { usePalette } from '@/components/hooks/use-look';
import { FREE_THEME_ID, THEMES } from '@/constants/themes';
import { usePremium, useThemeId } from '@/store/premium';
import { changeSettings } from '@/store/settings';

export function ThemePicker() {
  const { scheme } = usePalette();
  const premium = usePremium();
  const current = useThemeId();
  return (
    <Swatches label="Theme">
      {THEMES.map((theme, index) => {
        const themeId = index + 1;
        const isLocked = !premium && themeId !== FREE_THEME_ID;
        const isCurrent = themeId === current;
        return (
          <Swatch
            key={themeId}
            name={isLocked ? `${theme.name}, locked` : theme.name}
            color={theme[scheme].accent}
            isChosen={isCurrent}
            icon={isLocked ? 'lock-closed-outline' : undefined}
            onPress={() =>
              isLocked
                ? router.navigate({ pathname: '/paywall', params: { theme: theme.name } })
                : !isCurrent && changeSettings({ themeId })
            }
          />
        );
      })}
    </Swatches>
  );
}
