import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Buffer } from 'buffer';
import { readFile, stat } from 'react-native-fs';
import type { FilePicker, PickFileResult } from '../../files';
import { removePath } from './remove-path';

const COPY_FILE_NAME = 'import.csv';

/** Copies the file at `uri` into the cache directory and returns the copy's path. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

async function pickAndReadFile(maxByteCount: number): Promise<PickFileResult> {
  // File providers disagree on the MIME type of CSV, so every type is allowed.
  const [{ uri, name, size }] = await pick({ type: types.allFiles });
  if (size !== null && size > maxByteCount) {
    return { status: 'too_large' };
  }

  const copyPath = await copyToCache(uri);
  try {
    // Some providers report no size.
    if ((await stat(copyPath)).size > maxByteCount) {
      return { status: 'too_large' };
    }
    const bytes = Buffer.from(await readFile(copyPath, 'base64'), 'base64');
    return { status: 'picked', fileName: name ?? COPY_FILE_NAME, bytes };
  } finally {
    await removePath(copyPath);
  }
}

export const filePicker: FilePicker = {
  async pickFile(maxByteCount) {
    try {
      return await pickAndReadFile(maxByteCount);
    } catch (error) {
      const isCancelled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return { status: isCancelled ? 'cancelled' : 'unreadable' };
    }
  },
};
