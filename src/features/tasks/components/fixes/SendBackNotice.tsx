import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Task } from '../../../../shared/api/types';
import { Notice } from '../../../../shared/ui/Notice';
import type { ProjectView } from '../../../projects';
import { getSendBack } from '../../domain/fixes';

/** Says who sent the last fix back, and why. */
export function SendBackNotice({ project, task }: { project: ProjectView; task: Task }) {
  const review = getSendBack(task);
  if (!review) return null;
  const { name } = project.getPerson(review.reviewedBy);
  return (
    <Notice
      icon={Undo2}
      tone="warning"
      message={`${name} sent this back${review.note ? `: “${review.note}”` : '.'}`}
      className="mt-4"
    />
  );
}
