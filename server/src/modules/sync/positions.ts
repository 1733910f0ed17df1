import { z } from 'zod';
import { createValidationError } from '../../http/errors.js';

/** The content of a sync token and of a cursor. */
export interface Position {
  /** The version at the pull's first page, where the next pull starts. */
  startVersion: number;
  /** The newest revision at the latest page. */
  revision: { version: number; id: string };
  /** The pull lists rows stamped after this version; 0 lists all. */
  sinceVersion: number;
  /** The pull continues below this sequence. */
  beforeSequence: number;
}

const countSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const partsSchema = z.tuple([countSchema, countSchema, z.string(), countSchema, countSchema]);

export function encodePosition({ startVersion, revision, sinceVersion, beforeSequence }: Position) {
  const parts = [startVersion, revision.version, revision.id, sinceVersion, beforeSequence];
  return Buffer.from(parts.join(':')).toString('base64url');
}

export function decodePosition(parameter: string, value: string): Position {
  const parts = partsSchema.safeParse(Buffer.from(value, 'base64url').toString().split(':')).data;
  if (!parts) {
    throw createValidationError(
      parameter,
      `"${parameter}" has the value "${value}", which this server did not issue`,
      "This project couldn't be refreshed. Please try again.",
    );
  }
  const [startVersion, version, id, sinceVersion, beforeSequence] = parts;
  return { startVersion, revision: { version, id }, sinceVersion, beforeSequence };
}
