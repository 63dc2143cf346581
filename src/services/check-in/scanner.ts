import { EventEmitter } from 'eventemitter3';
import type { Session } from '../../../domain/schemas/event';
import type { Clock } from '../../platform/clock';
import type { LatencyRecorder } from '../diagnostics/diagnostics-reporter';
import type { Conflict } from '../sync/conflicts';
import type { CheckInDependencies } from './check-in-service';
import { ScanDebouncer } from './scan-debouncer';
import { scanTicket, type ScanMode, type ScanResult } from './scan-ticket';

const OVERLAY_DURATION_MS = 1_500;
const CONFLICT_WINDOW_MS = 10_000;

type ScanSource = 'camera' | 'hardware';

export interface ScannerState {
  mode: ScanMode;
  lastResult: ScanResult | null;
  isOverlayVisible: boolean;
}

interface ScannerDependencies extends CheckInDependencies {
  clock: Clock;
  latencyRecorder: LatencyRecorder;
}

interface ScannerEvents {
  changed: [];
  resultShown: [result: ScanResult];
}

/** The state of the Scanner screen: its mode, its last result and the overlay. */
export class Scanner extends EventEmitter<ScannerEvents> {
  private readonly debouncer: ScanDebouncer;
  private state: ScannerState = {
    mode: 'check_in',
    lastResult: null,
    isOverlayVisible: false,
  };
  private isFocused = false;
  private lastScanAtMs = 0;
  private cancelOverlayTimer: (() => void) | null = null;

  constructor(private readonly dependencies: ScannerDependencies) {
    super();
    this.debouncer = new ScanDebouncer(dependencies.clock);
  }

  getState(): ScannerState {
    return this.state;
  }

  setMode(mode: ScanMode): void {
    this.updateState({ mode });
  }

  setFocused(isFocused: boolean): void {
    this.isFocused = isFocused;
  }

  /** The camera pauses during an overlay. A hardware scan is deliberate, so it replaces the overlay. */
  handleCode(scannedText: string, source: ScanSource, session: Session): void {
    const { clock, latencyRecorder } = this.dependencies;
    if (source === 'camera' && this.state.isOverlayVisible) {
      return;
    }
    if (!this.debouncer.acceptCode(scannedText)) {
      return;
    }
    this.lastScanAtMs = clock.getTimeMs();
    this.showResult(this.decideScan(scannedText, session));
    latencyRecorder.recordLatency(
      'scan',
      clock.getTimeMs() - this.lastScanAtMs,
    );
  }

  /**
   * Replaces the result of the conflicting scan, but only if that scan is the
   * latest and under 10 s old, so that the wrong guest is not stopped. Returns
   * whether the conflict was shown.
   */
  showConflict({ checkInId, originalCheckIn, reason }: Conflict): boolean {
    const { lastResult } = this.state;
    const ageMs = this.dependencies.clock.getTimeMs() - this.lastScanAtMs;
    if (lastResult?.status !== 'valid' || lastResult.checkInId !== checkInId) {
      return false;
    }
    if (!this.isFocused || ageMs >= CONFLICT_WINDOW_MS) {
      return false;
    }
    const { ticket } = lastResult;
    if (originalCheckIn) {
      this.showResult({ status: 'duplicate', ticket, originalCheckIn });
      return true;
    }
    if (reason === 'cancelled' || reason === 'not_valid_for_session') {
      this.showResult({ status: 'invalid', ticket, reason });
      return true;
    }
    return false;
  }

  dismissOverlay(): void {
    this.cancelOverlayTimer?.();
    this.updateState({ isOverlayVisible: false });
  }

  private decideScan(scannedText: string, session: Session): ScanResult {
    try {
      return scanTicket(
        this.dependencies,
        scannedText,
        session,
        this.state.mode,
      );
    } catch {
      return { status: 'storage_error' };
    }
  }

  private showResult(result: ScanResult): void {
    this.cancelOverlayTimer?.();
    this.cancelOverlayTimer = this.dependencies.clock.startTimer(
      () => this.dismissOverlay(),
      OVERLAY_DURATION_MS,
    );
    this.updateState({
      lastResult: result,
      isOverlayVisible: result.status !== 'found',
    });
    this.emit('resultShown', result);
  }

  private updateState(changes: Partial<ScannerState>): void {
    this.state = { ...this.state, ...changes };
    this.emit('changed');
  }
}
