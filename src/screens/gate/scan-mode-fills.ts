import type { ScanMode } from '../../services/check-in/scan-ticket';
import { FILLS, type Fill } from '../../themes/theme';

export const SCAN_MODE_FILLS: Record<ScanMode, Fill> = {
  check_in: FILLS.green,
  check_out: FILLS.blue,
  look_up: FILLS.violet,
};
