import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  phoneSchema,
} from '../../http/fields.js';
import { limits } from '../../limits.js';
import { contactSchema } from '../members/schemas.js';

const contactFieldsSchema = z.object({
  name: createRequiredTextSchema('The name', limits.userNameLength),
  trade: createTextSchema('The trade', limits.tradeLength).nullish(),
  phone: phoneSchema.nullish(),
  email: z
    .union([z.string().trim().length(0), emailSchema], 'Enter a valid e-mail address.')
    .nullish(),
});

export const createContactSchema = contactFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateContact' });
export const updateContactSchema = contactFieldsSchema.partial().meta({ id: 'UpdateContact' });

export const contactSuggestionSchema = contactSchema
  .pick({ id: true, name: true, trade: true, phone: true, email: true })
  .extend({ projectName: z.string() })
  .meta({ id: 'ContactSuggestion' });

export type CreateContactInput = z.infer<typeof createContactSchema>;
export type UpdateContactInput = z.infer<typeof updateContactSchema>;
export type ContactSuggestion = z.infer<typeof contactSuggestionSchema>;
