export const MAX_BATCH_SIZE = 500;
export const SYNC_PAGE_SIZE = 1000;
export const MAX_JSON_BYTES = 1024 * 1024;
export const MAX_CSV_BYTES = 32 * 1024 * 1024;
export const MAX_IMPORT_TICKET_COUNT = 100_000;
export const MAX_LONG_POLL_SECONDS = 25;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
