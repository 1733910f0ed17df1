import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { Notice } from '../../../shared/ui/Notice';
import { useProjectList, useQuestions } from '../../projects';

export function NeedsReplyNotice({ threadId }: { threadId: string }) {
  const { questions, dismissQuestion } = useQuestions(useProjectList().value);
  const question = questions.find(candidate => candidate.threadId === threadId);
  if (!question) return null;
  return (
    <Notice
      icon={MessageCircleQuestionMark}
      tone="info"
      message={`${question.author.name} is waiting for a reply.`}
      action={{ label: 'Dismiss', onPress: () => dismissQuestion(question) }}
      className="mx-4 mt-2"
    />
  );
}
