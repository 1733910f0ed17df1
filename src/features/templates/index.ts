import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { AddTemplateScreen } from './screens/AddTemplateScreen';
import { NewProjectScreen } from './screens/NewProjectScreen';
import { PasteTasksScreen } from './screens/PasteTasksScreen';

export const templateScreens = [
  defineScreen('NewProject', NewProjectScreen, editorOptions),
  defineScreen('AddTemplate', AddTemplateScreen),
  defineScreen('PasteTasks', PasteTasksScreen, editorOptions),
];
