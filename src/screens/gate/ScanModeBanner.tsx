import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { LogOutIcon, SearchIcon } from '../../constants/icons';
import { useScannerState } from '../../hooks/use-scanner-state';
import { SCAN_MODE_FILLS } from './scan-mode-fills';

/** Warns that scans do not check anyone in. */
export function ScanModeBanner() {
  const { t } = useTranslation();
  const mode = useScannerState('mode');
  if (mode === 'check_in') {
    return null;
  }
  return (
    <Banner
      Icon={mode === 'check_out' ? LogOutIcon : SearchIcon}
      fill={SCAN_MODE_FILLS[mode]}
      text={t(`scanner.modeBanners.${mode}`)}
    />
  );
}
