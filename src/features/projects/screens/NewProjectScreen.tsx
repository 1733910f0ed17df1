import { EditorHeader, ScrollScreen, Text } from '../../../shared/ui';
import { LabelNamesEditor } from '../components/LabelNamesEditor';
import { ProjectDetailsFields } from '../components/ProjectDetailsFields';
import { useNewProjectScreen } from '../hooks/useNewProjectScreen';

export function NewProjectScreen() {
  const { form, submit, labelNames, hasDefaultsError, setLabelNames } = useNewProjectScreen();
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="New project"
          submitLabel="Create"
          isBusy={form.formState.isSubmitting}
          onSubmit={submit}
        />
      }
    >
      <ProjectDetailsFields form={form} isNew />
      {labelNames && (
        <>
          <LabelNamesEditor kind="room" names={labelNames.rooms} onChange={setLabelNames} />
          <LabelNamesEditor
            kind="category"
            names={labelNames.categories}
            onChange={setLabelNames}
          />
        </>
      )}
      <Text variant="secondary" color="mutedText" className="mt-4">
        {hasDefaultsError
          ? 'The project starts with the usual rooms and categories. You can change them in Settings.'
          : 'Rooms and categories keep posts, tasks and documents in order. You can change them later in Settings.'}
      </Text>
    </ScrollScreen>
  );
}
