import { View } from 'react-native';
import { formatCount } from '../../../shared/format/text';
import {
  Button,
  FieldError,
  FormField,
  Header,
  Screen,
  ScrollScreen,
  Text,
} from '../../../shared/ui';
import { currentPasswordFieldProps } from '../../auth';
import { ConnectionRequiredState } from '../components/ConnectionRequiredState';
import { DeletionEffects } from '../components/DeletionEffects';
import { OwnForgotPasswordLink } from '../components/OwnForgotPasswordLink';
import { SoleProProjectCard } from '../components/SoleProProjectCard';
import { useDeleteAccountScreen } from '../hooks/useDeleteAccountScreen';

export function DeleteAccountScreen() {
  const { form, submit, projects, ...screen } = useDeleteAccountScreen();
  const header = <Header title="Delete account" />;

  if (!projects) {
    return (
      <Screen>
        {header}
        <ConnectionRequiredState error={screen.error} onRetry={screen.refresh} />
      </Screen>
    );
  }

  if (projects.length > 0) {
    return (
      <ScrollScreen header={header}>
        <Text role="heading" variant="title">
          First, hand over your projects
        </Text>
        <Text color="mutedText" className="mb-4 mt-1">
          You're the only Pro of {formatCount(projects.length, 'project')}. Make someone else a Pro,
          or archive the project, to continue.
        </Text>
        <View className="gap-3">
          {projects.map(project => (
            <SoleProProjectCard
              key={project.id}
              project={project}
              onTransferRole={screen.transferRole}
              onArchive={screen.archiveProject}
            />
          ))}
        </View>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          isBusy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text role="heading" variant="title" className="mb-3">
        Before you go
      </Text>
      <DeletionEffects />
      <View className="mt-6">
        <FormField
          control={form.control}
          name="password"
          label="Your password"
          {...currentPasswordFieldProps}
          labelAccessory={<OwnForgotPasswordLink />}
          returnKeyType="done"
        />
        <FieldError message={form.formState.errors.root?.message} />
      </View>
    </ScrollScreen>
  );
}
