import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EditorHeader, ScrollScreen } from '../../../../shared/ui';
import { Notice } from '../../../../shared/ui/Notice';
import { RestoredDraftNotice } from '../../../../shared/ui/RestoredDraftNotice';
import { AttachmentButtons } from '../../../attachments';
import { getAbsenceText } from '../../../projects';
import { typeLabels } from '../../domain/labels';
import { getCurrentDecision } from '../../domain/status';
import { useSavedTaskEditor, type SavedTaskEditorProps } from '../../hooks/useSavedTaskEditor';
import { AudienceField } from './AudienceField';
import { TaskFormFields } from './TaskFormFields';

export function SavedTaskEditor(props: SavedTaskEditorProps) {
  const { project, task, currentTask, draft, isDeleted } = props;
  const { form, attachmentEditor, audience, save } = useSavedTaskEditor(props);
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title={`Edit ${typeLabels[task.type].toLowerCase()}`}
          submitLabel="Save"
          isBusy={form.formState.isSubmitting}
          onSubmit={save}
        />
      }
      footer={
        <>
          <AudienceField
            project={project}
            form={form}
            audience={audience}
            savedTask={currentTask}
          />
          {!getCurrentDecision(task) && <AttachmentButtons editor={attachmentEditor} />}
        </>
      }
    >
      {draft.initialValue && <RestoredDraftNotice />}
      {isDeleted && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          message={`${getAbsenceText(project.role).title}. Save to keep your work as a new task.`}
          className="mb-3"
        />
      )}
      <TaskFormFields
        project={project}
        form={form}
        attachmentEditor={attachmentEditor}
        savedTask={task}
      />
    </ScrollScreen>
  );
}
