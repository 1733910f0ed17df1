import { formatCount } from '../../../shared/format/text';
import { Button, CardSegment, getSegmentClassName, SectionLabel } from '../../../shared/ui';
import type { SearchListItem } from '../domain/listItems';
import type { SearchKind } from '../domain/search';
import { PhotoResults } from './PhotoResults';
import { SearchResult } from './SearchResult';

const kindNames: Record<SearchKind, string> = {
  sheets: 'sheet',
  photos: 'photo',
  tasks: 'task',
  options: 'selection',
  posts: 'post',
  comments: 'comment',
  files: 'file',
  pages: 'PDF page',
};

export interface SearchListRowProps {
  item: SearchListItem;
  terms: RegExp[];
  hasProjectNames: boolean;
  onExpand: (kind: SearchKind) => void;
}

export function SearchListRow({ item, terms, hasProjectNames, onExpand }: SearchListRowProps) {
  switch (item.type) {
    case 'heading':
      return <SectionLabel label={`${kindNames[item.kind]}s`} count={item.matchCount} />;
    case 'photos':
      return (
        <PhotoResults
          matches={item.matches}
          allMatches={item.allMatches}
          hasProjectNames={hasProjectNames}
        />
      );
    case 'match':
      return (
        <SearchResult
          match={item.match}
          terms={terms}
          hasProjectName={hasProjectNames}
          className={getSegmentClassName(item.isFirst, item.isLast)}
        />
      );
    case 'more':
      return (
        <CardSegment isFirst={item.kind === 'photos'} isLast>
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
