import type { ScreenProps } from '../../../shared/navigation/routes';
import { EditorHeader, ScrollScreen } from '../../../shared/ui';
import { ManagerGate } from '../components/ManagerGate';
import { ProjectDetailsFields } from '../components/ProjectDetailsFields';
import type { ProjectView } from '../domain/projectView';
import { useEditProjectScreen } from '../hooks/useEditProjectScreen';

function ProjectEditor({ project }: { project: ProjectView }) {
  const { form, submit } = useEditProjectScreen(project);
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="Edit project"
          submitLabel="Save"
          isBusy={form.formState.isSubmitting}
          onSubmit={submit}
        />
      }
    >
      <ProjectDetailsFields form={form} />
    </ScrollScreen>
  );
}

export function EditProjectScreen({ route }: ScreenProps<'EditProject'>) {
  return (
    <ManagerGate projectId={route.params.projectId}>
      {project => <ProjectEditor project={project} />}
    </ManagerGate>
  );
}
