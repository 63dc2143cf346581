export interface PrinterConnection {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Resolves at once to the bytes received since the previous call. */
  readBytes(): Promise<Uint8Array>;
}

/** The byte channel to a built-in printer. */
export interface PrinterPort {
  /** Can prompt for a permission. */
  detectPrinter(): Promise<boolean>;
  /** Reuses the open connection, if there is one. Shows no prompt. */
  openConnection(): Promise<PrinterConnection>;
}
