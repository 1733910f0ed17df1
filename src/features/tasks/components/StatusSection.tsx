import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import type { Task } from '../../../shared/api/types';
import { formatDateTime } from '../../../shared/format/dates';
import { Button, Card, IconTile, ListRow, SectionLabel, SegmentedRow } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { statusLabels } from '../domain/labels';
import type { TaskPermissions } from '../domain/status';
import { FixSection } from './fixes/FixSection';
import { Outcome } from './Outcome';

const unfinishedStatuses = ['open', 'in_progress'] as const;

interface StatusSectionProps {
  project: ProjectView;
  task: Task;
  permissions: TaskPermissions;
  onChange: (status: Task['status']) => void;
}

/** The status control of an unfinished task, or who completed it and when. */
function StatusControl({ project, task, permissions, onChange }: StatusSectionProps) {
  if (task.completedAt && task.completedBy) {
    return (
      <Outcome>
        <Card className="mt-4">
          <ListRow
            leading={<IconTile icon={CircleCheck} tone="success" />}
            title={`Completed by ${project.getPerson(task.completedBy).name}`}
            subtitle={formatDateTime(task.completedAt)}
            trailing={
              permissions.canReopen && (
                <Button
                  label="Reopen"
                  variant="link"
                  size="compact"
                  className="-mr-2"
                  onPress={() => onChange('open')}
                />
              )
            }
          />
        </Card>
      </Outcome>
    );
  }
  if (!permissions.canChangeStatus) return null;
  return (
    <View>
      <SectionLabel label="Status" />
      <SegmentedRow<Task['status']>
        segments={unfinishedStatuses.map(value => ({ value, label: statusLabels[value] }))}
        value={task.status}
        onChange={onChange}
      />
    </View>
  );
}

export function StatusSection(props: StatusSectionProps) {
  return (
    <>
      <StatusControl {...props} />
      <FixSection project={props.project} task={props.task} />
    </>
  );
}
