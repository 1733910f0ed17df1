import type { Notification } from './schemas.js';

export type Segment = Notification['segments'][number];

/** A string is a segment without emphasis. */
export type Part = Segment | string;

export function emphasize(text: string): Segment {
  return { text, isEmphasized: true };
}
