import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import { BlankSlate } from '@/components/content/BlankSlate';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Dialog } from '@/components/overlays/Dialog';

export function CameraDenied({ onPick }: { onPick: () => void }) {
  const [isExplaining, setExplaining] = useState(false);
  const close = () => setExplaining(false);
  // A page cannot open the browser's settings.
  const openSettings = () => (Platform.OS === 'web' ? setExplaining(true) : Linking.openSettings());
  return (
    <BlankSlate
      icon="videocam-off-outline"
      title="Camera access is off"
      hint="Scan needs the camera to photograph a problem. Allow it in Settings, or use a photo from your library."
    >
      <ButtonRow>
        <Button kind="soft" icon="settings-outline" label="Open Settings" onPress={openSettings} />
        <Button kind="soft" icon="images-outline" label="Library" onPress={onPick} />
      </ButtonRow>
      {isExplaining && (
        <Dialog title="Allow the camera" onClose={close}>
          <Txt tone="textSoft">
            Open the site’s settings from the icon beside the browser’s address bar, allow the camera, and reload the
            page.
          </Txt>
          <Button label="OK" onPress={close} />
        </Dialog>
      )}
    </BlankSlate>
  );
}
