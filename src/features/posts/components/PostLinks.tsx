import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { Task } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection, useRow } from '../../../shared/sync/hooks';
import { Card, CardGroup, ListRow } from '../../../shared/ui';
import type { ProjectView } from '../../projects';

/** The tasks and change orders that were made from a post. */
export function LinkedTasks({ projectId, postId }: { projectId: string; postId: string }) {
  const navigation = useAppNavigation();
  const tasks = useCollection(projectId, 'tasks').rows.filter(task => task.sourcePostId === postId);
  if (tasks.length === 0) return null;
  return (
    <CardGroup>
      {tasks.map(({ id, title, type }) => (
        <ListRow
          key={id}
          icon={type === 'change_order' ? FilePenLine : ListChecks}
          title={title}
          subtitle={type === 'change_order' ? 'Change order from this post' : 'Task from this post'}
          onPress={() => navigation.navigate('TaskDetail', { projectId, taskId: id })}
        />
      ))}
    </CardGroup>
  );
}

/** The post that a task was made from. */
export function SourcePostLink({ project, task }: { project: ProjectView; task: Task }) {
  const navigation = useAppNavigation();
  const post = useRow(project.id, 'posts', task.sourcePostId ?? undefined);
  if (!post) return null;
  return (
    <Card className="mt-4">
      <ListRow
        icon={MessageSquareText}
        title={`From a post by ${project.getPerson(post.authorId).name}`}
        onPress={() =>
          navigation.navigate('PostDetail', { projectId: project.id, postId: post.id })
        }
      />
    </Card>
  );
}
