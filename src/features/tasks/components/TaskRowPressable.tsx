import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

export interface RowSelectionProps {
  /** Undefined outside multi-select mode. */
  isSelected?: boolean;
  /** Undefined where tasks cannot be selected. */
  onToggle?: (taskId: string) => void;
}

interface TaskRowPressableProps extends RowSelectionProps {
  taskId: string;
  label: string;
  className: string;
  onOpen: () => void;
  children: ReactNode;
}

/** A press opens the task and a long press selects it. In multi-select mode both toggle it. */
export function TaskRowPressable(props: TaskRowPressableProps) {
  const { taskId, label, className, isSelected, onToggle, onOpen, children } = props;
  const isSelecting = isSelected !== undefined;
  const toggleTask = onToggle && (() => onToggle(taskId));
  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={isSelecting ? toggleTask : onOpen}
      onLongPress={toggleTask}
      className={`active:bg-muted ${isSelected ? 'bg-info-tint' : 'bg-card'} ${className}`}
    >
      {children}
    </Pressable>
  );
}
