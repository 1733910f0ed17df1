import { z } from 'zod';
import { createTextSchema, emailSchema, phoneSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { Contact } from '../../../shared/api/types';

export const contactFormSchema = z.object({
  name: createTextSchema(limits.userNameLength).min(1, 'Enter a name.'),
  trade: createTextSchema(limits.tradeLength),
  phone: phoneSchema,
  email: z.union([z.string().trim().length(0), emailSchema], 'Enter a valid e-mail address.'),
});

export type ContactValues = z.infer<typeof contactFormSchema>;
export type ContactDetails = Partial<Pick<Contact, keyof ContactValues>>;

export function createContactValues({ name, trade, phone, email }: ContactDetails): ContactValues {
  return { name: name ?? '', trade: trade ?? '', phone: phone ?? '', email: email ?? '' };
}
