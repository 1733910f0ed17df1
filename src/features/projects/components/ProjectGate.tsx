import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { Button, EmptyState, Header, LoadingState, Screen } from '../../../shared/ui';
import type { ProjectView } from '../domain/projectView';
import { useProject } from '../hooks/useProject';

interface ProjectGateProps {
  projectId: string;
  children: (project: ProjectView) => ReactNode;
}

function UnavailableState() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="locked"
      title="You're no longer in this project"
      message="Ask the project owner for a new invite if you still need it."
    >
      <Button label="Back to projects" onPress={() => navigation.popTo('Tabs')} />
    </EmptyState>
  );
}

/** Renders a screen once its project is on the phone, and otherwise says why it is not. */
export function ProjectGate({ projectId, children }: ProjectGateProps) {
  const { puller } = useSync();
  const { project, error, isUnavailable } = useProject(projectId);
  if (project && !isUnavailable) return children(project);
  return (
    <Screen>
      <Header title="" />
      {isUnavailable ? (
        <UnavailableState />
      ) : (
        <LoadingState
          shape="cards"
          error={error}
          onRetry={() => void puller.pullProject(projectId)}
        />
      )}
    </Screen>
  );
}
