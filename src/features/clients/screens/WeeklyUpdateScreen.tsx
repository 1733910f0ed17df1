import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';
import { formatList } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  Card,
  EditorHeader,
  FieldError,
  Header,
  Icon,
  LoadingState,
  Screen,
  ScrollScreen,
  SectionLabel,
  Text,
} from '../../../shared/ui';
import { RestoredDraftNotice } from '../../../shared/ui/RestoredDraftNotice';
import { MessageInput } from '../../comments';
import { ArchivedNotice, ManagerGate, type ProjectView } from '../../projects';
import { PhotoChoice } from '../components/PhotoChoice';
import { useWeeklyDraft, type WeeklyDraft } from '../hooks/useWeeklyDraft';
import { useWeeklyUpdateEditor } from '../hooks/useWeeklyUpdateEditor';

const TITLE = 'Weekly update';

function Recipients({ project }: { project: ProjectView }) {
  const names = formatList(project.clients.map(client => client.name));
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon icon={Mail} color="mutedText" size={18} />
      <Text variant="secondary" color="mutedText" maxFontSizeMultiplier={1.4} className="flex-1">
        {names
          ? `Everyone can see this. It is e-mailed to ${names}, with the photos.`
          : 'Everyone can see this. There is no client to e-mail it to yet.'}
      </Text>
    </View>
  );
}

function WeeklyUpdateEditor({ project, draft }: { project: ProjectView; draft: WeeklyDraft }) {
  const editor = useWeeklyUpdateEditor(project, draft);
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title={TITLE}
          submitLabel="Post"
          isBusy={editor.isPosting}
          onSubmit={editor.submit}
        />
      }
      footer={
        <>
          <FieldError message={editor.error} />
          <Recipients project={project} />
        </>
      }
    >
      {editor.isRestored && <RestoredDraftNotice onDiscard={editor.discardDraft} />}
      <Card className="px-3.5">
        <MessageInput
          label="Update text"
          placeholder="No shared task changed this week. Write how the job is going."
          value={editor.text}
          onChangeText={editor.setText}
          variant="body"
          minHeight={140}
        />
      </Card>
      <SectionLabel label="Photos to include" count={editor.mediaIds.length || undefined} />
      {draft.photos.length === 0 && (
        <Text color="mutedText" className="px-0.5">
          No photos were shared with everyone this week.
        </Text>
      )}
      <View className="-mx-0.5 flex-row flex-wrap">
        {draft.photos.map(photo => (
          <View key={photo.id} className="w-1/3">
            <PhotoChoice
              photo={photo}
              role="checkbox"
              isSelected={editor.mediaIds.includes(photo.id)}
              onPress={() => editor.togglePhoto(photo.id)}
            />
          </View>
        ))}
      </View>
    </ScrollScreen>
  );
}

function WeeklyUpdateLoader({ project }: { project: ProjectView }) {
  const draft = useWeeklyDraft(project);
  if (draft.isLoaded && !project.archived)
    return <WeeklyUpdateEditor project={project} draft={draft} />;
  return (
    <Screen>
      <Header title={TITLE} />
      {project.archived ? (
        <ArchivedNotice className="mx-4" />
      ) : (
        <LoadingState shape="cards" error={draft.error} onRetry={draft.retry} />
      )}
    </Screen>
  );
}

export function WeeklyUpdateScreen({ route }: ScreenProps<'WeeklyUpdate'>) {
  return (
    <ManagerGate projectId={route.params.projectId}>
      {project => <WeeklyUpdateLoader project={project} />}
    </ManagerGate>
  );
}
