import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { NewProjectScreen } from './screens/NewProjectScreen';

export {
  AudienceRow,
  confirmSharingWithClients,
  describeAudience,
  TeamOnlyBadge,
} from './components/Audience';
export { LabelPicker } from './components/LabelPicker';
export { ProjectGate } from './components/ProjectGate';
export { createCategoryFilter, createRoomFilter } from './domain/labelFilters';
export { isPermitted, roleLabels } from './domain/permissions';
export { createProjectView, type ProjectView } from './domain/projectView';
export { useProject, useProjectList } from './hooks/useProject';
export { ProjectsScreen } from './screens/ProjectsScreen';

export const projectScreens = [defineScreen('NewProject', NewProjectScreen, editorOptions)];
