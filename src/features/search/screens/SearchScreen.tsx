import type { ScreenProps } from '../../../shared/navigation/routes';
import { EmptyState, LoadingState, Screen, ViewSwitcher } from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { CollapsedResults } from '../components/CollapsedResults';
import { ExpandedResults } from '../components/ExpandedResults';
import { SearchBar } from '../components/SearchBar';
import { useSearchScreen, type SearchView } from '../hooks/useSearchScreen';

const PRERENDERED_VIEWS: SearchView[] = ['collapsed'];

function ProjectSearch({ project }: { project: ProjectView }) {
  const screen = useSearchScreen(project.id);
  const listProps = { project, results: screen.results, onExpand: screen.expandKind };

  function renderView(view: SearchView) {
    switch (view) {
      case 'hint':
        return (
          <EmptyState
            illustration="search"
            title="Find anything on this job"
            message="Search posts, comments, tasks, selections and file names. Type #12 to jump to a task."
          />
        );
      case 'loading':
        return <LoadingState shape="rows" error={screen.error} onRetry={screen.retry} />;
      case 'noMatches':
        return (
          <EmptyState
            illustration="search"
            title="No matches"
            message="Check the spelling, or try fewer words."
          />
        );
      case 'collapsed':
        return <CollapsedResults {...listProps} />;
      case 'expanded':
        return (
          screen.view === 'expanded' && (
            <ExpandedResults {...listProps} expandedKinds={screen.expandedKinds} />
          )
        );
    }
  }

  return (
    <Screen>
      <SearchBar query={screen.query} onChange={screen.changeQuery} />
      <ViewSwitcher
        activeKey={screen.view}
        prerenderedKeys={PRERENDERED_VIEWS}
        renderView={renderView}
      />
    </Screen>
  );
}

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {project => <ProjectSearch project={project} />}
    </ProjectGate>
  );
}
