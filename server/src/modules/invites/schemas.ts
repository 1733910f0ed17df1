import { z } from 'zod';
import { emailSchema, idSchema, roleSchema, timestampSchema } from '../../http/fields.js';
import { deliveryStatuses } from '../../mail/queue.js';
import { personSchema } from '../members/schemas.js';

export const createInviteSchema = z.object({ email: emailSchema, role: roleSchema });
export const inviteTokenSchema = z.object({ token: z.string().max(200) });

export const inviteSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    email: z.string(),
    role: roleSchema,
    status: z.enum(['pending', 'accepted', 'revoked', 'expired']),
    expiresAt: timestampSchema,
    invitedBy: idSchema,
    deliveryStatus: z.enum(deliveryStatuses).describe('The status of the latest e-mail'),
  })
  .meta({ id: 'Invite' });

export const inviteWithUrlSchema = inviteSchema.extend({ url: z.string() });

export const invitePreviewSchema = z
  .discriminatedUnion('status', [
    z.object({
      status: z.literal('pending'),
      projectName: z.string(),
      inviterName: z.string(),
      role: roleSchema,
      maskedEmail: z.string(),
      email: z.string().nullable().describe('Null unless the token was e-mailed to this address'),
    }),
    z.object({ status: z.literal('accepted'), projectId: idSchema }),
    z.object({ status: z.enum(['expired', 'revoked', 'replaced', 'unknown']) }),
  ])
  .meta({ id: 'InvitePreview' });

export const receivedInviteSchema = inviteSchema
  .pick({ id: true, role: true, expiresAt: true })
  .extend({ projectName: z.string(), inviterName: z.string() })
  .meta({ id: 'ReceivedInvite' });

export const inviteSuggestionSchema = personSchema
  .extend({ email: z.string(), role: roleSchema, projectName: z.string() })
  .meta({ id: 'InviteSuggestion' });

export type CreateInviteInput = z.infer<typeof createInviteSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type InviteWithUrl = z.infer<typeof inviteWithUrlSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type InviteSuggestion = z.infer<typeof inviteSuggestionSchema>;
