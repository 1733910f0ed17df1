import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { formatDateTime } from '../../../../shared/format/dates';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import type { TaskRow } from '../../../../shared/sync/collections';
import { Button, Card, IconTile, ListRow } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import { isAwaitingCheck } from '../../domain/fixes';
import { SendBackNotice } from './SendBackNotice';

/** Where a punch item's fix stands: to check, accepted or sent back. */
export function FixSection({ project, task }: { project: ProjectView; task: TaskRow }) {
  const navigation = useAppNavigation();
  const { review } = task;
  if (task.status !== 'done') return <SendBackNotice project={project} task={task} />;
  if (isAwaitingCheck(project, task)) {
    const openCheck = () =>
      navigation.navigate('CheckFixes', { projectId: project.id, taskIds: [task.id] });
    return (
      <Card className="mt-3">
        <ListRow
          leading={<IconTile icon={ScanEye} tone="info" />}
          title="To check"
          subtitle="Waiting for a Pro"
          trailing={
            project.can('reviewFix') && (
              <Button label="Check fix" size="compact" onPress={openCheck} />
            )
          }
        />
      </Card>
    );
  }
  if (review?.result !== 'accepted' || review.fixNumber !== task.fixNumber) return null;
  return (
    <Card className="mt-3">
      <ListRow
        leading={<IconTile icon={BadgeCheck} tone="success" />}
        title={`Accepted by ${project.getPerson(review.reviewedBy).name}`}
        subtitle={formatDateTime(review.reviewedAt)}
      />
    </Card>
  );
}
