import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { Schemas } from '../../../shared/api/types';
import { formatCount, formatList } from '../../../shared/format/text';
import { foldCase } from '../../../shared/format/typedText';

export type LabelKind = Schemas['LabelKind'];

export const labelKinds = {
  room: { title: 'Rooms', field: 'rooms', placeholder: 'e.g. Mudroom' },
  category: { title: 'Categories', field: 'categories', placeholder: 'e.g. Roofing' },
} as const;

/** Validates the name of a label that is added to, or renamed among, labels with `otherNames`. */
export function createLabelSchema(kind: LabelKind, otherNames: string[]) {
  const foldedNames = otherNames.map(foldCase);
  return z.object({
    name: createTextSchema(limits.labelNameLength)
      .min(1, `Give the ${kind} a name.`)
      .refine(name => !foldedNames.includes(foldCase(name)), `You already have this ${kind}.`)
      .refine(
        () => otherNames.length < limits.labelCount,
        `A project can have up to ${limits.labelCount} ${labelKinds[kind].field}.`,
      ),
  });
}

/** Formats "2 posts and 1 task". Returns an empty string for an unused label. */
export function formatLabelUsage(usage: Schemas['LabelUsage']): string {
  const counts = [
    [usage.postCount, 'post'],
    [usage.taskCount, 'task'],
    [usage.fileCount, 'file'],
    [usage.unlistedCount, 'recently deleted item'],
  ] as const;
  return formatList(
    counts.filter(([count]) => count > 0).map(([count, noun]) => formatCount(count, noun)),
  );
}
