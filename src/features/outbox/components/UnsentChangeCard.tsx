import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { formatRelativeTime } from '../../../shared/format/dates';
import { getHandler } from '../../../shared/sync/changes';
import { getLocalFile, isRejected, type Operation } from '../../../shared/sync/operations';
import type { UnsentChange } from '../../../shared/sync/unsentChanges';
import { Button, Card, IconButton, IconTile, Text } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import { getChangeTitle } from '../domain/descriptions';
import { useUnsentChange } from '../hooks/useUnsentChange';
import { UploadRow } from './UploadRow';

const icons = { posts: Newspaper, tasks: SquareCheckBig, comments: MessageCircle, media: FileText };

interface UnsentChangeCardProps extends UnsentChange {
  onEditText: (operation: Operation) => void;
}

function hasSameOperations(previous: UnsentChangeCardProps, next: UnsentChangeCardProps): boolean {
  return (
    previous.operation === next.operation &&
    previous.onEditText === next.onEditText &&
    previous.uploads.length === next.uploads.length &&
    previous.uploads.every((upload, index) => upload === next.uploads[index])
  );
}

export const UnsentChangeCard = memo(function UnsentChangeCard(props: UnsentChangeCardProps) {
  const { operation, uploads, onEditText } = props;
  const {
    projectName,
    summary,
    retryChange,
    editChange,
    saveAsDraft,
    discardChange,
    discardUpload,
  } = useUnsentChange(props, onEditText);
  const { change, createdAt, userMessage } = operation;
  const title = getChangeTitle(change);
  const ownFile = getLocalFile(change);
  const hasError = isRejected(operation);
  return (
    <Card role="article" className="mb-3 gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icons[getHandler(change).collection]} tone={hasError ? 'danger' : 'info'} />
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
      {ownFile && <UploadRow operation={operation} file={ownFile} />}
      {!ownFile && summary !== '' && (
        // Refused text shows whole and can be copied, even when its project is gone.
        <Text selectable={hasError} numberOfLines={hasError ? undefined : 3}>
          {summary}
        </Text>
      )}
      {uploads.map(upload => {
        const file = getLocalFile(upload.change);
        const onRemove = () => discardUpload(upload);
        return (
          file && <UploadRow key={upload.id} operation={upload} file={file} onRemove={onRemove} />
        );
      })}
      {hasError && userMessage ? (
        <Notice icon={TriangleAlert} tone="danger" message={userMessage} />
      ) : null}
      {(retryChange ?? saveAsDraft) && (
        <View className="flex-row flex-wrap items-center gap-2">
          {retryChange && (
            <Button
              label="Retry"
              icon={RotateCw}
              size="compact"
              className="grow"
              onPress={retryChange}
            />
          )}
          {editChange && (
            <Button
              label="Edit"
              variant="secondary"
              size="compact"
              className="grow"
              onPress={editChange}
            />
          )}
          {saveAsDraft && (
            <Button
              label="Save as draft"
              variant={retryChange ? 'secondary' : 'primary'}
              size="compact"
              className="grow"
              onPress={saveAsDraft}
            />
          )}
        </View>
      )}
    </Card>
  );
}, hasSameOperations);
