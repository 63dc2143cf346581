import { MINUTE_MS } from '../../domain/durations';
import type { Clock } from '../clock';
import { ApiError } from '../http/api-error';

const MAX_FAILURE_COUNT = 10;
const WINDOW_MS = 15 * MINUTE_MS;

interface AttemptHistory {
  failureTimesMs: number[];
  runningAttempts: Set<Promise<boolean>>;
}

/** Allows each key MAX_FAILURE_COUNT failed password attempts in any WINDOW_MS. */
export class PasswordAttemptLimiter {
  private readonly clock: Clock;
  private readonly histories = new Map<string, AttemptHistory>();

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /**
   * Returns the result of checkPassword, or throws `rate_limited`. Every running
   * attempt may still fail, so one that could exceed the limit waits for them.
   */
  async runAttempt(
    key: string,
    checkPassword: () => Promise<boolean>,
  ): Promise<boolean> {
    const history = this.getHistory(key);
    const { failureTimesMs, runningAttempts } = history;
    if (failureTimesMs.length >= MAX_FAILURE_COUNT) {
      throw this.createLimitError(failureTimesMs[0]);
    }
    if (failureTimesMs.length + runningAttempts.size >= MAX_FAILURE_COUNT) {
      await Promise.allSettled(runningAttempts);
      return this.runAttempt(key, checkPassword);
    }

    const attempt = checkPassword();
    runningAttempts.add(attempt);
    try {
      const isCorrect = await attempt;
      if (!isCorrect) {
        history.failureTimesMs.push(this.clock.getTimeMs());
      }
      return isCorrect;
    } finally {
      runningAttempts.delete(attempt);
    }
  }

  /** Frees the keys that have no recent failure and no running attempt. */
  removeExpiredHistories(): void {
    for (const key of this.histories.keys()) {
      const { failureTimesMs, runningAttempts } = this.getHistory(key);
      if (failureTimesMs.length + runningAttempts.size === 0) {
        this.histories.delete(key);
      }
    }
  }

  private getHistory(key: string): AttemptHistory {
    const history: AttemptHistory = this.histories.get(key) ?? {
      failureTimesMs: [],
      runningAttempts: new Set(),
    };
    const windowStartMs = this.clock.getTimeMs() - WINDOW_MS;
    history.failureTimesMs = history.failureTimesMs.filter(
      timeMs => timeMs > windowStartMs,
    );
    this.histories.set(key, history);
    return history;
  }

  private createLimitError(oldestFailureTimeMs: number): ApiError {
    const delayMs = oldestFailureTimeMs + WINDOW_MS - this.clock.getTimeMs();
    const retryAfterSeconds = Math.ceil(delayMs / 1000);
    return new ApiError(
      'rate_limited',
      `${MAX_FAILURE_COUNT} failed password attempts; retry after ${retryAfterSeconds} s`,
      { retryAfterSeconds },
    );
  }
}
