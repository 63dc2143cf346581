const POLL_INTERVAL_MS = 2;

/** Polls getValue in real time and resolves to its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
): Promise<NonNullable<Value>> {
  const deadlineMs = Date.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) {
      return value;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  } while (Date.now() < deadlineMs);
  throw new Error(`No truthy value within ${timeoutMs} ms from ${getValue}`);
}
