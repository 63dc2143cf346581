import type { TestServer } from '../support/test-server';
import type { Scheduler } from './scheduler';
import type { SeededRandom } from './seeded-random';

/** Counts actions, faults and outcomes by name. */
export class Totals {
  readonly counts: Record<string, number> = {};

  addCount(name: string, count = 1): void {
    this.counts[name] = (this.counts[name] ?? 0) + count;
  }
}

export interface SimulationContext {
  random: SeededRandom;
  scheduler: Scheduler;
  server: TestServer;
  totals: Totals;
}
