import { formatCount } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  Button,
  CardSegment,
  EmptyState,
  List,
  LoadingState,
  Screen,
  SectionLabel,
  useListPadding,
} from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { SearchBar } from '../components/SearchBar';
import { SearchResult } from '../components/SearchResult';
import { useSearchScreen, type SearchListItem } from '../hooks/useSearchScreen';

const kindNames = {
  tasks: 'task',
  options: 'selection',
  posts: 'post',
  comments: 'comment',
  files: 'file',
};

function ProjectSearch({ project }: { project: ProjectView }) {
  const { query, terms, items, incompleteCollection, retry, changeQuery, expandKind } =
    useSearchScreen(project.id);
  const padding = useListPadding();

  function renderItem({ item }: { item: SearchListItem }) {
    switch (item.type) {
      case 'heading':
        return <SectionLabel label={`${kindNames[item.kind]}s`} count={item.matchCount} />;
      case 'match':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <SearchResult project={project} match={item.match} terms={terms} />
          </CardSegment>
        );
      case 'more':
        return (
          <CardSegment isFirst={false} isLast>
            <Button
              label={`Show all ${formatCount(item.matchCount, kindNames[item.kind])}`}
              variant="link"
              size="compact"
              onPress={() => expandKind(item.kind)}
            />
          </CardSegment>
        );
    }
  }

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
    if (items.length === 0 && incompleteCollection)
      return <LoadingState shape="rows" error={incompleteCollection.error} onRetry={retry} />;
    if (items.length === 0)
      return (
        <EmptyState
          illustration="search"
          title="No matches"
          message="Check the spelling, or try fewer words."
        />
      );
    return (
      <List
        shape="rows"
        data={items}
        keyExtractor={item =>
          `${item.kind}/${item.type === 'match' ? item.match.row.id : item.type}`
        }
        getItemType={item => item.type}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={padding}
      />
    );
  }

  return (
    <Screen>
      <SearchBar query={query} onChange={changeQuery} />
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
