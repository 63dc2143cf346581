import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import type { Clock } from '../../src/platform/clock';

interface Task {
  dueAtMs: number;
  callback(): unknown;
}

/**
 * Virtual time. Tasks run one at a time, and each is awaited together with the
 * promise callbacks that it causes, so real I/O cannot change their order.
 */
export class Scheduler implements Clock {
  private timeMs = Date.parse('2027-02-10T15:00:00.000Z');
  /** Ordered by dueAtMs, and then by insertion. */
  private tasks: Task[] = [];

  getTimeMs(): number {
    return this.timeMs;
  }

  startTimer(callback: () => unknown, delayMs: number): () => void {
    const task = { dueAtMs: this.timeMs + delayMs, callback };
    const previousIndex = this.tasks.findLastIndex(
      ({ dueAtMs }) => dueAtMs <= task.dueAtMs,
    );
    this.tasks.splice(previousIndex + 1, 0, task);
    return () => {
      this.tasks = this.tasks.filter(otherTask => otherTask !== task);
    };
  }

  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.timeMs + durationMs;
    await drainMicrotasks();
    while (this.tasks.length > 0 && this.tasks[0].dueAtMs <= endMs) {
      const task = this.tasks.shift()!;
      this.timeMs = task.dueAtMs;
      await task.callback();
      await drainMicrotasks();
    }
    this.timeMs = endMs;
  }
}
