import { useEffect } from 'react';
import { eraseTeamOnlyEdits } from '../../../shared/items/teamOnlyEdits';
import { logRejection } from '../../../shared/logging/logError';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { useProjectList } from '../hooks/useProject';

function ProjectEraser({ projectId }: { projectId: string }) {
  const services = useServices();
  const { userId } = useSync();
  useEffect(() => {
    eraseTeamOnlyEdits(services, userId, projectId).catch(logRejection('draft.erase'));
  }, [services, userId, projectId]);
  return null;
}

/** Takes unsaved edits of team-only items off the phone of someone who has become a client. */
export function TeamOnlyEditEraser() {
  return (useProjectList().value ?? [])
    .filter(project => project.role === 'client')
    .map(({ id }) => <ProjectEraser key={id} projectId={id} />);
}
