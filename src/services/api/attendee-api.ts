import type {
  CreateAttendeeRequest,
  IssuedTicket,
  UpdateAttendeeRequest,
} from '../../../domain/schemas/attendee';
import type { ImportQuery, ImportResult } from '../../../domain/schemas/import';
import type { SendRequest } from './authorized-client';

const FILE_TRANSFER_TIMEOUT_MS = 300_000;

export type ExportName = 'attendees' | 'checkins';

export function createAttendeeApi(sendRequest: SendRequest) {
  return {
    createAttendee: (eventId: string, data: CreateAttendeeRequest) =>
      sendRequest<IssuedTicket>({
        method: 'post',
        url: `/events/${eventId}/attendees`,
        data,
      }),

    getAttendee: (eventId: string, attendeeId: string) =>
      sendRequest<IssuedTicket>({
        url: `/events/${eventId}/attendees/${attendeeId}`,
      }),

    updateAttendee: (
      eventId: string,
      attendeeId: string,
      data: UpdateAttendeeRequest,
    ) =>
      sendRequest<IssuedTicket>({
        method: 'patch',
        url: `/events/${eventId}/attendees/${attendeeId}`,
        data,
      }),

    deleteAttendee: (eventId: string, attendeeId: string) =>
      sendRequest<void>({
        method: 'delete',
        url: `/events/${eventId}/attendees/${attendeeId}`,
      }),

    importAttendees: (
      eventId: string,
      fileBytes: Uint8Array,
      { dryRun, columns }: ImportQuery,
      onProgress: (uploadedFraction: number) => void,
    ) =>
      sendRequest<ImportResult>({
        method: 'post',
        url: `/events/${eventId}/attendees/import`,
        params: { dryRun, columns: columns?.join(',') },
        headers: { 'Content-Type': 'text/csv' },
        // axios sends a view's whole buffer, so the bytes are copied to their own.
        data: new Uint8Array(fileBytes).buffer,
        timeout: FILE_TRANSFER_TIMEOUT_MS,
        onUploadProgress: ({ loaded }) => onProgress(loaded / fileBytes.length),
      }),

    downloadExport: async (eventId: string, exportName: ExportName) =>
      new Uint8Array(
        await sendRequest<ArrayBuffer>({
          url: `/events/${eventId}/${exportName}.csv`,
          responseType: 'arraybuffer',
          timeout: FILE_TRANSFER_TIMEOUT_MS,
        }),
      ),
  };
}
