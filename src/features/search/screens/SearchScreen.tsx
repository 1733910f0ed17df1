import type { ScreenProps } from '../../../shared/navigation/routes';
import { EmptyState, LoadingState, Screen } from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { SearchBar } from '../components/SearchBar';
import { SearchList } from '../components/SearchList';
import { useSearchScreen } from '../hooks/useSearchScreen';

function ProjectSearch({ project }: { project: ProjectView }) {
  const {
    query,
    changeQuery,
    terms,
    items,
    firstExpandedKind,
    expandKind,
    isComplete,
    error,
    retry,
  } = useSearchScreen(project.id);

  function renderResults() {
    if (terms.length === 0) {
      return (
        <EmptyState
          illustration="search"
          title="Find anything on this job"
          message="Search posts, comments, tasks, selections and file names. Type #12 to jump to a task."
        />
      );
    }
    if (items.length > 0)
      return (
        <SearchList
          key={`${terms.join(' ')}/${firstExpandedKind}`}
          initialKind={firstExpandedKind}
          project={project}
          items={items}
          terms={terms}
          onExpand={expandKind}
        />
      );
    if (!isComplete) return <LoadingState shape="rows" error={error} onRetry={retry} />;
    return (
      <EmptyState
        illustration="search"
        title="No matches"
        message="Check the spelling, or try fewer words."
      />
    );
  }

  return (
    <Screen>
      <SearchBar query={query} onChange={changeQuery} />
      {renderResults()}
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
