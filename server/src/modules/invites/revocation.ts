import { and, eq } from 'drizzle-orm';
import type { Write } from '../../database/write.js';
import { invites } from './tables.js';

export function revokeInvitesOfInviter(
  { database }: Write,
  projectId: string,
  inviterId: string,
): void {
  database
    .update(invites)
    .set({ status: 'revoked' })
    .where(
      and(
        eq(invites.projectId, projectId),
        eq(invites.invitedBy, inviterId),
        eq(invites.status, 'pending'),
      ),
    )
    .run();
}
