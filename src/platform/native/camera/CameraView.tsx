import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../camera';
import { selectScannedText } from './select-scanned-text';
import { useQrOutput } from './use-qr-output';

type SessionState = 'starting' | 'running' | 'stopped';

export function CameraView({
  isActive,
  isTorchOn,
  onCodeScanned,
  onUnavailable,
}: CameraViewProps) {
  const [sessionState, setSessionState] = useState<SessionState>('starting');
  const hasTorch = useCameraDevice('back')?.hasTorch;

  const handleCodesScanned = useCallback(
    (scannedTexts: string[]) => {
      const scannedText = selectScannedText(scannedTexts);
      if (scannedText) {
        onCodeScanned(scannedText);
      }
    },
    [onCodeScanned],
  );
  const qrOutput = useQrOutput(handleCodesScanned);

  // After the start, onError also reports harmless errors, such as a superseded torch change.
  function handleError() {
    if (sessionState === 'starting') {
      onUnavailable();
    }
  }

  // Android rejects any torch mode unless the camera is running and has a torch.
  const canSetTorch = hasTorch && isActive && sessionState === 'running';
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[qrOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      orientationSource="interface"
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setSessionState('running')}
      onStopped={() => setSessionState('stopped')}
      onError={handleError}
    />
  );
}
