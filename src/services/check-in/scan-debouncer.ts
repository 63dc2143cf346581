import { normalizeScannedText } from '../../../domain/qr-payload';
import type { Clock } from '../../platform/clock';

const DEBOUNCE_MS = 3_000;

/** Ignores each code for 3 s after it was accepted, whatever the input source. */
export class ScanDebouncer {
  private readonly recentCodes = new Set<string>();

  constructor(private readonly clock: Clock) {}

  /** Returns false if the same code was accepted within the last 3 s. */
  acceptCode(scannedText: string): boolean {
    const code = normalizeScannedText(scannedText);
    if (this.recentCodes.has(code)) {
      return false;
    }
    this.recentCodes.add(code);
    this.clock.startTimer(() => this.recentCodes.delete(code), DEBOUNCE_MS);
    return true;
  }
}
