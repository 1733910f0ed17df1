import File from 'lucide-react-native/icons/file';
import Link from 'lucide-react-native/icons/link';
import { Fragment } from 'react';
import type { MediaRow } from '../../../shared/sync/collections';
import { ActionSheet } from '../../../shared/ui';
import { CaptionSheet } from '../../photos';
import type { FileActions } from '../hooks/useFileActions';
import { DetailsSheet } from './DetailsSheet';
import { FileMenu } from './FileMenu';
import { NewVersionSheet } from './NewVersionSheet';
import { RenameSheet } from './RenameSheet';
import { TransferSheet } from './TransferSheet';

interface FileSheetsProps {
  actions: FileActions;
  /** Adds "Open" to the menu. */
  onOpen?: (file: MediaRow) => void;
}

/** The menu of the selected file, and the sheets that it leads to. */
export function FileSheets({ actions, onOpen }: FileSheetsProps) {
  if (!actions.selection) return null;
  const { file, currentFile, key } = actions.selection;
  return (
    <Fragment key={key}>
      <FileMenu file={currentFile} actions={actions} onOpen={onOpen} />
      <RenameSheet file={file} actions={actions} />
      <NewVersionSheet newVersion={actions.newVersion} />
      <DetailsSheet file={file} actions={actions} />
      <CaptionSheet
        caption={file.caption ?? ''}
        isVisible={actions.visibleSheet === 'caption'}
        onClose={actions.closeSheet}
        onSave={caption => actions.update(file, { caption: caption || null })}
      />
      {(['copy', 'move'] as const).map(mode => (
        <TransferSheet
          key={mode}
          mode={mode}
          files={[file]}
          description={file.fileName}
          isVisible={actions.visibleSheet === mode}
          onClose={actions.closeSheet}
          onSubmit={(targetName, body) => actions.transfer(file, mode, targetName, body)}
        />
      ))}
      <ActionSheet
        title="Share"
        isVisible={actions.visibleSheet === 'share'}
        onClose={actions.closeSheet}
        actions={[
          !currentFile.localFile && {
            label: 'Share a link',
            detail: 'Anyone with the link can open it for 1 hour',
            icon: Link,
            onPress: () => actions.shareLink(currentFile),
          },
          {
            label: 'Share the file',
            detail: 'Sends a copy by message or e-mail',
            icon: File,
            onPress: () => actions.shareFile(currentFile),
          },
        ]}
      />
    </Fragment>
  );
}
