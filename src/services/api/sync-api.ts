import type {
  BulkActionRequest,
  BulkActionResponse,
  CheckIn,
  CheckInBatchResponse,
} from '../../../domain/schemas/check-in';
import type { EventListResponse } from '../../../domain/schemas/event';
import type { SyncPage } from '../../../domain/schemas/sync';
import type { SendRequest } from './authorized-client';

export const EVENT_LIST_PATH = '/events';

const SNAPSHOT_TIMEOUT_MS = 30_000;
const CHANGES_TIMEOUT_MS = 20_000;

export function createSyncApi(sendRequest: SendRequest) {
  return {
    getEventList: () =>
      sendRequest<EventListResponse>({ url: EVENT_LIST_PATH }),

    getSnapshotPage: (
      eventId: string,
      cursor: string | null,
      signal: AbortSignal,
    ) =>
      sendRequest<SyncPage>({
        url: `/events/${eventId}/snapshot`,
        params: { cursor },
        timeout: SNAPSHOT_TIMEOUT_MS,
        signal,
      }),

    getChanges: (
      eventId: string,
      params: { since: string; timeoutSeconds?: number },
      signal: AbortSignal,
    ) =>
      sendRequest<SyncPage>({
        url: `/events/${eventId}/changes`,
        params,
        timeout: CHANGES_TIMEOUT_MS,
        signal,
      }),

    uploadCheckIns: (eventId: string, checkIns: CheckIn[]) =>
      sendRequest<CheckInBatchResponse>({
        method: 'post',
        url: `/events/${eventId}/checkins`,
        data: { checkIns },
      }),

    runBulkAction: (eventId: string, data: BulkActionRequest) =>
      sendRequest<BulkActionResponse>({
        method: 'post',
        url: `/events/${eventId}/bulk`,
        data,
      }),
  };
}

export type SyncApi = ReturnType<typeof createSyncApi>;
