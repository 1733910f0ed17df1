import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { useItem } from '../../../shared/items/useItem';
import type { ScreenProps } from '../../../shared/navigation/routes';
import type { TaskRow } from '../../../shared/sync/collections';
import { useDraft, type Draft } from '../../../shared/sync/useDraft';
import {
  Button,
  Header,
  Icon,
  Screen,
  ScrollScreen,
  SectionLabel,
  Text,
  TextField,
} from '../../../shared/ui';
import { AttachmentTray } from '../../attachments';
import { AudienceLine } from '../../comments';
import { MissingItem, ProjectGate, type ProjectView } from '../../projects';
import { PunchThumbnail } from '../components/fixes/PunchThumbnail';
import { SendBackNotice } from '../components/fixes/SendBackNotice';
import type { FixDraft } from '../domain/fixes';
import { formatTaskTitle } from '../domain/labels';
import { useCompleteFixScreen } from '../hooks/useCompleteFixScreen';

interface FixFormProps {
  project: ProjectView;
  task: TaskRow;
  draft: Draft<FixDraft>;
}

function FixForm({ project, task, draft }: FixFormProps) {
  const screen = useCompleteFixScreen(project, task, draft);
  const { attachmentEditor } = screen;
  const hasPhotos = attachmentEditor.photos.length > 0;
  return (
    <ScrollScreen
      header={<Header title="Show the fix" />}
      footer={
        <>
          <AudienceLine project={project} visibility={task.visibility} />
          <Button
            label={hasPhotos ? 'Mark as done' : 'Done without a photo'}
            icon={Check}
            variant={hasPhotos ? 'primary' : 'secondary'}
            isBusy={screen.isSaving}
            isDisabled={screen.noteError !== undefined}
            onPress={screen.saveFix}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <PunchThumbnail task={task} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{formatTaskTitle(task)}</Text>
          <Text variant="secondary" color="mutedText">
            {project.can('reviewFix')
              ? 'The photo goes on the punch list, beside the first one.'
              : 'A Pro checks the fix, and can do it from your photo.'}
          </Text>
        </View>
      </View>
      <SendBackNotice project={project} task={task} />
      <View className={hasPhotos ? '-mb-3' : 'mb-0'}>
        <SectionLabel label="After" />
      </View>
      {!hasPhotos && (
        <Pressable
          role="button"
          onPress={attachmentEditor.addCameraPhotos}
          className="min-h-36 items-center justify-center gap-2 rounded-card border border-dashed border-outline active:bg-muted"
        >
          <Icon icon={Camera} color="link" size={28} />
          <Text weight="semibold" color="link">
            Photograph the fix
          </Text>
        </Pressable>
      )}
      <AttachmentTray editor={attachmentEditor} />
      <View className="mt-4">
        <TextField
          label="Note (optional)"
          placeholder="What did you do?"
          multiline
          value={screen.note}
          error={screen.noteError}
          onChangeText={screen.setNote}
        />
      </View>
    </ScrollScreen>
  );
}

function FixLoader({ project, taskId }: { project: ProjectView; taskId: string }) {
  const { item: task, lookup } = useItem(project.id, 'tasks', taskId);
  const draft = useDraft<FixDraft>(project.id, `fix/${taskId}`);
  if (!task) return <MissingItem lookup={lookup} />;
  if (!draft.isLoaded) return <Screen>{null}</Screen>;
  return <FixForm project={project} task={task} draft={draft} />;
}

/** Completes a punch item. It opens the camera first. */
export function CompleteFixScreen({ route }: ScreenProps<'CompleteFix'>) {
  const { projectId, taskId } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {project => <FixLoader project={project} taskId={taskId} />}
    </ProjectGate>
  );
}
