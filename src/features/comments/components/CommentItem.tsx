import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { View } from 'react-native';
import { useRelativeTime } from '../../../shared/format/useRelativeTime';
import type { CommentRow } from '../../../shared/sync/collections';
import { Avatar, IconButton, PendingBadge, Text } from '../../../shared/ui';
import { AttachmentList } from '../../attachments';
import type { ProjectView } from '../../projects';
import { BlankMessageNote } from './BlankMessageNote';
import { MessageText } from './MessageText';

interface CommentItemProps {
  project: ProjectView;
  comment: CommentRow;
  isHighlighted: boolean;
  onOpenMenu: (comment: CommentRow) => void;
}

export const CommentItem = memo(function CommentItem({
  project,
  comment,
  isHighlighted,
  onOpenMenu,
}: CommentItemProps) {
  const author = project.getPerson(comment.authorId);
  const time = useRelativeTime(comment.performedAt);
  const hasMenu = project.can('manageItem', { ownerId: comment.authorId });
  return (
    <View
      role="article"
      className={`flex-row gap-2.5 px-4 py-2.5 ${isHighlighted ? 'bg-muted' : ''}`}
    >
      <Avatar person={author} size={32} />
      <View className="flex-1 gap-2">
        <View>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5 pr-8">
            <Text weight="semibold" numberOfLines={1} className="shrink">
              {author.name}
            </Text>
            <Text variant="secondary" color="mutedText">
              {comment.editedAt ? `${time} · Edited` : time}
            </Text>
          </View>
          <BlankMessageNote message={comment} />
          <MessageText
            project={project}
            text={comment.text}
            mentionedUserIds={comment.mentionedUserIds}
            isSelectable
          />
        </View>
        <AttachmentList projectId={project.id} mediaIds={comment.mediaIds} />
        {comment.pending && (
          <View className="flex-row">
            <PendingBadge pending={comment.pending} />
          </View>
        )}
      </View>
      {hasMenu && (
        <IconButton
          icon={Ellipsis}
          label={`Actions for the comment by ${author.name}`}
          color="mutedText"
          size={18}
          className="absolute right-1 top-0"
          onPress={() => onOpenMenu(comment)}
        />
      )}
    </View>
  );
});
