import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderInput from 'lucide-react-native/icons/folder-input';
import HardHat from 'lucide-react-native/icons/hard-hat';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useIsKept } from '../../../shared/files/useDocumentCache';
import { useCurrentUser } from '../../../shared/session/hooks';
import type { MediaRow } from '../../../shared/sync/collections';
import { ActionSheet, type SheetAction } from '../../../shared/ui';
import { getFilePermissions } from '../domain/filePermissions';
import type { FileStatus } from '../domain/fileStatus';
import type { FileActions } from '../hooks/useFileActions';
import { useFileStatus } from '../hooks/useFileStatus';
import { usePlanMenuEntries } from '../hooks/usePlanMenuEntries';

type MenuEntries = (SheetAction | false)[];

function listStatusEntries(file: MediaRow, status: FileStatus, actions: FileActions): MenuEntries {
  const { operationId, isFailed, isUpload, reason } = status;
  // An attachment's upload is discarded together with its post, task or comment.
  const isCancellable = isUpload && !(file.localFile && file.isAttachment);
  return [
    isFailed && {
      label: 'Retry',
      detail: reason,
      icon: RotateCw,
      onPress: () => actions.retry(operationId),
    },
    isCancellable && {
      label: 'Cancel upload',
      icon: X,
      isDestructive: true,
      onPress: () => actions.cancelUpload(file, operationId),
    },
    isFailed &&
      !isUpload && {
        label: 'Discard change',
        icon: X,
        isDestructive: true,
        onPress: () => actions.discard(operationId),
      },
  ];
}

function listStoredFileEntries(
  file: MediaRow,
  actions: FileActions,
  { userId, isKept, planEntries }: { userId: string; isKept: boolean; planEntries: MenuEntries },
): MenuEntries {
  const permissions = getFilePermissions(actions.project, file, userId);
  return [
    {
      label: isKept ? 'Stop keeping on this phone' : 'Keep on this phone',
      icon: isKept ? CircleMinus : CircleArrowDown,
      onPress: () => actions.setKept(file, !isKept),
    },
    permissions.isRenamable && {
      label: 'Rename',
      icon: Pencil,
      onPress: () => actions.showSheet('rename'),
    },
    permissions.isRelabelable && {
      label: 'Edit details',
      icon: Tag,
      onPress: () => actions.showSheet('details'),
    },
    permissions.isReplaceable && {
      label: 'Upload new version',
      icon: FileUp,
      onPress: () => actions.addVersion(file),
    },
    permissions.hasReadableHistory && {
      label: 'Version history',
      icon: History,
      onPress: () => actions.openHistory(file),
    },
    actions.project.can('shareWithTrades') && {
      label: file.isSharedWithTrades ? 'Stop sharing with trades' : 'Share with trades',
      detail: file.isSharedWithTrades ? undefined : 'Every job link shows its current version',
      icon: HardHat,
      onPress: () => actions.update(file, { isSharedWithTrades: !file.isSharedWithTrades }),
    },
    ...planEntries,
    permissions.isCopyable && {
      label: 'Copy to project',
      icon: Copy,
      onPress: () => actions.showSheet('copy'),
    },
    permissions.isRemovable && {
      label: 'Move to project',
      icon: FolderInput,
      onPress: () => actions.showSheet('move'),
    },
    permissions.isRemovable && {
      label: 'Delete',
      icon: Trash2,
      isDestructive: true,
      onPress: () => actions.deleteFile(file),
    },
  ];
}

interface FileMenuProps {
  file: MediaRow;
  actions: FileActions;
  onOpen?: (file: MediaRow) => void;
}

export function FileMenu({ file, actions, onOpen }: FileMenuProps) {
  const userId = useCurrentUser().id;
  const isKept = useIsKept(file);
  const status = useFileStatus(file.id);
  const planEntries = usePlanMenuEntries(file, actions);
  return (
    <ActionSheet
      title={file.fileName}
      isVisible={actions.visibleSheet === 'menu'}
      onClose={actions.closeSheet}
      actions={[
        ...(status ? listStatusEntries(file, status, actions) : []),
        onOpen !== undefined && { label: 'Open', icon: Eye, onPress: () => onOpen(file) },
        { label: 'Share', icon: Share, onPress: () => actions.showSheet('share') },
        { label: 'Download', icon: Download, onPress: () => actions.download(file) },
        ...(file.localFile
          ? []
          : listStoredFileEntries(file, actions, { userId, isKept, planEntries })),
      ]}
    />
  );
}
