import type { Task } from '../../../../shared/api/types';
import { parseCalendarDate } from '../../../../shared/calendar/dateFormats';
import { useServices } from '../../../../shared/ports/services';
import type { ProjectView } from '../../../projects';
import type { DateField, TaskPlan } from '../../hooks/useTaskPlan';
import { AssigneePicker } from '../AssigneePicker';

export interface PlanProps {
  project: ProjectView;
  task: Task;
  plan: TaskPlan;
}

const dateFields: { field: DateField; title: string }[] = [
  { field: 'startDate', title: 'Start date' },
  { field: 'dueDate', title: 'Due date' },
];

export function PlanPickers({ project, task, plan }: PlanProps) {
  const { DateTimePicker } = useServices();
  return (
    <>
      {dateFields.map(({ field, title }) => (
        <DateTimePicker
          key={field}
          mode="date"
          title={title}
          isVisible={plan.openField === field}
          initialValue={parseCalendarDate(
            task[field] ?? task.dueDate ?? task.startDate ?? plan.today,
          )}
          onPick={date => plan.saveDate(field, date)}
          onClose={plan.closePicker}
        />
      ))}
      <AssigneePicker
        project={project}
        task={task}
        isVisible={plan.openField === 'assigneeId'}
        onChange={plan.saveAssignee}
        onClose={plan.closePicker}
      />
    </>
  );
}
