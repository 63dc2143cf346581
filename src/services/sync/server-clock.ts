import type { Clock } from '../../platform/clock';
import type { KeyValueStore } from '../../platform/storage';

const OFFSET_KEY = 'offsetMs';

/** A longer round trip means that the app was suspended, so serverTime is stale. */
const MAX_ROUND_TRIP_MS = 30_000;

/** The device clock, corrected by its offset from the last serverTime. */
export class ServerClock {
  private offsetMs: number;
  private lastServerTime: string | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly store: KeyValueStore,
  ) {
    this.offsetMs = Number(store.getString(OFFSET_KEY)) || 0;
  }

  getTimeMs(): number {
    return this.clock.getTimeMs() + this.offsetMs;
  }

  getLastServerTime(): string | null {
    return this.lastServerTime;
  }

  /** Awaits a request that has just started, and measures the offset from its response. */
  async measureOffset<Response extends { serverTime: string }>(
    request: Promise<Response>,
  ): Promise<Response> {
    const sentAtMs = this.clock.getTimeMs();
    const response = await request;
    const receivedAtMs = this.clock.getTimeMs();
    this.lastServerTime = response.serverTime;
    if (receivedAtMs - sentAtMs <= MAX_ROUND_TRIP_MS) {
      this.offsetMs = Date.parse(response.serverTime) - receivedAtMs;
      this.store.setString(OFFSET_KEY, String(this.offsetMs));
    }
    return response;
  }
}
