import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { Task } from '../../../shared/api/types';
import { ActionSheet, IconButton } from '../../../shared/ui';
import { typeLabels } from '../domain/labels';
import type { TaskPermissions } from '../domain/status';

interface TaskMenuProps {
  task: Task;
  permissions: TaskPermissions;
  onEdit: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

/** The actions in the header of a task. */
export function TaskMenu({ task, permissions, onEdit, onDuplicate, onDelete }: TaskMenuProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const noun = typeLabels[task.type].toLowerCase();
  return (
    <>
      {permissions.canEdit && <IconButton icon={Pencil} label="Edit" size={20} onPress={onEdit} />}
      {(permissions.canEdit || permissions.canDelete) && (
        <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsSheetVisible(true)} />
      )}
      <ActionSheet
        title={task.title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          { label: `Edit ${noun}`, icon: Pencil, onPress: onEdit },
          { label: `Duplicate ${noun}`, icon: Copy, onPress: onDuplicate },
          permissions.canDelete && {
            label: `Delete ${noun}`,
            icon: Trash2,
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
      />
    </>
  );
}
