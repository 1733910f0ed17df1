import type { ProjectSummary, Schemas } from '../../../shared/api/types';
import type { Operation } from '../../../shared/sync/operations';

/** Sent marks only bridge the time until the project list reflects them, so few are kept. */
const MAX_SENT_MARK_COUNT = 200;

/** What the user did with a post or task, up to one of its messages. */
export interface ThreadMark {
  /** `seen` is a client's view of a post that notified them, which may have been read before. */
  type: 'read' | 'seen' | 'dismissed';
  projectId: string;
  threadId: string;
  /** The `createdAt` of that message. It is a server timestamp. */
  createdUntil: string;
  isSent?: boolean;
}

export type Question = Schemas['Question'] & { projectId: string; projectName: string };

export function isMarked(
  marks: ThreadMark[],
  type: ThreadMark['type'],
  threadId: string,
  createdAt: string,
): boolean {
  return marks.some(
    mark => mark.type === type && mark.threadId === threadId && mark.createdUntil >= createdAt,
  );
}

/** Returns `marks`, newest first, with `mark` in place of the one that it supersedes. */
export function addThreadMark(marks: ThreadMark[], mark: ThreadMark): ThreadMark[] {
  if (isMarked(marks, mark.type, mark.threadId, mark.createdUntil)) return marks;
  const others = marks.filter(
    ({ type, threadId }) => type !== mark.type || threadId !== mark.threadId,
  );
  return [mark, ...others.filter((other, index) => !other.isSent || index < MAX_SENT_MARK_COUNT)];
}

function isAnswer({ change, state, createdAt }: Operation, question: Schemas['Question']): boolean {
  return (
    change.type === 'comment.create' &&
    change.body.parentId === question.threadId &&
    (state === 'waiting' || state === 'acknowledged') &&
    createdAt >= question.createdAt
  );
}

/** Lists the questions, oldest first, without those that this phone has answered or dismissed. */
export function listOpenQuestions(
  projects: Pick<ProjectSummary, 'id' | 'name' | 'questions'>[],
  marks: ThreadMark[],
  operations: Operation[],
): Question[] {
  return projects
    .flatMap(({ id, name, questions }) =>
      questions.map(question => ({ ...question, projectId: id, projectName: name })),
    )
    .filter(question => !isMarked(marks, 'dismissed', question.threadId, question.createdAt))
    .filter(question => !operations.some(operation => isAnswer(operation, question)))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}
