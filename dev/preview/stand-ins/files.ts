import type { FilePicker, ShareSheet } from '../../../src/platform/files';
import { emitDeviceEvent } from '../simulated-device';

/** Resolves to undefined if the user cancels the dialog. */
function openFileDialog(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const filePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const file = await openFileDialog();
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'too_large' };
    }
    try {
      const bytes = new Uint8Array(await file.arrayBuffer());
      return { status: 'picked', fileName: file.name, bytes };
    } catch {
      return { status: 'unreadable' };
    }
  },
};

export const shareSheet: ShareSheet = {
  async shareText(text) {
    emitDeviceEvent('output', { type: 'text', title: 'Shared text', text });
  },
  async shareFile(file) {
    emitDeviceEvent('output', { type: 'file', file });
  },
};
