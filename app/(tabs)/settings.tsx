import Ionicons from '@expo/vector-icons/Ionicons';
import { router } from 'expo-router';

import { IconRow } from '@/components/content/IconRow';
import { Notice } from '@/components/content/Notice';
import { Panel, paintPanel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { Tap } from '@/components/controls/Tap';
import { Frame } from '@/components/frame/Frame';
import { useLook } from '@/components/hooks/use-look';
import { describePremium } from '@/components/paywall/describe-premium';
import { DeleteAllData } from '@/components/settings/DeleteAllData';
import { NumberSettings } from '@/components/settings/NumberSettings';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { WhereDataStays } from '@/components/settings/WhereDataStays';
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
      <Tap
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
      </Tap>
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
        <WhereDataStays />
        <DeleteAllData />
      </Panel>
    </Frame>
  );
}
