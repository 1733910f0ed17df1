import type { ReactNode } from 'react';
import type { PlanRoutes } from '../../../shared/navigation/planRoutes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useIsCollectionRead, useRow } from '../../../shared/sync/hooks';
import { Button, EmptyState, Header, Screen } from '../../../shared/ui';
import { locatePin } from '../../pins';
import { AbsentItemState, ProjectGate, type ProjectView } from '../../projects';
import type { PlanSheet } from '../domain/planRows';

interface SheetGateProps {
  params: PlanRoutes['SheetComparison'];
  children: (project: ProjectView, planSheet: PlanSheet) => ReactNode;
}

function MissingSheetState({
  isPending,
  onShowGrid,
}: {
  isPending: boolean;
  onShowGrid: () => void;
}) {
  return (
    <EmptyState
      illustration="documents"
      title={isPending ? 'A new version is on its way' : 'This sheet is no longer in the plan'}
      message={
        isPending
          ? 'The sheet appears here as soon as it is ready.'
          : 'The current version has other sheets.'
      }
    >
      <Button label="See the plan" onPress={onShowGrid} />
    </EmptyState>
  );
}

/** Renders a screen of one sheet, and otherwise says why the sheet is not there. */
export function SheetGate({ params: { projectId, mediaId, sheetId }, children }: SheetGateProps) {
  const navigation = useAppNavigation();
  const { plan, sheet } = locatePin({ sheetId }, useRow(projectId, 'media', mediaId));
  const isRead = useIsCollectionRead(projectId, 'media');
  if (plan && sheet)
    return (
      <ProjectGate projectId={projectId}>
        {project => children(project, { plan, sheet })}
      </ProjectGate>
    );
  return (
    <Screen>
      <Header title="" />
      {plan && (
        <MissingSheetState
          isPending={plan.sheetSet?.status === 'pending'}
          onShowGrid={() => navigation.replace('DocumentViewer', { projectId, mediaId })}
        />
      )}
      {!plan && isRead && <AbsentItemState projectId={projectId} />}
    </Screen>
  );
}
