import { formatCount } from '../../../shared/format/text';
import { Button, CardSegment, getSegmentClassName, SectionLabel } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import type { SearchListItem } from '../domain/listItems';
import type { SearchKind } from '../domain/search';
import { SearchResult } from './SearchResult';

const kindNames = {
  tasks: 'task',
  options: 'selection',
  posts: 'post',
  comments: 'comment',
  files: 'file',
};

export interface SearchListRowProps {
  project: ProjectView;
  item: SearchListItem;
  terms: string[];
  onExpand: (kind: SearchKind) => void;
}

export function SearchListRow({ project, item, terms, onExpand }: SearchListRowProps) {
  switch (item.type) {
    case 'heading':
      return <SectionLabel label={`${kindNames[item.kind]}s`} count={item.matchCount} />;
    case 'match':
      return (
        <SearchResult
          project={project}
          match={item.match}
          terms={terms}
          className={getSegmentClassName(item.isFirst, item.isLast)}
        />
      );
    case 'more':
      return (
        <CardSegment isFirst={false} isLast>
          <Button
            label={`Show all ${formatCount(item.matchCount, kindNames[item.kind])}`}
            variant="link"
            size="compact"
            onPress={() => onExpand(item.kind)}
          />
        </CardSegment>
      );
  }
}
