import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import type { PostRow } from '../../../shared/sync/collections';
import { useRow } from '../../../shared/sync/hooks';
import { ActionSheet, Header, IconButton } from '../../../shared/ui';
import { AttachmentList } from '../../attachments';
import { MessageText, ThreadLayout } from '../../comments';
import { ProjectGate, type ProjectView } from '../../projects';
import { MissingPost } from '../components/MissingPost';
import { PostByline } from '../components/PostByline';
import { PostLabels } from '../components/PostLabels';
import { usePostActions } from '../hooks/usePostActions';

function PostMenu({ project, post }: { project: ProjectView; post: PostRow }) {
  const actions = usePostActions(project, post);
  const [isVisible, setIsVisible] = useState(false);
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label="Post actions" onPress={() => setIsVisible(true)} />
      <ActionSheet
        title="Post"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={actions}
      />
    </>
  );
}

function PostDetail({ project, postId }: { project: ProjectView; postId: string }) {
  const post = useRow(project.id, 'posts', postId);
  if (!post) return <MissingPost projectId={project.id} postId={postId} />;
  return (
    <ThreadLayout
      project={project}
      parentType="post"
      parent={post}
      header={<Header title="Post" trailing={<PostMenu project={project} post={post} />} />}
    >
      <View className="gap-3 border-b border-border pb-4 pt-1">
        <PostByline project={project} post={post} isTimeExact />
        <MessageText
          project={project}
          text={post.text}
          mentionedUserIds={post.mentionedUserIds}
          isSelectable
        />
        <AttachmentList projectId={project.id} mediaIds={post.mediaIds} />
        <PostLabels project={project} post={post} />
      </View>
    </ThreadLayout>
  );
}

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>) {
  const { projectId, postId } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {project => <PostDetail key={postId} project={project} postId={postId} />}
    </ProjectGate>
  );
}
