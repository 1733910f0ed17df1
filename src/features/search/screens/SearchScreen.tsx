import type { ScreenProps } from '../../../shared/navigation/routes';
import { EmptyState, LoadingState, Screen } from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { SearchBar } from '../components/SearchBar';
import { SearchResultList } from '../components/SearchResultList';
import { useSearchScreen } from '../hooks/useSearchScreen';

function ProjectSearch({ project }: { project: ProjectView }) {
  const { query, setQuery, terms, groups, incompleteCollection, retry } = useSearchScreen(
    project.id,
  );

  function renderContent() {
    if (terms.length === 0) {
      return (
        <EmptyState
          illustration="search"
          title="Find anything on this job"
          message="Search posts, comments, tasks, selections and file names. Type #12 to jump to a task."
        />
      );
    }
    if (groups.length === 0 && incompleteCollection)
      return <LoadingState shape="rows" error={incompleteCollection.error} onRetry={retry} />;
    if (groups.length === 0)
      return (
        <EmptyState
          illustration="search"
          title="No matches"
          message="Check the spelling, or try fewer words."
        />
      );
    // Other terms are another list, which starts collapsed and at its top.
    return (
      <SearchResultList key={terms.join(' ')} project={project} groups={groups} terms={terms} />
    );
  }

  return (
    <Screen>
      <SearchBar query={query} onChange={setQuery} />
      {renderContent()}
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
