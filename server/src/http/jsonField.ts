import { z } from 'zod';

/** A value of `schema` as the JSON text of a multipart field. Invalid JSON fails `schema`. */
export function createJsonFieldSchema<Schema extends z.ZodType>(schema: Schema) {
  return z
    .string()
    .transform((text): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        return text;
      }
    })
    .pipe(schema);
}
