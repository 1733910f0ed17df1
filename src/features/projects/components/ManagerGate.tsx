import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { Button, EmptyState, Header, Screen } from '../../../shared/ui';
import { isPermitted } from '../domain/permissions';
import type { ProjectView } from '../domain/projectView';
import { ProjectGate } from './ProjectGate';

interface ManagerGateProps {
  projectId: string;
  children: (project: ProjectView) => ReactNode;
}

/** A ProjectGate for the screens of a Pro, whose role can change while one is open. */
export function ManagerGate({ projectId, children }: ManagerGateProps) {
  const navigation = useAppNavigation();
  const { userId } = useSync();
  return (
    <ProjectGate projectId={projectId}>
      {project =>
        isPermitted({ userId, role: project.role }, 'manageProject') ? (
          children(project)
        ) : (
          <Screen>
            <Header title="" />
            <EmptyState
              illustration="locked"
              title="Only a Pro can do this"
              message="Your role in this project has changed."
            >
              <Button
                label="Back to the project"
                onPress={() => navigation.popTo('Project', { projectId })}
              />
            </EmptyState>
          </Screen>
        )
      }
    </ProjectGate>
  );
}
