import { useState } from 'react';
import { MAX_CSV_BYTES } from '../../../domain/limits';
import type {
  ColumnMapping,
  ImportResult,
  InvalidCsvErrorBody,
} from '../../../domain/schemas/import';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useEvent } from '../../hooks/use-event-view';
import { useAccountServices, useAdapters } from '../../hooks/use-services';
import { hasErrorCode } from '../../services/api/api-errors';

interface ImportSource {
  fileName: string;
  bytes: Uint8Array;
  /** Absent until the owner reassigns a column. */
  columns?: ColumnMapping;
}

type FileProblem = Pick<InvalidCsvErrorBody, 'columns' | 'rowNumber'> & {
  reason: InvalidCsvErrorBody['reason'] | 'too_large' | 'unreadable';
};

interface ImportState {
  source?: ImportSource;
  problem?: FileProblem;
  result?: ImportResult;
  isImported?: boolean;
}

/** Picks a file, previews its import with a dry run, and imports it. */
export function useAttendeeImport() {
  const { id: eventId } = useEvent();
  const { filePicker } = useAdapters();
  const { attendeeApi } = useAccountServices();
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const [state, setState] = useState<ImportState>({});
  const [uploadedFraction, setUploadedFraction] = useState(0);

  async function uploadFile(source: ImportSource, dryRun: boolean) {
    const { bytes, columns } = source;
    setUploadedFraction(0);
    try {
      const result = await attendeeApi.importAttendees(
        eventId,
        bytes,
        { dryRun, columns },
        setUploadedFraction,
      );
      setState({ source, result, isImported: !dryRun });
    } catch (error) {
      if (hasErrorCode(error, 'invalid_csv')) {
        setState({ source, problem: error.body as InvalidCsvErrorBody });
      } else if (hasErrorCode(error, 'payload_too_large')) {
        setState({ source, problem: { reason: 'too_large' } });
      } else {
        throw error;
      }
    }
  }

  async function pickFile() {
    const file = await filePicker.pickFile(MAX_CSV_BYTES);
    if (file.status === 'picked') {
      setState({ source: file });
      await uploadFile(file, true);
    } else if (file.status !== 'cancelled') {
      setState({ problem: { reason: file.status } });
    }
  }

  function uploadAgain(dryRun: boolean, columns = state.source?.columns) {
    const { source } = state;
    return runAction(
      async () => source && uploadFile({ ...source, columns }, dryRun),
    );
  }

  return {
    ...state,
    isRunning,
    failureCode,
    uploadedFraction,
    pickFile: () => runAction(pickFile),
    refreshPreview: (columns?: ColumnMapping) => uploadAgain(true, columns),
    confirmImport: () => uploadAgain(false),
  };
}

export type AttendeeImport = ReturnType<typeof useAttendeeImport>;
