import { useState } from 'react';
import type { Visibility } from '../../../shared/api/types';
import { useSync } from '../../../shared/session/hooks';
import type { MediaRow } from '../../../shared/sync/collections';
import { useCachedSource } from '../../../shared/sync/hooks';
import { useProjectList } from '../../projects';
import { listTransferTargets } from '../domain/filePermissions';

/** The target and audience of a copy or a move. `clients` is undefined until the phone knows them. */
export function useTransferForm(files: MediaRow[]) {
  const { cache, puller, userId } = useSync();
  const { value: projects = [] } = useProjectList();
  const [targetId, setTargetId] = useState<string>();
  const [chosenVisibility, setVisibility] = useState<Visibility>();
  const filesVisibility = files.some(file => file.visibility === 'team') ? 'team' : 'everyone';
  const targets = files.reduce(
    (remainingProjects, file) => listTransferTargets(remainingProjects, file, userId),
    projects,
  );
  const target = targets.find(project => project.id === targetId);
  // A hook cannot be conditional, so the files' own project is read until a target is chosen.
  const members = useCachedSource(
    cache.getProjectSources(target?.id ?? files[0]!.projectId).members,
  );
  return {
    targets,
    target,
    clients: target && members.value?.items.filter(member => member.role === 'client'),
    error: members.error,
    visibility: target?.role === 'client' ? 'everyone' : (chosenVisibility ?? filesVisibility),
    setVisibility,
    selectTarget(projectId: string) {
      setTargetId(projectId);
      void puller.pullProject(projectId);
    },
  };
}
