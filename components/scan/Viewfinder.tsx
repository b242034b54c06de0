import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/content/Notice';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { VIEWFINDER, type Size } from '@/lib/scan/crop';

import { CropFrame } from './CropFrame';
import { Stage } from './Stage';
import type { Shot } from './use-photo-actions';

interface Props {
  hasAccess: boolean;
  isBusy: boolean;
  onTake: (shoot: () => Promise<Shot>) => void;
  onPick: () => void;
}

/** The live camera with its frame and its buttons. */
export function Viewfinder({ hasAccess, isBusy, onTake, onPick }: Props) {
  const camera = useRef<CameraView>(null);
  const [view, setView] = useState<Size>();
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');

  const shoot = async () => {
    if (!camera.current || !view) throw new Error('The camera is not on screen');
    return { uri: (await camera.current.takePictureAsync()).uri, view };
  };

  return (
    <>
      {state === 'broken' && <Notice text="The camera could not be started. Use a photo from your library." />}
      <Stage isBusy={isBusy} onSize={setView}>
        {hasAccess && (
          <CameraView
            ref={camera}
            facing="back"
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('broken')}
          />
        )}
        <CropFrame crop={VIEWFINDER} />
      </Stage>
      <ButtonRow>
        <Button
          icon="camera-outline"
          label="Take photo"
          disabled={state !== 'ready' || isBusy}
          onPress={() => onTake(shoot)}
        />
        <Button kind="soft" icon="images-outline" label="Library" disabled={isBusy} onPress={onPick} />
      </ButtonRow>
    </>
  );
}
