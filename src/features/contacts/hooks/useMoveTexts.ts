import { useMemo } from 'react';
import { useCollection } from '../../../shared/sync/hooks';
import { useStoredMarks } from '../../../shared/sync/useStoredMarks';
import { withErrorToast } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { formatMoveText, getMoveMark, listUntoldMoves, type UntoldMoves } from '../domain/texts';
import { usePhoneActions } from './usePhoneActions';

/** The ready texts for the contacts whose dates moved and who get no e-mail. */
export function useMoveTexts(project: ProjectView, today: string) {
  const { sendText } = usePhoneActions();
  const { rows: tasks } = useCollection(project.id, 'tasks');
  const { marks, setMarks } = useStoredMarks(`toldMoves/${project.id}`);
  const untoldMoves = useMemo(
    () => (marks ? listUntoldMoves(project.contacts, tasks, marks) : []),
    [project.contacts, tasks, marks],
  );

  /** Also drops the marks of moves that are over, so that the list stays short. */
  function markAsTold(moves: UntoldMoves) {
    const currentMarks = tasks.filter(task => task.movedFrom).map(getMoveMark);
    const toldMarks = [...(marks ?? []), ...moves.tasks.map(getMoveMark)];
    return setMarks(currentMarks.filter(mark => toldMarks.includes(mark)));
  }

  return untoldMoves.map(moves => {
    const text = formatMoveText(moves, project.name, today);
    return {
      ...moves,
      text,
      dismiss: withErrorToast(() => markAsTold(moves)),
      send: withErrorToast(async () => {
        await sendText(moves.contact.phone, text);
        await markAsTold(moves);
      }),
    };
  });
}
