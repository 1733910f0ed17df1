import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { formatDateTime } from '../../../shared/format/dates';
import { useItem } from '../../../shared/items/useItem';
import type { ScreenProps } from '../../../shared/navigation/routes';
import type { TaskRow } from '../../../shared/sync/collections';
import { Button, Header, SectionLabel, Text } from '../../../shared/ui';
import { AttachmentList } from '../../attachments';
import { ThreadLayout } from '../../comments';
import { NextReminder } from '../../inbox';
import { SpotCard } from '../../pins';
import { SourcePostLink, UnsentCommentFooter } from '../../posts';
import { MissingItem, ProjectGate, type ProjectView } from '../../projects';
import { ConfirmationSection } from '../components/ConfirmationSection';
import { AnswerButtons, ChangeOrderSection } from '../components/changeOrders/ChangeOrderSection';
import { EarlierDecisions } from '../components/DecisionRecord';
import { EarlierWordingSheet } from '../components/detail/EarlierWordingSheet';
import { HistoryItem } from '../components/detail/HistoryItem';
import { SelectionSection } from '../components/SelectionSection';
import { StatusSection } from '../components/StatusSection';
import { TaskMenu } from '../components/TaskMenu';
import { TaskOverview } from '../components/TaskOverview';
import type { Activity } from '../domain/history';
import { appendTaskNumber, typeLabels } from '../domain/labels';
import { isApprovalRequired } from '../domain/status';
import { useChangeOrderAnswer } from '../hooks/useChangeOrderAnswer';
import { useTaskDetailScreen } from '../hooks/useTaskDetailScreen';
import { useTaskHistory } from '../hooks/useTaskHistory';

function TaskDetail({ project, task }: { project: ProjectView; task: TaskRow }) {
  const screen = useTaskDetailScreen(project, task);
  const { permissions, chosenOption } = screen;
  const history = useTaskHistory(project, task);
  const [wordingSheet, setWordingSheet] = useState<{ isVisible: boolean; activity?: Activity }>({
    isVisible: false,
  });

  const answer = useChangeOrderAnswer(project, task);
  const isChangeOrder = task.type === 'change_order';

  function renderMainAction() {
    if (isChangeOrder)
      return answer.isAnswerable && <AnswerButtons project={project} task={task} answer={answer} />;
    if (permissions.canApprove) {
      const label = chosenOption ? `Approve ${chosenOption.name}` : 'Choose an option';
      return <Button label={label} isDisabled={!chosenOption} onPress={screen.approveOption} />;
    }
    if (permissions.canChangeStatus && task.status !== 'done' && !isApprovalRequired(task))
      return <Button label="Mark as done" icon={Check} onPress={screen.completeTask} />;
    return undefined;
  }

  return (
    <ThreadLayout
      project={project}
      parentType="task"
      parent={task}
      events={history}
      renderEvent={entry => (
        <HistoryItem
          project={project}
          entry={entry}
          onOpenWording={activity => setWordingSheet({ isVisible: true, activity })}
        />
      )}
      action={renderMainAction()}
      header={
        <Header
          title={appendTaskNumber(typeLabels[task.type], task)}
          trailing={
            <TaskMenu
              task={task}
              permissions={permissions}
              onEdit={screen.openEditor}
              onDuplicate={screen.openDuplicate}
              onDelete={screen.deleteTask}
            />
          }
        />
      }
    >
      <TaskOverview project={project} task={task} />
      <ConfirmationSection project={project} task={task} />
      {/* An outcome slides in when it happens, not when the screen opens. */}
      <LayoutAnimationConfig skipEntering>
        {isChangeOrder && <ChangeOrderSection project={project} task={task} answer={answer} />}
        {task.options.length > 0 && (
          <SelectionSection
            project={project}
            task={task}
            permissions={permissions}
            chosenOptionId={chosenOption?.id}
            onChoose={screen.chooseOption}
            onReopen={screen.reopenTask}
          />
        )}
        {!isApprovalRequired(task) && (
          <StatusSection
            project={project}
            task={task}
            permissions={permissions}
            onChange={screen.setStatus}
          />
        )}
      </LayoutAnimationConfig>
      <EarlierDecisions project={project} task={task} />
      <SourcePostLink project={project} task={task} />
      <SpotCard item={task} className="mt-4" />
      {task.mediaIds.length > 0 && !isChangeOrder && (
        <>
          <SectionLabel label="Attachments" count={task.mediaIds.length} />
          <AttachmentList projectId={project.id} mediaIds={task.mediaIds} />
        </>
      )}
      {isApprovalRequired(task) && <NextReminder project={project} task={task} />}
      <Text variant="secondary" color="mutedText" className="mt-4 px-0.5">
        {`Added by ${project.getPerson(task.createdBy).name} · ${formatDateTime(task.performedAt)}`}
      </Text>
      <EarlierWordingSheet
        project={project}
        task={task}
        activity={wordingSheet.activity}
        isVisible={wordingSheet.isVisible}
        onClose={() => setWordingSheet({ ...wordingSheet, isVisible: false })}
      />
    </ThreadLayout>
  );
}

function TaskLoader({ project, taskId }: { project: ProjectView; taskId: string }) {
  const { item: task, lookup } = useItem(project.id, 'tasks', taskId);
  return task ? (
    <TaskDetail project={project} task={task} />
  ) : (
    <MissingItem lookup={lookup} deletedFooter={<UnsentCommentFooter lookup={lookup} />} />
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { projectId, taskId } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {project => <TaskLoader key={taskId} project={project} taskId={taskId} />}
    </ProjectGate>
  );
}
