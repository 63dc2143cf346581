export interface Badge {
  attendeeName: string;
  ticketTypeName: string;
  eventName: string;
  qrPayload: string;
}

export type PrintResult =
  'printed' | 'out_of_paper' | 'cover_open' | 'unavailable';

export interface BadgePrinter {
  /** Resolves to true on a handheld with a built-in printer. Can prompt for a permission. */
  isSupported(): Promise<boolean>;
  /** Prints badges in call order. Never rejects. */
  printBadge(badge: Badge): Promise<PrintResult>;
}
