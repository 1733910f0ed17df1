import { View } from 'react-native';
import type { Task } from '../../../../shared/api/types';
import { formatDateTime } from '../../../../shared/format/dates';
import { useRow } from '../../../../shared/sync/hooks';
import { useIsAbsenceConfirmed } from '../../../../shared/sync/useIsAbsenceConfirmed';
import { Avatar, SectionLabel, Text } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import { formatTaskTitle } from '../../domain/labels';
import { FixPhoto } from './FixPhoto';

function useFixComment({ id, projectId, fixCommentId }: Task) {
  const comment = useRow(projectId, 'comments', fixCommentId ?? undefined);
  const absentIds = fixCommentId && !comment ? [fixCommentId] : [];
  const isAbsenceConfirmed = useIsAbsenceConfirmed(projectId, 'comments', absentIds);
  return {
    comment: comment?.parentId === id ? comment : undefined,
    isLoading: absentIds.length > 0 && !isAbsenceConfirmed,
  };
}

function Paragraph({ label, text }: { label: string; text: string | null | undefined }) {
  if (!text) return null;
  return (
    <>
      <SectionLabel label={label} />
      <Text>{text}</Text>
    </>
  );
}

/** A punch item before and after its fix, with what was asked for. */
export function FixComparison({ project, task }: { project: ProjectView; task: Task }) {
  const { comment, isLoading } = useFixComment(task);
  const worker = task.completedBy && project.getPerson(task.completedBy);
  const facts = [
    worker && `Fixed by ${worker.name}`,
    task.completedAt && formatDateTime(task.completedAt),
    task.roomId && project.getLabelName(task.roomId),
  ];
  return (
    <>
      <Text role="heading" variant="title">
        {formatTaskTitle(task)}
      </Text>
      <View className="mt-1.5 flex-row items-center gap-2">
        {worker ? <Avatar person={worker} size={22} /> : null}
        <Text variant="secondary" color="mutedText" className="flex-1">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="mt-3 gap-2.5">
        <FixPhoto projectId={project.id} label="Before" mediaIds={task.mediaIds} />
        {task.status === 'done' && (
          <FixPhoto
            projectId={project.id}
            label="After"
            mediaIds={isLoading ? undefined : (comment?.mediaIds ?? [])}
          />
        )}
        {comment?.text ? <Text color="mutedText">{`“${comment.text}”`}</Text> : null}
      </View>
      <Paragraph
        label="Sent back for"
        text={task.review?.result === 'sent_back' ? task.review.note : null}
      />
      <Paragraph label="Notes" text={task.notes} />
    </>
  );
}
