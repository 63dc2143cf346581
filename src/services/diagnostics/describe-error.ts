import {
  MAX_STACK_FRAME_COUNT,
  type CrashReport,
} from '../../../domain/schemas/anonymous-data';

const ERROR_NAME_PATTERN = /^[A-Za-z]{0,60}Error$/;

/** Matches `at functionName (file:line:column)` as Hermes and V8 print it. */
const STACK_FRAME_PATTERN =
  /^\s+at (?:async |new )?([\w$.<>]{1,120}) \(.*:(\d+:\d+)\)$/gm;

/** Returns an empty string if `message` was replaced, because `stack` then holds the old one. */
function getStackWithoutMessage({ stack, message }: Error): string {
  return stack?.includes(message) ? stack.replace(message, '') : '';
}

/**
 * Returns the error's class name and its code positions. The message and file
 * paths are left out, because they can contain personal data.
 */
export function describeError(
  error: unknown,
): Pick<CrashReport, 'errorName' | 'stackFrames'> {
  if (!(error instanceof Error)) {
    return { errorName: 'UnknownError', stackFrames: [] };
  }
  return {
    errorName: ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    stackFrames: [
      ...getStackWithoutMessage(error).matchAll(STACK_FRAME_PATTERN),
    ]
      .slice(0, MAX_STACK_FRAME_COUNT)
      .map(([, functionName, position]) => `${functionName}:${position}`),
  };
}
