import type { ReactNode } from 'react';
import { EditorHeader, ScrollScreen, Text } from '../../../shared/ui';
import { useNewProjectForm, type NewProjectOptions } from '../hooks/useNewProjectForm';
import { LabelNamesEditor } from './LabelNamesEditor';
import { ProjectDetailsFields } from './ProjectDetailsFields';

/** `children` are further fields, shown under the project's details. */
export function NewProjectForm({
  children,
  ...options
}: NewProjectOptions & { children: ReactNode }) {
  const { form, submit, labelNames, hasDefaultsError, setLabelNames } = useNewProjectForm(options);
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="New project"
          submitLabel="Create"
          isBusy={form.formState.isSubmitting || options.isOriginalLoading}
          onSubmit={submit}
        />
      }
    >
      <ProjectDetailsFields form={form} isNew />
      {children}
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
