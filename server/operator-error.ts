import type { z } from 'zod';

/** A fault that the server's operator can correct. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** Validates environment variables or command options. The error names each invalid one. */
export function parseOperatorInput<Output>(
  schema: z.ZodType<Output>,
  input: object,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `Invalid ${path.join('.')}: ${message}`,
    );
    throw new OperatorError(lines.join('\n'));
  }
  return result.data;
}

/** Returns an OperatorError that reads `<summary>: <message of cause>`. */
export function wrapError(summary: string, cause: unknown): OperatorError {
  return new OperatorError(`${summary}: ${(cause as Error).message}`);
}

/** Prints `error` to stderr and sets a failing exit code. */
export function reportFatalError(error: unknown): void {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
