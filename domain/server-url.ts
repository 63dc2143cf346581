/** Has no user info part, so that the host shown to the user is the host contacted. */
const SERVER_URL_PATTERN =
  /^(https?:\/\/)?((?:[a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/**
 * Returns the base URL that `text` names, without a trailing slash, or null if
 * it names none. The default scheme is https.
 */
export function parseServerUrl(text: string): string | null {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host, path] = match;
  return `${scheme}${host}`.toLowerCase() + path;
}
