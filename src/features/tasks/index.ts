import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { CheckFixesScreen } from './screens/CheckFixesScreen';
import { CompleteFixScreen } from './screens/CompleteFixScreen';
import { ChangeOrdersScreen } from './screens/ChangeOrdersScreen';
import { MoveTasksScreen } from './screens/MoveTasksScreen';
import { TaskDetailScreen } from './screens/TaskDetailScreen';
import { TaskEditorScreen } from './screens/TaskEditorScreen';

export { formatDueSentence, isOverdue } from './domain/dueDates';
export { createTaskFilters } from './domain/filters';
export { formatTaskTitle, statusLabels } from './domain/labels';
export { findFinishDate } from './domain/moves';
export { useTasksOfProjects } from './hooks/useTasksOfProjects';
export { useToday } from './hooks/useToday';
export { MyTasksScreen } from './screens/MyTasksScreen';
export { TasksScreen } from './screens/TasksScreen';

export const taskScreens = [
  defineScreen('CheckFixes', CheckFixesScreen),
  defineScreen('CompleteFix', CompleteFixScreen),
  defineScreen('ChangeOrders', ChangeOrdersScreen),
  defineScreen('MoveTasks', MoveTasksScreen),
  defineScreen('TaskDetail', TaskDetailScreen),
  defineScreen('TaskEditor', TaskEditorScreen, editorOptions),
];
