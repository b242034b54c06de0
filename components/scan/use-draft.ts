import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Dimensions, Platform } from 'react-native';

import { cropUnderViewfinder, isLandscape, turnCrop, WHOLE, type Crop, type Size } from '@/lib/scan/crop';
import { deleteScratchFiles } from '@/services/files';
import { cutOut, openPhoto, pickFromLibrary, turnPhoto, type Photo } from '@/services/photos';
import { addScan, solveScan } from '@/store/scans';

export interface Draft {
  photo: Photo;
  crop: Crop;
}

/** A picture from the camera, and the size of the preview in which it was aimed. */
export interface Shot {
  uri: string;
  view: Size;
}

// What cannot be removed now is removed the next time.
const tidyUp = () => void deleteScratchFiles().catch(() => undefined);

/** The photo that is being framed, and what can be done with it. One action runs at a time. */
export function useDraft() {
  const [draft, setDraft] = useState<Draft>();
  const [problem, setProblem] = useState<string>();
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);
  useEffect(tidyUp, []);

  async function run(failure: string, job: () => Promise<void>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setProblem(undefined);
    await job().catch(() => setProblem(failure));
    isRunning.current = false;
    setBusy(false);
  }

  const discard = () => {
    setDraft(undefined);
    setProblem(undefined);
    tidyUp();
  };

  const take = (shoot: () => Promise<Shot>) =>
    run('The photo could not be taken. Try again.', async () => {
      const { uri, view } = await shoot();
      const photo = await openPhoto(uri);
      // Android turns a photo by the phone's tilt, even while the screen stays upright.
      const isTurned = Platform.OS === 'android' && isLandscape(photo) !== isLandscape(Dimensions.get('screen'));
      setDraft({ photo, crop: cropUnderViewfinder(photo, view, isTurned) });
    });

  const pick = () =>
    run('That file could not be opened as a picture. Choose another, such as a JPEG or a PNG.', async () => {
      const uri = await pickFromLibrary();
      if (uri) setDraft({ photo: await openPhoto(uri), crop: WHOLE });
    });

  const turn = () =>
    run('The photo could not be rotated. Try again.', async () => {
      if (draft) setDraft({ photo: await turnPhoto(draft.photo), crop: turnCrop(draft.crop) });
    });

  const send = () =>
    run(
      'The photo could not be saved, so it was not sent. Check that there is free space, and try again.',
      async () => {
        const scan = draft && (await addScan(() => cutOut(draft.photo, draft.crop)));
        if (!scan) return;
        void solveScan(scan);
        router.push({ pathname: '/tools/scan/[id]', params: { id: scan.id } });
        discard();
      },
    );

  const setCrop = (crop: Crop) => setDraft((current) => current && { ...current, crop });

  return { draft, problem, isBusy, take, pick, turn, send, discard, setCrop };
}
