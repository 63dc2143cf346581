import type { Clock } from '../../platform/clock';

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Returns the retry delay after failureCount failures: 5 s, doubled each time, capped at 2 min. */
function getRetryDelayMs(failureCount: number): number {
  return Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

export interface StepContext {
  /** Aborts when the loop stops. The step must write nothing after that. */
  signal: AbortSignal;
  isRetry: boolean;
}

interface SyncLoopOptions {
  clock: Clock;
  /** Resolves to the delay before the next run, or to null to wait for a request. */
  runStep(context: StepContext): Promise<number | null>;
  onSuccess(hasRecovered: boolean): void;
  onFailure(error: unknown): void;
}

/** Repeats one step, never concurrently, and retries a failed step with backoff. */
export class SyncLoop {
  private readonly abortController = new AbortController();
  private hasFailed = false;
  private failureCount = 0;
  private currentRun: Promise<void> | null = null;
  private nextRun: Promise<void> | null = null;
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly options: SyncLoopOptions) {}

  /** Returns whether the last finished step failed. */
  isFailing(): boolean {
    return this.hasFailed;
  }

  isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  /** Runs the step, unless the loop is waiting to retry it. */
  requestRun(): void {
    if (!this.hasFailed) {
      this.startRun();
    }
  }

  /** Resets the backoff and runs the step. Resolves when that run ends, even if it fails. */
  forceRun(): Promise<void> {
    this.failureCount = 0;
    return this.startRun();
  }

  /** Runs the step now if the loop is waiting to retry it. */
  skipRetryDelay(): void {
    if (this.hasFailed) {
      this.failureCount = 0;
      if (!this.currentRun) {
        this.startRun();
      }
    }
  }

  stopLoop(): void {
    this.cancelTimer?.();
    this.abortController.abort();
  }

  private startRun(): Promise<void> {
    if (this.currentRun) {
      this.nextRun ??= this.currentRun.then(() => {
        this.nextRun = null;
        return this.startRun();
      });
      return this.nextRun;
    }
    this.cancelTimer?.();
    // The step starts in a microtask, so that it adds no time to the caller.
    this.currentRun = Promise.resolve()
      .then(() => this.runAndSchedule())
      .finally(() => {
        this.currentRun = null;
      });
    return this.currentRun;
  }

  private async runAndSchedule(): Promise<void> {
    const { signal } = this.abortController;
    const isRetry = this.hasFailed;
    if (signal.aborted) {
      return;
    }
    try {
      const delayMs = await this.options.runStep({ signal, isRetry });
      if (!signal.aborted) {
        this.hasFailed = false;
        this.failureCount = 0;
        this.scheduleRun(delayMs);
        this.options.onSuccess(isRetry);
      }
    } catch (error) {
      if (!signal.aborted) {
        this.hasFailed = true;
        this.failureCount += 1;
        this.scheduleRun(getRetryDelayMs(this.failureCount));
        this.options.onFailure(error);
      }
    }
  }

  private scheduleRun(delayMs: number | null): void {
    if (delayMs !== null) {
      const { clock } = this.options;
      this.cancelTimer = clock.startTimer(() => this.startRun(), delayMs);
    }
  }
}
