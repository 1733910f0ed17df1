import { useMemo } from 'react';
import { View } from 'react-native';
import { useItem } from '../../../shared/items/useItem';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Header } from '../../../shared/ui';
import { ThreadLayout } from '../../comments';
import { MissingItem, ProjectGate, type ProjectView } from '../../projects';
import { ClientViews } from '../components/ClientViews';
import { PostByline } from '../components/PostByline';
import { PostContent } from '../components/PostContent';
import { PostLabels } from '../components/PostLabels';
import { LinkedTasks } from '../components/PostLinks';
import { PostMenu } from '../components/PostMenu';
import { UnsentCommentFooter } from '../components/UnsentCommentFooter';
import { useClientViews } from '../hooks/useClientViews';

function PostDetail({ project, postId }: { project: ProjectView; postId: string }) {
  const { item: post, lookup } = useItem(project.id, 'posts', postId);
  useClientViews(
    project,
    useMemo(() => (post ? [post] : []), [post]),
  );
  if (!post)
    return <MissingItem lookup={lookup} deletedFooter={<UnsentCommentFooter lookup={lookup} />} />;
  return (
    <ThreadLayout
      project={project}
      parentType="post"
      parent={post}
      header={<Header title="Post" trailing={<PostMenu project={project} post={post} />} />}
    >
      <View className="gap-3 border-b border-border pb-4 pt-1">
        <PostByline project={project} post={post} isTimeExact />
        <PostContent project={project} post={post} />
        <ClientViews project={project} post={post} />
        <PostLabels project={project} post={post} />
        <LinkedTasks projectId={project.id} postId={post.id} />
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
