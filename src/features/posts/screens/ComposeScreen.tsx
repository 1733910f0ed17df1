import { Controller } from 'react-hook-form';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EditorHeader, FormField, ScrollScreen } from '../../../shared/ui';
import { AttachmentButtons, AttachmentTray } from '../../attachments';
import { LabelPicker, ProjectGate, type ProjectView } from '../../projects';
import { useComposeScreen } from '../hooks/useComposeScreen';

function ComposeForm({ project }: { project: ProjectView }) {
  const { form, attachmentEditor, submit } = useComposeScreen(project);
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="New post"
          submitLabel="Post"
          isBusy={form.formState.isSubmitting}
          onSubmit={submit}
        />
      }
      footer={<AttachmentButtons editor={attachmentEditor} />}
    >
      <FormField control={form.control} name="text" label="Post text" multiline />
      <AttachmentTray editor={attachmentEditor} />
      <Controller
        control={form.control}
        name="roomId"
        render={({ field, fieldState }) => (
          <LabelPicker
            title="Room"
            labels={project.rooms}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="categoryId"
        render={({ field, fieldState }) => (
          <LabelPicker
            title="Category"
            labels={project.categories}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </ScrollScreen>
  );
}

export function ComposeScreen({ route }: ScreenProps<'Compose'>) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {project => <ComposeForm project={project} />}
    </ProjectGate>
  );
}
