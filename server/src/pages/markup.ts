import escapeHtml from 'escape-html';

/** HTML whose interpolated text is already escaped. */
export class Markup {
  constructor(readonly html: string) {}
}

/** An empty value renders nothing, so that a template can hold conditions. */
type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value instanceof Markup) return value.html;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value || value === 0 ? escapeHtml(String(value)) : '';
}

/** A template tag that escapes every interpolated value that is not `Markup`. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}
