import type { Media, ProjectSummary } from '../../../shared/api/types';
import { isPermitted, type ProjectView } from '../../projects';

/** Mirrors the server's rules, so that the menu offers only what would succeed. */
export function getFilePermissions(
  project: Pick<ProjectView, 'can' | 'role'>,
  file: Media,
  userId: string,
) {
  const actor = { userId, role: project.role };
  const ownership = { ownerId: file.uploaderId };
  const isManageable = project.can('manageItem', ownership);
  const isRemovable =
    isManageable && !file.isLocked && (!file.hasOthersVersions || project.can('manageItem'));
  return {
    isRenamable: isManageable,
    isRelabelable: isManageable && (!file.isAttachment || file.kind === 'photo'),
    isAudienceEditable:
      !file.isAttachment &&
      project.can('setVisibility', ownership) &&
      (!file.isAudienceLocked || project.can('widenLockedAudience')) &&
      !(file.isLocked && file.visibility === 'everyone'),
    isReplaceable: isManageable && file.kind === 'document',
    // Copying and reading the history change nothing, so an archived project allows both.
    isCopyable: isPermitted(actor, 'manageItem', ownership),
    hasReadableHistory: file.versionNumber > 1 && isPermitted(actor, 'readVersionHistory'),
    isRemovable,
  };
}

/** Lists the projects to which the user can copy or move `file`. */
export function listTransferTargets(projects: ProjectSummary[], file: Media, userId: string) {
  return projects.filter(
    ({ id, archived, role }) =>
      id !== file.projectId &&
      !archived &&
      isPermitted({ userId, role }, 'manageItem', { ownerId: file.uploaderId }),
  );
}
