export type PickFileResult =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'cancelled' | 'too_large' | 'unreadable' };

export interface FilePicker {
  /** A file larger than maxByteCount is not read. */
  pickFile(maxByteCount: number): Promise<PickFileResult>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
