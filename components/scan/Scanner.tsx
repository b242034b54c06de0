import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/content/Notice';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { useIsOnline } from '@/services/network';
import { discardPhoto, useFramedPhoto } from '@/store/framed-photo';

import { CameraDenied } from './CameraDenied';
import { CannotSend } from './CannotSend';
import { PhotoEditor } from './PhotoEditor';
import { ScanPage } from './ScanPage';
import { useCameraAccess } from './use-camera-access';
import { usePhotoActions } from './use-photo-actions';
import { Viewfinder } from './Viewfinder';

/** Take or pick a photo, frame a problem and send it. The photo stays for as long as this is in the stack. */
export function Scanner() {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const framed = useFramedPhoto((state) => state.framed);
  const { problem, isBusy, take, pick, turn, send, discard } = usePhotoActions();
  useEffect(() => {
    // An app that was closed in Scan has left its photo behind.
    discardPhoto();
    return discardPhoto;
  }, []);

  const sending = (
    <>
      <ButtonRow>
        {!framed && (
          <Button
            kind="soft"
            icon="create-outline"
            label="Type a problem"
            onPress={() => router.push('/tools/scan/type')}
          />
        )}
        <Button
          icon="send-outline"
          label="Send"
          disabled={!framed || !isOnline || isBusy}
          onPress={() => framed && send(framed)}
        />
      </ButtonRow>
      <Txt kind="hint" style={styles.hint}>
        {framed ? 'Zoom in and frame one problem.' : 'Photograph a problem or a whole page.'} Only the framed part goes
        to our server, which does not keep it.
      </Txt>
    </>
  );

  return (
    <ScanPage isFraming={!!framed}>
      <CannotSend />
      {problem && <Notice text={problem} />}
      {framed ? (
        <PhotoEditor {...framed} isBusy={isBusy} onTurn={() => turn(framed)} onDiscard={discard}>
          {sending}
        </PhotoEditor>
      ) : (
        <>
          {access === 'denied' && <CameraDenied onPick={pick} />}
          {access !== 'denied' && isFocused && (
            <Viewfinder hasAccess={access === 'granted'} isBusy={isBusy} onTake={take} onPick={pick} />
          )}
          {sending}
        </>
      )}
    </ScanPage>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
