import { inspect } from 'node:util';
import type { z } from 'zod';
import { createValidationError } from './errors.js';

const SECRET_FIELD_PATTERN = /password|token/i;
const DEFAULT_USER_MESSAGE = "Something in that request isn't valid.";

function formatValue(field: string, value: unknown): string {
  if (SECRET_FIELD_PATTERN.test(field)) return '(redacted)';
  return inspect(value, { depth: -1, maxStringLength: 60 });
}

/** Parses `input`, or throws a 400 error. A message that the schema defines is the user's message. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  source: string,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true, error: () => DEFAULT_USER_MESSAGE });
  if (result.success) return result.data;
  const { path, message, input: value, ...constraint } = result.error.issues[0]!;
  const field = path.join('.') || source;
  throw createValidationError(
    field,
    `Invalid value ${formatValue(field, value)} for "${field}": ${
      message === DEFAULT_USER_MESSAGE ? JSON.stringify(constraint) : message
    }`,
    message,
  );
}
