import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import type { TaskRow } from '../../../../shared/sync/collections';
import { useCollection } from '../../../../shared/sync/hooks';
import { Button, Card, Text } from '../../../../shared/ui';
import { Notice } from '../../../../shared/ui/Notice';
import type { ProjectView } from '../../../projects';
import { formatAddedDays } from '../../domain/changeOrders';
import { appendTaskNumber, typeLabels } from '../../domain/labels';
import { useToday } from '../../hooks/useToday';

/** Offers to move the remaining work by the days of an approved change order. */
export function MoveOffer({ project, task }: { project: ProjectView; task: TaskRow }) {
  const navigation = useAppNavigation();
  const today = useToday(project.timeZone);
  const reason = `${appendTaskNumber(typeLabels.change_order, task)}: ${task.title}`;
  const isMoved = useCollection(project.id, 'activities').rows.some(row => row.reason === reason);
  const openMove = () =>
    navigation.navigate('MoveTasks', {
      projectId: project.id,
      firstDate: today,
      dayCount: task.addedDayCount,
      reason,
    });
  if (isMoved) {
    return (
      <Notice
        icon={CalendarCheck}
        message="The schedule was moved for this change."
        action={{ label: 'Move again', onPress: openMove }}
        className="mt-3"
      />
    );
  }
  return (
    <Card className="mt-3 gap-3 p-3.5">
      <Text>{`This adds ${formatAddedDays(task.addedDayCount)}. You choose which tasks move.`}</Text>
      <Button label="Move the schedule" icon={CalendarClock} size="compact" onPress={openMove} />
    </Card>
  );
}
