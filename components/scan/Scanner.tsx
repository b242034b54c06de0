import { router, Stack, useIsFocused } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Frame } from '@/components/Frame';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Txt } from '@/components/Txt';
import { usePalette } from '@/components/use-look';
import { SPACE } from '@/constants/tokens';
import { useIsOnline } from '@/services/network';

import { CameraDenied } from './CameraDenied';
import { Cropper } from './Cropper';
import { OfflineNotice } from './OfflineNotice';
import { useCameraAccess } from './use-camera-access';
import { useDraft } from './use-draft';
import { Viewfinder } from './Viewfinder';

/** The Scan screen: take or pick a photo, frame the problem, send it. */
export function Scanner() {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const { draft, problem, isBusy, take, pick, turn, send, discard, setCrop } = useDraft();

  const pastScans = (
    <IconButton
      icon="time-outline"
      spoken="Past scans"
      color={palette.accent}
      fill={palette.accentTint}
      onPress={() => router.push('/tools/scan/past')}
    />
  );
  const sending = (
    <>
      <Button icon="send-outline" label="Send" disabled={!draft || !isOnline || isBusy} onPress={send} />
      <Txt kind="hint" style={styles.hint}>
        {draft ? 'Drag the corners around one problem.' : 'Photograph one printed problem.'} The part of the photo
        inside the frame goes to our server, which does not keep it.
      </Txt>
    </>
  );

  // Neither a scroll nor a swipe back may take a drag from the frame.
  return (
    <Frame title="Scan" action={pastScans} scrolls={!draft}>
      <Stack.Screen options={{ gestureEnabled: !draft }} />
      {isOnline === false && <OfflineNotice />}
      {problem && <Notice text={problem} />}
      {draft ? (
        <>
          <Cropper {...draft} isBusy={isBusy} onCrop={setCrop} />
          <ScrollView style={styles.controls} contentContainerStyle={styles.spaced}>
            <ButtonRow>
              <Button kind="soft" icon="close-outline" label="Discard" disabled={isBusy} onPress={discard} />
              <Button kind="soft" icon="refresh-outline" label="Rotate" disabled={isBusy} onPress={turn} />
            </ButtonRow>
            {sending}
          </ScrollView>
        </>
      ) : (
        <>
          {access === 'denied' && <CameraDenied onPick={pick} />}
          {access !== 'denied' && isFocused && (
            <Viewfinder hasAccess={access === 'granted'} isBusy={isBusy} onTake={take} onPick={pick} />
          )}
          {sending}
        </>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0 },
  spaced: { gap: SPACE.m },
  hint: { textAlign: 'center' },
});
