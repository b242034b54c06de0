import Ionicons from '@expo/vector-icons/Ionicons';
import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { Panel, paintPanel } from '@/components/Panel';
import { Frame } from '@/components/Frame';
import { IconRow } from '@/components/IconRow';
import { Notice } from '@/components/Notice';
import { describePremium } from '@/components/paywall/describe-premium';
import { DeleteAllData } from '@/components/settings/DeleteAllData';
import { NumberSettings } from '@/components/settings/NumberSettings';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { Txt } from '@/components/Txt';
import { useLook } from '@/components/use-look';
import { PRESSED } from '@/constants/tokens';
import { useEntitlement, usePremium } from '@/store/premium';
import { useSettings } from '@/store/settings';

export default function SettingsRoute() {
  const [{ card }, palette] = useLook(paintPanel);
  const isUnsaved = useSettings((settings) => settings.isUnsaved);
  const { entitlement } = useEntitlement();
  const premium = usePremium();
  return (
    <Frame isTab title="Settings">
      {isUnsaved && <Notice text="Settings are not being saved. If the app is open twice, close the other one." />}
      <Pressable
        role="button"
        onPress={() => router.navigate('/paywall')}
        style={({ pressed }) => [card, pressed && PRESSED]}
      >
        <IconRow
          icon="star-outline"
          color={palette.accent}
          name="Premium"
          hint={entitlement && describePremium(entitlement, premium)}
        >
          <Ionicons aria-hidden name="chevron-forward" size={18} color={palette.textSoft} />
        </IconRow>
      </Pressable>
      <Txt kind="caption">Theme</Txt>
      <Panel>
        <ThemePicker />
      </Panel>
      <Txt kind="caption">Numbers</Txt>
      <Panel>
        <NumberSettings />
      </Panel>
      <Txt kind="caption">Your data</Txt>
      <Panel>
        <Txt kind="hint">
          There are no ads and no accounts. Your data stays on this device, apart from photos that you send to Scan.
        </Txt>
        <DeleteAllData />
      </Panel>
    </Frame>
  );
}
