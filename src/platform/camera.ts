import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a QR code, so the caller debounces. */
  onCodeScanned(scannedText: string): void;
  /** Called if the device has no back camera or the camera fails to start. */
  onUnavailable(): void;
}

export interface Camera {
  /** Fills its parent with the camera preview. */
  CameraView: ComponentType<CameraViewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
}
