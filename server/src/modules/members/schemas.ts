import { z } from 'zod';
import { idSchema, roleSchema, timestampSchema } from '../../http/fields.js';

export const personSchema = z
  .object({ userId: idSchema, name: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'Person' });

export const memberSchema = personSchema
  .extend({
    email: z.string().describe("A client receives an empty string for the team's"),
    role: roleSchema,
    joinedAt: timestampSchema,
    trade: z.string().nullable(),
    phone: z.string().nullable().describe("A client does not receive the team's"),
  })
  .meta({ id: 'Member' });

export const contactSchema = z
  .object({
    id: idSchema.describe('A valid assigneeId'),
    projectId: idSchema,
    name: z.string(),
    trade: z.string().nullable(),
    isInvitee: z.boolean().describe('Whether the contact only represents an open invite'),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    invitedRole: roleSchema.nullable().describe('The role of the open invite to `email`'),
    linkIssuedAt: timestampSchema.nullable().describe('When a Pro last issued the job link'),
    receivesMail: z.boolean().describe('Whether assignments, moves and reminders are e-mailed'),
  })
  .describe('A client receives null or false in the fields after isInvitee')
  .meta({ id: 'Contact' });
export type Contact = z.infer<typeof contactSchema>;

export const memberListSchema = z
  .object({
    items: z.array(memberSchema),
    formerMembers: z.array(personSchema).describe('Includes removed contacts'),
    contacts: z.array(contactSchema),
    syncToken: z.string(),
  })
  .meta({ id: 'MemberList' });

export const memberParams = z.object({ id: z.string(), userId: z.string() });
