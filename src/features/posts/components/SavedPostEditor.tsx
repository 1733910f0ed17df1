import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EditorHeader } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import { RestoredDraftNotice } from '../../../shared/ui/RestoredDraftNotice';
import { getAbsenceText } from '../../projects';
import { useEditPost, type SavedPostEditorProps } from '../hooks/useEditPost';
import { PostEditor } from './PostEditor';

export function SavedPostEditor(props: SavedPostEditorProps) {
  const { project, draft, isDeleted } = props;
  const { state, submit } = useEditPost(props);
  return (
    <PostEditor
      project={project}
      state={state}
      header={<EditorHeader title="Edit post" submitLabel="Save" onSubmit={submit} />}
      notice={
        <>
          {draft.initialValue && <RestoredDraftNotice />}
          {isDeleted && (
            <Notice
              icon={TriangleAlert}
              tone="warning"
              message={`${getAbsenceText(project.role).title}. Save to keep your work as the draft of a new post.`}
              className="mb-3"
            />
          )}
        </>
      }
    />
  );
}
