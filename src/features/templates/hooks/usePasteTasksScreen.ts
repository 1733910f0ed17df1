import { useMemo, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useDiscardConfirmation, type ProjectView } from '../../projects';
import { findPastedListError, parsePastedList } from '../domain/pastedList';
import { useAddTasks } from './useAddTasks';

export type PastedType = 'task' | 'punch';

export function usePasteTasksScreen(project: ProjectView, initialType: PastedType) {
  const [text, setText] = useState('');
  const [type, setType] = useState(initialType);
  const [isTeamOnly, setIsTeamOnly] = useState(false);
  const tasks = useMemo(() => parsePastedList(text), [text]);
  const { allowLeaving } = useDiscardConfirmation(tasks.length > 0);
  const { isAdding, addTasks } = useAddTasks(project.id, allowLeaving);
  const error = findPastedListError(tasks);
  const visibility = isTeamOnly ? 'team' : 'everyone';
  return {
    text,
    setText,
    type,
    setType,
    isTeamOnly,
    setIsTeamOnly,
    tasks: error ? [] : tasks,
    error,
    isAdding,
    addTasks: () =>
      addTasks(tasks.map(task => ({ ...task, id: generateUuid(), type, visibility }))),
  };
}
