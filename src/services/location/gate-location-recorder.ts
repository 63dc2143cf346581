import { roundCoordinate } from '../../../domain/schemas/anonymous-data';
import type { Session } from '../../../domain/schemas/event';
import type { LocationProvider } from '../../platform/location';
import type { KeyValueStore } from '../../platform/storage';
import type { EventApi } from '../api/event-api';

const PERMISSION_REQUESTED_KEY = 'isPermissionRequested';

/** Sends one coarse location per session, and asks for the permission once only. */
export class GateLocationRecorder {
  private isRecording = false;

  constructor(
    private readonly locationProvider: LocationProvider,
    private readonly eventApi: EventApi,
    private readonly store: KeyValueStore,
  ) {}

  /** Never rejects. After a failure, the next call for `session` tries again. */
  async recordLocation(session: Session): Promise<void> {
    if (this.isRecording || this.store.getString(session.id)) {
      return;
    }
    this.isRecording = true;
    try {
      if (await this.obtainPermission()) {
        await this.sendLocation(session);
      }
    } catch {
      // The location is optional, so a failure must not disturb scanning.
    } finally {
      this.isRecording = false;
    }
  }

  private async obtainPermission(): Promise<boolean> {
    if (this.store.getString(PERMISSION_REQUESTED_KEY)) {
      return this.locationProvider.hasPermission();
    }
    this.store.setString(PERMISSION_REQUESTED_KEY, 'true');
    return this.locationProvider.requestPermission();
  }

  private async sendLocation(session: Session): Promise<void> {
    const location = await this.locationProvider.getCoarseLocation();
    if (location) {
      await this.eventApi.sendGateLocation(session.eventId, {
        sessionId: session.id,
        latitude: roundCoordinate(location.latitude),
        longitude: roundCoordinate(location.longitude),
      });
      this.store.setString(session.id, 'true');
    }
  }
}
