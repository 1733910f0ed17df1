import { z } from 'zod';
import { idSchema, roleSchema, timestampSchema } from '../../http/fields.js';

export const personSchema = z
  .object({ userId: idSchema, name: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'Person' });

export const memberSchema = personSchema
  .extend({ email: z.string(), role: roleSchema, joinedAt: timestampSchema })
  .meta({ id: 'Member' });

export const memberListSchema = z
  .object({ items: z.array(memberSchema), formerMembers: z.array(personSchema) })
  .meta({ id: 'MemberList' });

export const memberParams = z.object({ id: z.string(), userId: z.string() });
