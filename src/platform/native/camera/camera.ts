import { Platform } from 'react-native';
import { check, PERMISSIONS, RESULTS } from 'react-native-permissions';
import type { Camera } from '../../camera';
import { requestPermission } from '../permissions';
import { CameraView } from './CameraView';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export function createCamera(): Camera {
  // On Android, `check` does not distinguish a refusal from no request.
  let wasRefused = false;

  return {
    CameraView,
    async getPermission() {
      const status = await check(CAMERA_PERMISSION);
      if (status === RESULTS.GRANTED) {
        return 'granted';
      }
      const isRequestable = status === RESULTS.DENIED;
      return isRequestable && !wasRefused ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      wasRefused = !(await requestPermission(CAMERA_PERMISSION));
      return wasRefused ? 'denied' : 'granted';
    },
  };
}
