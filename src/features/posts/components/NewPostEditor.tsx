import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { formatList } from '../../../shared/format/text';
import type { Draft } from '../../../shared/sync/useDraft';
import { Chip, ChipGroup, EditorHeader } from '../../../shared/ui';
import { RestoredDraftNotice } from '../../../shared/ui/RestoredDraftNotice';
import type { ProjectView } from '../../projects';
import type { PostForm } from '../domain/postForm';
import { useNewPost } from '../hooks/useNewPost';
import { PostEditor } from './PostEditor';

export function NewPostEditor({
  project,
  draft,
}: {
  project: ProjectView;
  draft: Draft<PostForm>;
}) {
  const { state, isDraftRestored, canNotifyClients, submit, cancel, discardDraft } = useNewPost(
    project,
    draft,
  );
  const { notifiesClients = false } = state.values;
  return (
    <PostEditor
      project={project}
      state={state}
      header={
        <EditorHeader title="New post" submitLabel="Post" onSubmit={submit} onCancel={cancel} />
      }
      options={
        canNotifyClients && (
          <ChipGroup label="Notifications">
            <Chip
              role="checkbox"
              label={`Notify ${formatList(project.clients.map(client => client.name))}`}
              icon={notifiesClients ? BellRing : Bell}
              isSelected={notifiesClients}
              onPress={() => state.updateValues({ notifiesClients: !notifiesClients })}
            />
          </ChipGroup>
        )
      }
      notice={isDraftRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
    />
  );
}
