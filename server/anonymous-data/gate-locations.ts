import {
  type GateLocation,
  roundCoordinate,
} from '../../domain/schemas/anonymous-data';
import { canAccessSession, type EventAccess } from '../access/event-access';
import type { ServerContext } from '../context';
import { getStatement } from '../database/statements';
import { getSession } from '../events/sessions';
import { ApiError } from '../http/api-error';
import { getUtcDate } from './utc-date';

interface StoredGateLocation extends Omit<GateLocation, 'sessionId'> {
  recordedOn: string;
  eventName: string;
  sessionName: string;
}

export function storeGateLocation(
  { database, clock }: ServerContext,
  access: EventAccess,
  { sessionId, latitude, longitude }: GateLocation,
): void {
  const session = getSession(database, access.eventId, sessionId);
  if (!canAccessSession(access, session.id)) {
    throw new ApiError(
      'role_forbidden',
      `The caller is not assigned to session ${sessionId}`,
    );
  }
  getStatement(
    database,
    `INSERT INTO gate_locations (session_id, latitude, longitude, recorded_on)
     VALUES (?, ?, ?, ?)`,
  ).run(
    sessionId,
    roundCoordinate(latitude),
    roundCoordinate(longitude),
    getUtcDate(clock),
  );
}

export function listGateLocations({
  database,
}: ServerContext): StoredGateLocation[] {
  return getStatement<StoredGateLocation>(
    database,
    `SELECT recorded_on AS recordedOn, events.name AS eventName,
       sessions.name AS sessionName, latitude, longitude
     FROM gate_locations
     JOIN sessions ON sessions.id = gate_locations.session_id
     JOIN events ON events.id = sessions.event_id
     ORDER BY recordedOn, eventName, sessionName, latitude, longitude`,
  ).all();
}
