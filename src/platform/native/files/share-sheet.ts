import { Buffer } from 'buffer';
import { Share } from 'react-native';
import { CachesDirectoryPath, mkdir, writeFile } from 'react-native-fs';
import FileShare from 'react-native-share';
import { v4 as generateUuid } from 'uuid';
import type { SharedFile, ShareSheet } from '../../files';
import { removePath } from './remove-path';
import { sanitizeFileName } from './sanitize-file-name';

const EXPORTS_PATH = `${CachesDirectoryPath}/exports`;
/** On Android, the receiving app can still be reading the file after the sheet closes. */
const REMOVAL_DELAY_MS = 60_000;

async function shareFile(file: SharedFile): Promise<void> {
  const directoryPath = `${EXPORTS_PATH}/${generateUuid()}`;
  const filePath = `${directoryPath}/${sanitizeFileName(file.fileName)}`;
  try {
    await mkdir(directoryPath);
    await writeFile(
      filePath,
      Buffer.from(file.bytes).toString('base64'),
      'base64',
    );
    await FileShare.open({
      url: encodeURI(`file://${filePath}`),
      type: file.mimeType,
      failOnCancel: false,
    });
  } finally {
    setTimeout(() => removePath(directoryPath), REMOVAL_DELAY_MS);
  }
}

/** Also removes the unencrypted exports that an earlier process left behind. */
export function createShareSheet(): ShareSheet {
  removePath(EXPORTS_PATH);
  return {
    shareFile,
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
