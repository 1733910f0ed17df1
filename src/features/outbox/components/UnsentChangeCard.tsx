import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { formatRelativeTime } from '../../../shared/format/dates';
import { getHandler } from '../../../shared/sync/changes';
import { getLocalFile, isRejected, type Operation } from '../../../shared/sync/operations';
import type { UnsentChange } from '../../../shared/sync/unsentChanges';
import { Card, IconButton, IconTile, Text } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import { getChangeTitle } from '../domain/descriptions';
import { useUnsentChange } from '../hooks/useUnsentChange';
import { CardActions } from './CardActions';
import { UploadRow } from './UploadRow';

const icons = {
  posts: Newspaper,
  tasks: SquareCheckBig,
  comments: MessageCircle,
  media: FileText,
  activities: SquareCheckBig,
};

interface UnsentChangeCardProps extends UnsentChange {
  isBlocked: boolean;
  onEditText: (operation: Operation) => void;
}

function hasSameOperations(previous: UnsentChangeCardProps, next: UnsentChangeCardProps): boolean {
  return (
    previous.operation === next.operation &&
    previous.isBlocked === next.isBlocked &&
    previous.onEditText === next.onEditText &&
    previous.uploads.length === next.uploads.length &&
    previous.uploads.every((upload, index) => upload === next.uploads[index])
  );
}

export const UnsentChangeCard = memo(function UnsentChangeCard(props: UnsentChangeCardProps) {
  const { operation, uploads, isBlocked, onEditText } = props;
  const card = useUnsentChange(props, onEditText);
  const { projectName, itemTitle, text, isReadOnly, message, discardChange, discardUpload } = card;
  const { change, createdAt } = operation;
  const title = operation.isDraft ? 'Draft' : getChangeTitle(change);
  const ownFile = getLocalFile(change);
  const hasError = isRejected(operation);
  const tone = card.needsReview ? 'warning' : 'danger';
  return (
    <Card role="article" className="mb-3 gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icons[getHandler(change).collection]} tone={hasError ? tone : 'info'} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="secondary" color="mutedText" numberOfLines={2}>
            {`${formatRelativeTime(createdAt)} · ${projectName}`}
          </Text>
        </View>
        <IconButton
          icon={Trash2}
          label={`Discard ${title.toLowerCase()}`}
          color="mutedText"
          size={20}
          className="-mr-2"
          onPress={discardChange}
        />
      </View>
      {itemTitle ? (
        <Text
          variant="secondary"
          weight="medium"
          numberOfLines={2}
          className="border-l-2 border-border pl-3"
        >
          {itemTitle}
        </Text>
      ) : null}
      {ownFile && <UploadRow operation={operation} file={ownFile} isReadOnly={isReadOnly} />}
      {text !== '' && (
        // Refused text shows whole and can be copied, even when its project is gone.
        <Text selectable={hasError} numberOfLines={hasError ? undefined : 3}>
          {text}
        </Text>
      )}
      {uploads.map(upload => {
        const file = getLocalFile(upload.change);
        const onRemove = () => discardUpload(upload);
        return (
          file && (
            <UploadRow
              key={upload.id}
              operation={upload}
              file={file}
              isReadOnly={isReadOnly}
              onRemove={onRemove}
            />
          )
        );
      })}
      {message ? <Notice icon={TriangleAlert} tone={tone} message={message} /> : null}
      {isBlocked && (
        <Text variant="secondary" color="mutedText">
          This waits until you resolve an earlier change to the same item.
        </Text>
      )}
      <CardActions actions={card.actions} />
    </Card>
  );
}, hasSameOperations);
