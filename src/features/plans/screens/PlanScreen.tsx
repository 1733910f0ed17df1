import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import { splitFileName } from '../../../shared/files/fileNames';
import type { MediaRow } from '../../../shared/sync/collections';
import { Button, EmptyState, Header, IconButton, Screen, Skeleton } from '../../../shared/ui';
import { FindField } from '../../../shared/ui/FindField';
import { Notice } from '../../../shared/ui/Notice';
import { FileSheets } from '../../documents';
import { ProjectGate, type ProjectView } from '../../projects';
import { PlanSummary } from '../components/PlanSummary';
import { SheetGrid } from '../components/SheetGrid';
import { UnpreparedPlanState } from '../components/UnpreparedPlanState';
import { usePlanScreen } from '../hooks/usePlanScreen';

const WORDS_UNAVAILABLE_MESSAGE = 'Words on the sheets are searched once you have a signal.';

function Plan({ project, plan }: { project: ProjectView; plan: MediaRow }) {
  const screen = usePlanScreen(project, plan);
  const { rows, query, wordSearch, actions } = screen;

  function renderSheets() {
    if (rows.length === 0 && wordSearch.isSearching) return <Skeleton shape="rows" />;
    if (rows.length === 0) {
      return (
        <EmptyState
          illustration="search"
          title="No sheet matches"
          message={
            wordSearch.isUnavailable
              ? WORDS_UNAVAILABLE_MESSAGE
              : 'Try a sheet number, a title or a word from the drawing.'
          }
        >
          <Button label="Show all sheets" variant="secondary" onPress={() => screen.setQuery('')} />
        </EmptyState>
      );
    }
    return (
      <SheetGrid
        rows={rows}
        columnCount={screen.columnCount}
        header={
          query ? undefined : (
            <PlanSummary
              plan={plan}
              lastSheet={screen.lastSheet}
              onSetKept={isKept => actions.setKept(plan, isKept)}
              onOpenSheet={screen.openSheet}
            />
          )
        }
        footer={
          wordSearch.isUnavailable ? (
            <Notice icon={CloudOff} message={WORDS_UNAVAILABLE_MESSAGE} />
          ) : undefined
        }
        countOpenPins={screen.countOpenPins}
        onOpenSheet={screen.openSheet}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={splitFileName(plan.fileName).baseName}
        trailing={
          <>
            <IconButton icon={FileText} label="Open the PDF" onPress={screen.openOriginal} />
            <IconButton
              icon={Ellipsis}
              label="File actions"
              onPress={() => actions.selectFile(plan)}
            />
          </>
        }
      />
      {screen.hasSheets ? (
        <>
          <FindField
            label="Find a sheet or a word"
            value={query}
            className={query ? 'mx-4 mb-3' : 'mx-4 mb-1'}
            onChange={screen.setQuery}
          />
          {renderSheets()}
        </>
      ) : (
        <UnpreparedPlanState
          failure={plan.sheetSet?.failure ?? null}
          onOpenOriginal={screen.openOriginal}
          onRetry={
            project.can('manageItem', { ownerId: plan.uploaderId })
              ? () => actions.update(plan, { isPlan: true })
              : undefined
          }
        />
      )}
      <FileSheets actions={actions} />
    </Screen>
  );
}

/** A plan set as a grid of named sheets. */
export function PlanScreen({ plan }: { plan: MediaRow }) {
  return (
    <ProjectGate projectId={plan.projectId}>
      {project => <Plan project={project} plan={plan} />}
    </ProjectGate>
  );
}
