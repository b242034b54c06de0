import type { Framing } from '@/lib/scan/framing';
import { deleteScratchFiles } from '@/services/files';
import type { Photo } from '@/services/photos';

import { createStore } from './create-store';

export interface FramedPhoto {
  photo: Photo;
  framing: Framing;
}

/** The whole photo. It outlasts a scan, so that it can be framed again for the same problem or the next. */
export const useFramedPhoto = createStore<{ framed?: FramedPhoto }>({});

export const holdPhoto = (photo: Photo, framing: Framing) => useFramedPhoto.setState({ framed: { photo, framing } });

export const reframe = (change: (framing: Framing) => Framing) =>
  useFramedPhoto.setState(({ framed }) => ({ framed: framed && { ...framed, framing: change(framed.framing) } }));

export function discardPhoto(): void {
  useFramedPhoto.setState({ framed: undefined });
  // What cannot be removed now is removed the next time.
  deleteScratchFiles().catch(() => undefined);
}
