import { useLocalSearchParams, useNavigation } from 'expo-router';

import { goBack } from '@/components/frame/Header';
import { Paywall } from '@/components/paywall/Paywall';
import { THEMES } from '@/constants/themes';

/** `theme` names the locked theme that was tapped. */
export default function PaywallRoute() {
  const { theme } = useLocalSearchParams<{ theme?: string }>();
  const navigation = useNavigation();
  return (
    <Paywall
      themeId={THEMES.findIndex(({ name }) => name === theme) + 1 || undefined}
      onDone={() => navigation.isFocused() && goBack()}
    />
  );
}
