import type { Request } from 'express';
import type { z } from 'zod';
import { ApiError } from './api-error';

const SECRET_FIELD_PATTERN = /password|token|code/i;
const MAX_QUOTED_VALUE_LENGTH = 60;

function getFieldPath(issue: z.core.$ZodIssue): string {
  const path =
    issue.code === 'unrecognized_keys'
      ? [...issue.path, issue.keys[0]]
      : issue.path;
  return path.join('.') || 'body';
}

/** Names the field of `issue`, and its value if that is a primitive and not a secret. */
function describeIssue(issue: z.core.$ZodIssue): string {
  const fieldPath = getFieldPath(issue);
  const isQuotable =
    issue.path.length > 0 &&
    !SECRET_FIELD_PATTERN.test(fieldPath) &&
    ['string', 'number', 'boolean'].includes(typeof issue.input);
  if (!isQuotable) {
    return `${fieldPath}: ${issue.message}`;
  }
  const value = JSON.stringify(issue.input).slice(0, MAX_QUOTED_VALUE_LENGTH);
  return `${fieldPath} = ${value}: ${issue.message}`;
}

/** Validates a request's body or query. Throws `invalid_request` with the error of each field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const { issues } = result.error;
  throw new ApiError('invalid_request', describeIssue(issues[0]), {
    fields: Object.fromEntries(
      issues.map(issue => [getFieldPath(issue), issue.message]),
    ),
  });
}

/** Returns the path parameter `name` in lower case, as ids are stored. */
export function getPathId(request: Request, name: string): string {
  return String(request.params[name]).toLowerCase();
}
