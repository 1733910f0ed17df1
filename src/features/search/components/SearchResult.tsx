import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { memo } from 'react';
import { Pressable, Text as NativeText, View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { IconTile, Text } from '../../../shared/ui';
import type { TextProps } from '../../../shared/ui/Text';
import { FileThumbnail } from '../../documents';
import { getMatchDescription, type Detail } from '../domain/descriptions';
import { highlightMatches } from '../domain/highlighting';
import type { SearchMatch } from '../domain/search';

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
  terms: RegExp[];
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

const SEPARATOR = ' · ';

function joinDetails(details: Detail[]): string {
  return details.filter(Boolean).join(SEPARATOR);
}

function MatchIcon({ match }: { match: SearchMatch }) {
  switch (match.kind) {
    case 'files':
    case 'photos':
    case 'sheets':
    case 'pages':
      return <FileThumbnail file={match.row} />;
    default:
      return <IconTile {...kindIcons[match.kind]} />;
  }
}

interface SearchResultProps {
  match: SearchMatch;
  hasProjectName: boolean;
  terms: RegExp[];
  className: string;
}

export const SearchResult = memo(function SearchResult({
  match,
  hasProjectName,
  terms,
  className,
}: SearchResultProps) {
  const navigation = useAppNavigation();
  const { title, details, searchedDetails = [] } = getMatchDescription(match);
  const detailText = joinDetails([hasProjectName && match.project.name, ...details]);
  const searchedText = joinDetails(searchedDetails);

  function openItem() {
    const projectId = match.project.id;
    const { id } = match.row;
    switch (match.kind) {
      case 'tasks':
      case 'options':
        return navigation.navigate('TaskDetail', { projectId, taskId: id });
      case 'posts':
        return navigation.navigate('PostDetail', { projectId, postId: id });
      case 'comments': {
        const { parentType, parentId } = match.row;
        return parentType === 'post'
          ? navigation.navigate('PostDetail', { projectId, postId: parentId, commentId: id })
          : navigation.navigate('TaskDetail', { projectId, taskId: parentId, commentId: id });
      }
      case 'sheets':
        return navigation.navigate('Sheet', { projectId, mediaId: id, sheetId: match.sheet.id });
      case 'pages': {
        const { pageNumber } = match.page;
        const sheet = match.row.sheetSet?.items.find(item => item.pageNumber === pageNumber);
        return sheet?.versionNumber === match.row.versionNumber
          ? navigation.navigate('Sheet', { projectId, mediaId: id, sheetId: sheet.id })
          : navigation.navigate('DocumentViewer', { projectId, mediaId: id, pageNumber });
      }
      default:
        return navigation.navigate('DocumentViewer', { projectId, mediaId: id });
    }
  }

  return (
    <Pressable
      role="button"
      onPress={openItem}
      className={`flex-row items-center gap-3 p-3 active:bg-muted ${className}`}
    >
      <MatchIcon match={match} />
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
