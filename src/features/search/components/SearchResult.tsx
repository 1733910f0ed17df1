import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { memo } from 'react';
import { Pressable, Text as NativeText, View } from 'react-native';
import { formatRelativeTime } from '../../../shared/format/dates';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { IconTile, Text } from '../../../shared/ui';
import type { TextProps } from '../../../shared/ui/Text';
import { FileThumbnail } from '../../documents';
import type { ProjectView } from '../../projects';
import { highlightMatches } from '../domain/matching';
import { formatOptions, type SearchMatch } from '../domain/search';

const kindIcons = {
  tasks: { icon: SquareCheckBig, tone: 'success' },
  options: { icon: SwatchBook, tone: 'selection' },
  posts: { icon: Newspaper, tone: 'info' },
  comments: { icon: MessageCircle, tone: 'neutral' },
} as const;

interface HighlightedTextProps extends TextProps {
  /** Shown before `text`, and never highlighted or cut by the excerpt. */
  prefix?: string;
  text: string;
  terms: string[];
}

function HighlightedText({ prefix, text, terms, ...props }: HighlightedTextProps) {
  return (
    <Text numberOfLines={2} {...props}>
      {prefix}
      {highlightMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText
            key={index}
            testID="search-match"
            className="bg-warning-tint font-semibold text-warning"
          >
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

type Detail = string | null | undefined | false;

interface MatchDescription {
  title: string;
  details: Detail[];
  /** Further details that the query is matched against. */
  searchedDetails?: Detail[];
}

const SEPARATOR = ' · ';

function joinDetails(details: Detail[]): string {
  return details.filter(Boolean).join(SEPARATOR);
}

function getMatchDescription({ kind, row }: SearchMatch, project: ProjectView): MatchDescription {
  const audience = 'visibility' in row && row.visibility === 'team' && 'Team only';
  const time = formatRelativeTime(kind === 'files' ? row.createdAt : row.performedAt);
  switch (kind) {
    case 'tasks':
      return {
        title: row.number ? `#${row.number} ${row.title}` : row.title,
        details: [row.status === 'done' && 'Done', audience, project.getLabelName(row.roomId)],
        searchedDetails: [...row.tags, row.notes],
      };
    case 'options':
      return { title: formatOptions(row), details: [row.title, audience] };
    case 'posts':
      return {
        title: row.text,
        details: [
          project.getPerson(row.authorId).name,
          project.getLabelName(row.roomId),
          time,
          audience,
        ],
      };
    case 'comments':
      return {
        title: row.text,
        details: [project.getPerson(row.authorId).name, `on a ${row.parentType}`, time],
      };
    case 'files':
      return { title: row.fileName, details: [project.getLabelName(row.roomId), time, audience] };
  }
}

interface SearchResultProps {
  project: ProjectView;
  match: SearchMatch;
  terms: string[];
  className: string;
}

export const SearchResult = memo(function SearchResult({
  project,
  match,
  terms,
  className,
}: SearchResultProps) {
  const navigation = useAppNavigation();
  const { title, details, searchedDetails = [] } = getMatchDescription(match, project);
  const detailText = joinDetails(details);
  const searchedText = joinDetails(searchedDetails);

  function openItem() {
    const { kind, row } = match;
    const projectId = project.id;
    const itemId = kind === 'comments' ? row.parentId : row.id;
    const isPost = kind === 'posts' || (kind === 'comments' && row.parentType === 'post');
    if (kind === 'files') navigation.navigate('DocumentViewer', { projectId, mediaId: itemId });
    else if (isPost) navigation.navigate('PostDetail', { projectId, postId: itemId });
    else navigation.navigate('TaskDetail', { projectId, taskId: itemId });
  }

  return (
    <Pressable
      role="button"
      onPress={openItem}
      className={`flex-row items-center gap-3 p-3 active:bg-muted ${className}`}
    >
      {match.kind === 'files' ? (
        <FileThumbnail file={match.row} />
      ) : (
        <IconTile {...kindIcons[match.kind]} />
      )}
      <View className="flex-1">
        <HighlightedText text={title} terms={terms} />
        {(detailText !== '' || searchedText !== '') && (
          <HighlightedText
            prefix={detailText && searchedText ? detailText + SEPARATOR : detailText}
            text={searchedText}
            terms={terms}
            variant="secondary"
            color="mutedText"
          />
        )}
      </View>
    </Pressable>
  );
});
