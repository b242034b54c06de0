/** A stand-in for expo-camera, around Expo's own permission hook. */
import { createPermissionHook } from 'expo';
import { useEffect, useImperativeHandle } from 'react';

import { savePicture } from './image-manipulator';

/** `answer` is what the person says when the system asks, which it does once. `scene` is what a photo shows. */
export const camera = { status: 'undetermined', answer: 'granted', scene: undefined };

const getMethod = async () => ({
  status: camera.status,
  granted: camera.status === 'granted',
  canAskAgain: camera.status !== 'denied',
  expires: 'never',
});

export const useCameraPermissions = createPermissionHook({
  getMethod,
  requestMethod() {
    if (camera.status === 'undetermined') camera.status = camera.answer;
    return getMethod();
  },
});

export function CameraView({ ref, onCameraReady }) {
  if (camera.status !== 'granted') throw new Error('The camera was mounted without permission');
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => savePicture('Camera', camera.scene) }));
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return null;
}
