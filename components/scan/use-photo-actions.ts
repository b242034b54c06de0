import { router } from 'expo-router';
import { useState } from 'react';
import { Dimensions, Platform } from 'react-native';

import { useOneJob } from '@/components/controls/Tap';
import { cropUnderViewfinder, isLandscape, turnCrop, WHOLE, type Size } from '@/lib/scan/crop';
import { unzoomed } from '@/lib/scan/framing';
import { cutOut, openPhoto, pickFromLibrary, turnPhoto } from '@/services/photos';
import { discardPhoto, holdPhoto, type FramedPhoto } from '@/store/framed-photo';
import { addScan, solveScan } from '@/store/scans';

import { solutionRoute } from './routes';

/** A picture from the camera, and the size of the preview in which it was aimed. */
export interface Shot {
  uri: string;
  view: Size;
}

/** What can be done to get a photo, and with it. One action runs at a time; `problem` says how the last one failed. */
export function usePhotoActions() {
  const [problem, setProblem] = useState<string>();
  const [runAlone, isBusy] = useOneJob();

  const run = (failure: string, job: () => Promise<void>) =>
    runAlone(() => {
      setProblem(undefined);
      return job().catch(() => setProblem(failure));
    });

  const discard = () => {
    setProblem(undefined);
    discardPhoto();
  };

  const take = (shoot: () => Promise<Shot>) =>
    run('The photo could not be taken. Try again.', async () => {
      const { uri, view } = await shoot();
      const photo = await openPhoto(uri);
      // Android turns a photo by the phone's tilt, even while the screen stays upright.
      const isTurned = Platform.OS === 'android' && isLandscape(photo) !== isLandscape(Dimensions.get('screen'));
      holdPhoto(photo, unzoomed(cropUnderViewfinder(photo, view, isTurned)));
    });

  const pick = () =>
    run('That file could not be opened as a picture. Choose another, such as a JPEG or a PNG.', async () => {
      const photo = await pickFromLibrary();
      if (photo) holdPhoto(photo, unzoomed(WHOLE));
    });

  const turn = ({ photo, framing }: FramedPhoto) =>
    run('The photo could not be rotated. Try again.', async () =>
      holdPhoto(await turnPhoto(photo), unzoomed(turnCrop(framing.crop))),
    );

  const send = ({ photo, framing }: FramedPhoto) =>
    run(
      'The photo could not be saved, so it was not sent. Check that there is free space, and try again.',
      async () => {
        const scan = await addScan(() => cutOut(photo, framing.crop));
        if (!scan) return;
        void solveScan(scan);
        router.push(solutionRoute(scan));
      },
    );

  return { problem, isBusy, take, pick, turn, send, discard };
}
