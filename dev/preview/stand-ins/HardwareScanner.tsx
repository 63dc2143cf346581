import { useEffect } from 'react';
import type { HardwareScannerProps } from '../../../src/platform/hardware-scanner';
import { onDeviceEvent } from '../simulated-device';

export function HardwareScanner({
  isActive,
  onCodeScanned,
}: HardwareScannerProps) {
  useEffect(
    () => (isActive ? onDeviceEvent('hardwareScan', onCodeScanned) : undefined),
    [isActive, onCodeScanned],
  );
  return null;
}
