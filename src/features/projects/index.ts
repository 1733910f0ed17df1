import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { ArchiveProjectScreen } from './screens/ArchiveProjectScreen';
import { DeleteProjectScreen } from './screens/DeleteProjectScreen';
import { EditProjectScreen } from './screens/EditProjectScreen';
import { LabelsScreen } from './screens/LabelsScreen';
import { ProjectSettingsScreen } from './screens/ProjectSettingsScreen';
import { WorkingDaysScreen } from './screens/WorkingDaysScreen';

export { AbsentItemState } from './components/AbsentItemState';
export { ArchivedNotice } from './components/ArchivedNotice';
export { AudienceBar } from './components/AudienceBar';
export { AudienceRow } from './components/AudienceRow';
export {
  confirmDiscarding,
  confirmSendingToEveryone,
  confirmSharingWithClients,
} from './components/confirmations';
export { LabelPicker } from './components/LabelPicker';
export { ManagerGate } from './components/ManagerGate';
export { MissingItem } from './components/MissingItem';
export { NewProjectForm } from './components/NewProjectForm';
export { ProjectGate } from './components/ProjectGate';
export { ProjectHeader } from './components/ProjectHeader';
export { ReadMarkRecorder, ReadMarkSender } from './components/ReadMarks';
export { TeamOnlyBadge } from './components/TeamOnlyBadge';
export { TeamOnlyEditEraser } from './components/TeamOnlyEditEraser';
export { WidenedAudienceNotice } from './components/WidenedAudienceNotice';
export { getAbsenceText } from './domain/absence';
export type { Assignee } from './domain/assignees';
export { canChangeAudience, canRead, formatAudience, listReaders } from './domain/audience';
export { createCategoryFilter, createRoomFilter } from './domain/labelFilters';
export { isPermitted, roleLabels } from './domain/permissions';
export { createProjectView, type ProjectView } from './domain/projectView';
export { isMarked, type Question, type ThreadMark } from './domain/threadMarks';
export { formatForeignZone, getPhoneTimeZone, getZoneCity } from './domain/timeZones';
export { useDiscardConfirmation } from './hooks/useDiscardConfirmation';
export {
  useEditorAudience,
  type EditorAudience,
  type SavedAudience,
} from './hooks/useEditorAudience';
export { useForeignZoneLabel } from './hooks/useForeignZoneLabel';
export { useIsManager } from './hooks/useIsManager';
export { useLeaveProject } from './hooks/useLeaveProject';
export { useProject, useProjectList } from './hooks/useProject';
export { useProjectViews } from './hooks/useProjectViews';
export { useQuestions } from './hooks/useQuestions';
export { useLastReadAt } from './hooks/useReadMarks';
export { useRestoreProject } from './hooks/useRestoreProject';
export { useThreadMarker, useThreadMarks } from './hooks/useThreadMarks';
export { ProjectsScreen } from './screens/ProjectsScreen';

export const projectScreens = [
  defineScreen('ProjectSettings', ProjectSettingsScreen),
  defineScreen('EditProject', EditProjectScreen, editorOptions),
  defineScreen('ArchiveProject', ArchiveProjectScreen),
  defineScreen('DeleteProject', DeleteProjectScreen),
  defineScreen('WorkingDays', WorkingDaysScreen, editorOptions),
  defineScreen('Labels', LabelsScreen),
];
export { isAssignedTo } from './domain/permissions';
