import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { onFront } from '@/services/ticker';

/** Asks for the camera, and after a refusal looks again when the user comes back from Settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, , recheck] = useCameraPermissions({ request: true });
  const access = permission ? (permission.granted ? 'granted' : 'denied') : 'asking';
  useEffect(() => {
    if (access === 'denied') return onFront(() => void recheck().catch(() => undefined));
  }, [access, recheck]);
  return access;
}
