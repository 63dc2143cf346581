import type { TestUser } from './account-fixtures';
import type { TestServer } from './test-server';

/** Expires the user's access tokens and keeps the refresh tokens valid. */
export function expireAccessTokens(server: TestServer, { user }: TestUser) {
  server.database
    .prepare(
      `UPDATE access_tokens SET expires_at = '2000-01-01T00:00:00.000Z'
       WHERE login_id IN (SELECT id FROM logins WHERE user_id = ?)`,
    )
    .run(user.id);
}

export function setDatabaseReadOnly(server: TestServer, isReadOnly: boolean) {
  server.database.pragma(`query_only = ${isReadOnly}`);
}
