import type { Clock } from '../../src/platform/clock';

interface Timer {
  dueAtMs: number;
  callback(): void;
}

/** A clock that moves only when advanceTime is called. A timer of 0 ms runs on the next turn of the event loop. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private timeMs = Date.parse('2027-02-10T15:00:00.000Z')) {}

  getTimeMs = () => this.timeMs;

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueAtMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    if (delayMs === 0) {
      setImmediate(() => this.runTimer(timer));
    }
    return () => {
      this.timers.delete(timer);
    };
  };

  advanceTime(durationMs: number) {
    this.timeMs += durationMs;
    [...this.timers]
      .filter(timer => timer.dueAtMs <= this.timeMs)
      .sort((a, b) => a.dueAtMs - b.dueAtMs)
      .forEach(timer => this.runTimer(timer));
  }

  private runTimer(timer: Timer) {
    if (this.timers.delete(timer)) {
      timer.callback();
    }
  }
}
