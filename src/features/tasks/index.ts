import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { TaskEditorScreen } from './screens/TaskEditorScreen';

export { TasksScreen } from './screens/TasksScreen';

export const taskScreens = [defineScreen('TaskEditor', TaskEditorScreen, editorOptions)];

export const MyTasksScreen = () => null;
