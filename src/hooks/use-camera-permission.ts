import { useEffect, useState } from 'react';
import type { CameraPermission } from '../platform/camera';
import { useAdapters } from './use-services';

/** Requests the camera permission once, and notices a grant made later in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, lifecycle } = useAdapters();
  const [permission, setPermission] =
    useState<CameraPermission>('undetermined');

  useEffect(() => {
    camera
      .getPermission()
      .then(status =>
        status === 'undetermined' ? camera.requestPermission() : status,
      )
      .then(setPermission, () => setPermission('denied'));

    return lifecycle.onForegroundChange(async isInForeground => {
      if (isInForeground && (await camera.getPermission()) === 'granted') {
        setPermission('granted');
      }
    });
  }, [camera, lifecycle]);

  return permission;
}
