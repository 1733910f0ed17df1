import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users, type UserRow } from '../../database/tables/auth.js';
import { formerMembers, memberships } from '../../database/tables/members.js';
import { runWrite, type Write } from '../../database/write.js';
import { createNotFoundError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { assertSessionActive } from '../auth/sessions.js';
import { getUser, serializeUser } from '../auth/users.js';
import { encodeAvatar, encodeLogo, renderProfileImage } from '../images/avatar.js';
import { removeTemporaryFile } from '../images/temporaryFiles.js';
import { removeBlobs } from '../media/blobs.js';
import type { ReceivedFile } from '../media/multipart.js';
import { findMember } from '../members/access.js';
import { recordProjectChange } from '../sync/revisions.js';

const imageEncoders = { avatarKey: encodeAvatar, companyLogoKey: encodeLogo };

type ImageColumn = keyof typeof imageEncoders;

/** Lists the projects that show the user's name and avatar, including those that they left. */
function listProjectIdsShowingUser({ database }: Context, userId: string): string[] {
  return [memberships, formerMembers].flatMap(table =>
    database
      .select({ projectId: table.projectId })
      .from(table)
      .where(eq(table.userId, userId))
      .all()
      .map(row => row.projectId),
  );
}

/** Updates the user's row, tells the projects that show it and removes a replaced image. */
export function updateUser(write: Write, userId: string, changes: Partial<UserRow>): UserRow {
  const previousUser = getUser(write, userId);
  const user = { ...previousUser, ...changes };
  write.database.update(users).set(user).where(eq(users.id, userId)).run();
  for (const projectId of listProjectIdsShowingUser(write, userId)) {
    recordProjectChange(write, projectId);
  }
  for (const column of ['avatarKey', 'companyLogoKey'] as const) {
    const previousKey = previousUser[column];
    if (previousKey && previousKey !== user[column])
      write.afterCommit(() => void removeBlobs(write, [previousKey]));
  }
  return user;
}

export function updateProfile(
  context: Context,
  caller: Caller,
  changes: Partial<Pick<UserRow, 'name' | 'phone' | 'companyName' | ImageColumn>>,
) {
  return runWrite(context, caller, write => {
    assertSessionActive(write, caller);
    return serializeUser(updateUser(write, caller.userId, changes));
  });
}

export async function setProfileImage(
  context: Context,
  caller: Caller,
  column: ImageColumn,
  file: ReceivedFile,
) {
  const requester = { userId: caller.userId, signal: file.signal };
  const imagePath = await renderProfileImage(
    context,
    file.temporaryPath,
    requester,
    imageEncoders[column],
  );
  const key = await context.blobStore
    .store(imagePath)
    .finally(() => removeTemporaryFile(imagePath));
  try {
    return updateProfile(context, caller, { [column]: key });
  } catch (error) {
    await removeBlobs(context, [key]);
    throw error;
  }
}

/** Throws 404 unless `avatarKey` is the user's avatar and one of the caller's projects shows it. */
export function assertAvatarReadable(
  context: Context,
  caller: Caller,
  userId: string,
  avatarKey: string,
): void {
  const isVisible =
    userId === caller.userId ||
    listProjectIdsShowingUser(context, userId).some(projectId =>
      findMember(context, projectId, caller.userId),
    );
  if (!isVisible || getUser(context, userId).avatarKey !== avatarKey) {
    throw createNotFoundError('avatar', avatarKey);
  }
}
