import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { TaskDetailScreen } from './screens/TaskDetailScreen';
import { TaskEditorScreen } from './screens/TaskEditorScreen';

export { createTaskFilters } from './domain/filters';
export { statusLabels } from './domain/labels';
export { MyTasksScreen } from './screens/MyTasksScreen';
export { TasksScreen } from './screens/TasksScreen';

export const taskScreens = [
  defineScreen('TaskDetail', TaskDetailScreen),
  defineScreen('TaskEditor', TaskEditorScreen, editorOptions),
];
