import { measureDistance, measureGaps, type TextRun } from '../pdf/textGeometry.js';

export type Field = 'number' | 'title' | 'other';

const NUMBER_WORD = String.raw`(?:no|nr|num|number|#|id)`;
const SHEET_WORD = String.raw`(?:sheet|sht|drawing|dwg|drg)\.?`;

/** The captions that title blocks print in a field's cell. */
export const labelPatterns: Record<Field, string> = {
  number: String.raw`${SHEET_WORD} ?(?:${NUMBER_WORD}\.?)?`,
  title: String.raw`(?:${SHEET_WORD} )?(?:title|contents?)|${SHEET_WORD} (?:name|description)`,
  other: [
    String.raw`(?:project|proj|job|plan|file|permit|commission|contract|lot|model|revision|rev)\.? ?(?:${NUMBER_WORD}\.?|name|title|address)?`,
    String.raw`(?:(?:sheet|paper) )?size|format|scale|(?:issue |plot )?date|issued?|status|client|owner|of`,
    String.raw`(?:drawn|checked|designed|approved)(?: by)?|description|revisions|seal|stamp`,
  ].join('|'),
};

const labelExpressions = (['number', 'title', 'other'] as const).map(
  field => [field, new RegExp(`^(?:${labelPatterns[field]}) ?:?$`, 'i')] as const,
);

/** The greatest distance from a label to its value, in multiples of the value's font size. */
const MAX_LABEL_DISTANCE = 2.5;

export interface FieldLabel extends TextRun {
  field: Field;
}

export function findLabels(runs: TextRun[]): FieldLabel[] {
  return runs.flatMap(run => {
    const [field] = labelExpressions.find(([, expression]) => expression.test(run.text)) ?? [];
    return field ? [{ ...run, field }] : [];
  });
}

/** Whether `label` is in the top left corner of a cell that holds `value`, or before it on its line. */
function precedesValue(label: TextRun, value: TextRun): boolean {
  const isAbove = label.top < value.top && label.left < value.right;
  const isBefore = measureGaps(label, value).y < 0 && label.left < value.left;
  return (
    (isAbove || isBefore) &&
    label.fontSize <= value.fontSize * 1.1 &&
    measureDistance(label, value) <= value.fontSize * MAX_LABEL_DISTANCE
  );
}

/** Returns the field of the nearest label that precedes `value`. */
export function findField(value: TextRun, labels: FieldLabel[]): Field | undefined {
  return labels
    .filter(label => precedesValue(label, value))
    .sort((first, second) => measureDistance(first, value) - measureDistance(second, value))[0]
    ?.field;
}
