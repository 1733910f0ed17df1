import Info from 'lucide-react-native/icons/info';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EmptyState, Screen, Skeleton } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import { ProjectGate } from '../../projects';
import { SearchBar } from '../components/SearchBar';
import { SearchList } from '../components/SearchList';
import { useSearchScreen } from '../hooks/useSearchScreen';

function Search({ projectId }: { projectId?: string }) {
  const screen = useSearchScreen(projectId);
  const { query, terms, items, firstExpandedKind, coverageNotice } = screen;

  function renderResults() {
    if (terms.length === 0) {
      return (
        <EmptyState
          illustration="search"
          title={projectId ? 'Find anything on this job' : 'Find anything on any job'}
          message="Try a room, a person, a caption, a sheet number or a word in a plan. Type #12 to jump to a task."
        />
      );
    }
    if (items.length > 0)
      return (
        <SearchList
          key={`${query}/${firstExpandedKind}`}
          initialKind={firstExpandedKind}
          items={items}
          terms={terms}
          hasProjectNames={!projectId}
          onExpand={screen.expandKind}
        />
      );
    if (screen.isSearching) return <Skeleton shape="rows" />;
    return (
      <EmptyState
        illustration="search"
        title="No matches"
        message="Check the spelling, or try fewer words."
        refreshProps={screen.refreshProps}
      />
    );
  }

  return (
    <Screen>
      <SearchBar
        placeholder={projectId ? 'Search this project' : 'Search all projects'}
        query={query}
        onChange={screen.changeQuery}
      />
      {coverageNotice && terms.length > 0 && (
        <Notice icon={Info} message={coverageNotice} className="mx-4 mt-1" />
      )}
      {renderResults()}
    </Screen>
  );
}

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { projectId } = route.params;
  if (!projectId) return <Search />;
  return <ProjectGate projectId={projectId}>{() => <Search projectId={projectId} />}</ProjectGate>;
}
