import { z } from 'zod';
import type { LocalFile } from '../ports/fileStore';

const TEXT_FIELD_NAMES = ['text', 'title', 'notes', 'name', 'detail', 'caption'];

const localFileSchema = z.looseObject({
  path: z.string(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});

export interface DraftContent {
  texts: string[];
  files: LocalFile[];
}

/** Collects what the user typed and attached, at any depth: each editor defines its draft's shape. */
export function extractDraftContent(draft: unknown): DraftContent {
  const content: DraftContent = { texts: [], files: [] };
  function visit(name: string, value: unknown): void {
    // `base` holds the saved item's values, which are not the user's own work.
    if (name === 'base') return;
    const file = localFileSchema.safeParse(value).data;
    if (file) content.files.push(file);
    else if (typeof value === 'object' && value)
      for (const [childName, child] of Object.entries(value)) visit(childName, child);
    else if (typeof value === 'string' && value.trim() && TEXT_FIELD_NAMES.includes(name))
      content.texts.push(value);
  }
  visit('', draft);
  return content;
}
