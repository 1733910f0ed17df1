import { useState } from 'react';
import { useEditDraft } from '../../../shared/items/useEditDraft';
import { useFailedEdit } from '../../../shared/items/useFailedEdit';
import { useItem } from '../../../shared/items/useItem';
import type { ScreenProps } from '../../../shared/navigation/routes';
import type { TaskRoutes } from '../../../shared/navigation/taskRoutes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useRow } from '../../../shared/sync/hooks';
import { useDraft } from '../../../shared/sync/useDraft';
import { Button, EmptyState, Header, Screen } from '../../../shared/ui';
import { UnsentCommentFooter } from '../../posts';
import { canRead, MissingItem, ProjectGate, type ProjectView } from '../../projects';
import { NewTaskEditor } from '../components/editor/NewTaskEditor';
import { SavedTaskEditor } from '../components/editor/SavedTaskEditor';
import { createFirstSetup, type NewTaskSetup } from '../domain/newTaskSetup';
import { createPostValues } from '../domain/postValues';
import { getTaskPermissions } from '../domain/status';
import type { TaskValues } from '../domain/taskForm';
import { createDuplicateValues, createTaskValues, EMPTY_TASK_VALUES } from '../domain/taskValues';

const TASK_DRAFT_NAME = 'task';

/** Each way to start a task has its own draft, so that an unrelated one does not take its place. */
function getDraftName({
  originalId,
  sourcePostId,
  pin,
  markup,
  photo,
  type = 'task',
}: TaskRoutes['TaskEditor']): string {
  if (originalId) return `duplicateTask/${originalId}`;
  if (sourcePostId) return `postTask/${sourcePostId}/${type}`;
  if (photo) return `photoTask/${photo.mediaId}`;
  if (pin || markup) return 'sheetTask';
  return type === 'task' ? TASK_DRAFT_NAME : `newTask/${type}`;
}

function ReadOnlyState({ project }: { project: ProjectView }) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header title="Task" />
      <EmptyState
        illustration="locked"
        title={project.archived ? 'This project is archived' : "You can't edit this task"}
        message={
          project.archived
            ? 'Its tasks can be changed again once a Pro unarchives it.'
            : 'Leave a comment to ask the team for a change.'
        }
      >
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

function NewTaskLoader({
  project,
  params,
}: {
  project: ProjectView;
  params: TaskRoutes['TaskEditor'];
}) {
  const { isLoaded, initialValue, saveDraft, clearDraft } = useDraft<TaskValues>(
    project.id,
    getDraftName(params),
  );
  const original = useRow(project.id, 'tasks', params.originalId);
  const sourcePost = useRow(project.id, 'posts', params.sourcePostId);
  const copiedValues = original
    ? createDuplicateValues(original)
    : sourcePost && createPostValues(sourcePost);
  const [restart, setRestart] = useState<{ count: number; setup?: NewTaskSetup }>({ count: 0 });
  if (project.archived) return <ReadOnlyState project={project} />;
  if (!isLoaded) return <Screen>{null}</Screen>;

  return (
    <NewTaskEditor
      key={restart.count}
      project={project}
      setup={restart.setup ?? createFirstSetup(project, params, initialValue, copiedValues)}
      saveDraft={saveDraft}
      clearDraft={clearDraft}
      onRestart={setup => setRestart({ count: restart.count + 1, setup })}
    />
  );
}

function SavedTaskLoader({ project, taskId }: { project: ProjectView; taskId: string }) {
  const { item, firstSeenItem: task, lookup } = useItem(project.id, 'tasks', taskId);
  const savedValues = task ? createTaskValues(task) : EMPTY_TASK_VALUES;
  const failedEdit = useFailedEdit(taskId, task, createTaskValues);
  const draft = useEditDraft(project.id, `${TASK_DRAFT_NAME}/${taskId}`, savedValues, failedEdit);
  if (!task || !canRead(project.role, task.visibility))
    return <MissingItem lookup={lookup} deletedFooter={<UnsentCommentFooter lookup={lookup} />} />;
  if (!getTaskPermissions(project, task).canEdit) return <ReadOnlyState project={project} />;
  if (!draft.isLoaded) return <Screen>{null}</Screen>;
  return (
    <SavedTaskEditor
      project={project}
      task={task}
      currentTask={item ?? task}
      draft={draft}
      isDeleted={lookup.isDeleted}
    />
  );
}

export function TaskEditorScreen({ route: { params } }: ScreenProps<'TaskEditor'>) {
  return (
    <ProjectGate projectId={params.projectId}>
      {project =>
        params.taskId ? (
          <SavedTaskLoader project={project} taskId={params.taskId} />
        ) : (
          <NewTaskLoader project={project} params={params} />
        )
      }
    </ProjectGate>
  );
}
