import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Session } from '../../../domain/schemas/event';
import { useSessionSwitcher } from '../../hooks/use-active-session';
import { useCameraPermission } from '../../hooks/use-camera-permission';
import { useIsVisible } from '../../hooks/use-is-visible';
import { useAdapters, useEventServices } from '../../hooks/use-services';
import { FILLS, SPACING } from '../../themes/theme';
import { CameraProblem } from './CameraProblem';
import { LastResultStrip } from './LastResultStrip';
import { ScanModeBanner } from './ScanModeBanner';
import { ScanModeControl } from './ScanModeControl';
import { ScannerToolbar } from './ScannerToolbar';
import { ScanTarget } from './ScanTarget';
import { useScanFeedback } from './use-scan-feedback';
import { WrongSessionBanner } from './WrongSessionBanner';

interface SessionScannerProps {
  session: Session;
}

/** Reads neither results nor counts, so a scan does not re-render the camera. */
export function SessionScanner({ session }: SessionScannerProps) {
  const { camera, HardwareScanner, systemUi } = useAdapters();
  const { scanner, gateLocationRecorder } = useEventServices();
  const permission = useCameraPermission();
  const isVisible = useIsVisible();
  const { isSwitcherOpen } = useSessionSwitcher();
  // Behind the switcher, the camera would scan for the session that the user is leaving.
  const isCameraActive = isVisible && !isSwitcherOpen;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const hasCamera = permission === 'granted' && !hasCameraFailed;
  useScanFeedback();

  useEffect(() => {
    if (isVisible) {
      scanner.setFocused(true);
      systemUi.setKeepAwake(true);
      return () => {
        scanner.setFocused(false);
        systemUi.setKeepAwake(false);
      };
    }
  }, [isVisible, scanner, systemUi]);

  useEffect(() => {
    // Waits for the camera prompt, because Android shows one prompt at a time.
    if (isVisible && permission !== 'undetermined') {
      gateLocationRecorder.recordLocation(session);
    }
  }, [gateLocationRecorder, isVisible, permission, session]);

  return (
    <>
      <ScanModeBanner />
      <WrongSessionBanner session={session} />
      <View style={styles.body}>
        {hasCamera && (
          <View style={[StyleSheet.absoluteFill, styles.camera]}>
            <camera.CameraView
              isActive={isCameraActive}
              isTorchOn={isTorchOn}
              onCodeScanned={text =>
                scanner.handleCode(text, 'camera', session)
              }
              onUnavailable={() => setHasCameraFailed(true)}
            />
          </View>
        )}
        <ScannerToolbar
          sessionId={session.id}
          hasCamera={hasCamera}
          isTorchOn={isTorchOn}
          onChangeTorch={setIsTorchOn}
        />
        {permission === 'denied' || hasCameraFailed ? (
          <CameraProblem
            isDenied={permission === 'denied'}
            onRetry={() => setHasCameraFailed(false)}
          />
        ) : (
          <ScanTarget />
        )}
        <LastResultStrip />
        <ScanModeControl />
      </View>
      <HardwareScanner
        isActive={isVisible}
        onCodeScanned={text => scanner.handleCode(text, 'hardware', session)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  camera: { backgroundColor: FILLS.black.background },
});
