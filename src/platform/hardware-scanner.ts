import type { ComponentType } from 'react';

export interface HardwareScannerProps {
  isActive: boolean;
  onCodeScanned(scannedText: string): void;
}

/** An invisible component that receives codes from a scanner that types them, followed by Enter. */
export type HardwareScanner = ComponentType<HardwareScannerProps>;
