import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera, and after a refusal looks again when the user comes back from Settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, , recheck] = useCameraPermissions({ request: true });
  const access = permission ? (permission.granted ? 'granted' : 'denied') : 'asking';
  useEffect(() => {
    if (access !== 'denied') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') recheck().catch(() => undefined);
    });
    return () => subscription.remove();
  }, [access, recheck]);
  return access;
}
