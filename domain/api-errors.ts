/**
 * The server sets this header on every response. A response without it comes
 * from a captive portal or a proxy, whatever its status.
 */
export const API_VERSION_HEADER = 'gatelight-api-version';
export const API_VERSION = '1';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_csv: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  invalid_invite: 401,
  no_active_access: 403,
  access_revoked: 403,
  role_forbidden: 403,
  not_found: 404,
  capacity_reached: 409,
  has_check_ins: 409,
  in_use: 409,
  id_conflict: 409,
  already_member: 409,
  cursor_expired: 410,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** For `invalid_request`: the validation error of each field path. */
  fields?: Record<string, string>;
  /** For `invalid_csv`: why the file cannot be read. */
  reason?: string;
}
