import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button, FieldError, FormField, Header, ScrollScreen, Text } from '../../../shared/ui';
import { ManagerGate } from '../components/ManagerGate';
import type { ProjectView } from '../domain/projectView';
import { useDeleteProjectScreen } from '../hooks/useDeleteProjectScreen';

function DeleteProjectForm({ project }: { project: ProjectView }) {
  const { form, submit } = useDeleteProjectScreen(project);
  return (
    <ScrollScreen
      header={<Header title="Delete project" />}
      footer={
        <Button
          label="Delete for everyone"
          variant="destructive"
          isBusy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <View className="mb-6 gap-1">
        <Text role="heading" variant="title">
          Delete {project.name}?
        </Text>
        <Text color="mutedText">
          Everyone loses its posts, tasks, decisions and files. A Pro can restore it from Account
          for 30 days. After that it is gone for good.
        </Text>
      </View>
      <FormField
        control={form.control}
        name="name"
        label="Type the project's name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FieldError message={form.formState.errors.root?.message} />
    </ScrollScreen>
  );
}

export function DeleteProjectScreen({ route }: ScreenProps<'DeleteProject'>) {
  return (
    <ManagerGate projectId={route.params.projectId}>
      {project => <DeleteProjectForm project={project} />}
    </ManagerGate>
  );
}
