/** A fault that the server's operator can correct. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** Prints `error` to stderr and sets a failing exit code. */
export function reportFatalError(error: unknown): void {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
