import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { Task } from '../../../shared/api/types';
import { Button, SectionLabel } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import type { ProjectView } from '../../projects';
import { getAssigneeName } from '../domain/assignment';
import { getCurrentDecision, type TaskPermissions } from '../domain/status';
import { CurrentDecision } from './DecisionRecord';
import { OptionList } from './OptionList';
import { Outcome } from './Outcome';

interface SelectionSectionProps {
  project: ProjectView;
  task: Task;
  permissions: TaskPermissions;
  chosenOptionId: string | undefined;
  onChoose: (optionId: string) => void;
  onReopen: () => void;
}

/** The options of a selection, led by its decision once it is approved. */
export function SelectionSection(props: SelectionSectionProps) {
  const { project, task, permissions, chosenOptionId, onChoose, onReopen } = props;
  const decision = getCurrentDecision(task);
  const options = task.options.filter(option => option.id !== decision?.optionId);
  const chooserName = task.isAssignedToClients ? 'a client' : getAssigneeName(project, task);
  const waitingMessage = chooserName
    ? `Waiting for ${chooserName} to choose.`
    : 'No one has been asked to choose yet.';
  return (
    <>
      {decision && (
        <Outcome>
          <CurrentDecision project={project} decision={decision} />
        </Outcome>
      )}
      {permissions.canReopen && (
        <Button
          label="Reopen"
          icon={RotateCcw}
          variant="secondary"
          size="compact"
          className="mt-2"
          onPress={onReopen}
        />
      )}
      {!decision && !permissions.canApprove && (
        <Notice icon={Hourglass} message={waitingMessage} className="mt-4" />
      )}
      {options.length > 0 && (
        <>
          <SectionLabel label={decision ? 'Other options' : 'Options'} count={options.length} />
          <OptionList
            task={task}
            currency={project.currency}
            options={options}
            chosenOptionId={chosenOptionId}
            onChoose={permissions.canApprove ? onChoose : undefined}
          />
        </>
      )}
    </>
  );
}
