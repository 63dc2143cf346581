import type { Camera } from '../../../src/platform/camera';
import { getSwitch } from '../simulated-device';
import { CameraView } from './CameraView';

async function getPermission() {
  return getSwitch('hasCameraPermission') ? 'granted' : 'denied';
}

export const camera: Camera = {
  CameraView,
  getPermission,
  requestPermission: getPermission,
};
