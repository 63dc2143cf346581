import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { usePermission } from '../../hooks/use-event-view';
import { useScannerState } from '../../hooks/use-scanner-state';
import { useEventServices } from '../../hooks/use-services';
import type { ScanMode } from '../../services/check-in/scan-ticket';
import { SCAN_MODE_FILLS } from './scan-mode-fills';

export function ScanModeControl() {
  const { t } = useTranslation();
  const { scanner } = useEventServices();
  const activeMode = useScannerState('mode');
  const canCheckOut = usePermission('checkOut');
  const modes: ScanMode[] = canCheckOut
    ? ['check_in', 'check_out', 'look_up']
    : ['check_in', 'look_up'];
  const isModePermitted = modes.includes(activeMode);

  useEffect(() => {
    if (!isModePermitted) {
      scanner.setMode('check_in');
    }
  }, [isModePermitted, scanner]);

  return (
    <SegmentedControl
      options={modes.map(mode => ({
        value: mode,
        label: t(`scanner.modes.${mode}`),
      }))}
      value={activeMode}
      selectedFill={SCAN_MODE_FILLS[activeMode]}
      onChange={mode => scanner.setMode(mode)}
    />
  );
}
