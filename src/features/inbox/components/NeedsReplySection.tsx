import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useRelativeTime } from '../../../shared/format/useRelativeTime';
import { Avatar, Button, CardGroup, IconButton, SectionLabel, Text } from '../../../shared/ui';
import type { Question } from '../../projects';
import { useOpenLinkedItem } from '../hooks/useOpenItem';

const COLLAPSED_ROW_COUNT = 3;

interface NeedsReplySectionProps {
  questions: Question[];
  onDismiss: (question: Question) => void;
}

function QuestionRow({ question, onDismiss }: { question: Question; onDismiss: () => void }) {
  const { projectId, projectName, threadType, threadId, messageId, author } = question;
  const time = useRelativeTime(question.createdAt);
  const openItem = useOpenLinkedItem();
  const excerpt = question.excerpt || 'Sent an attachment';
  const commentId = messageId === threadId ? undefined : messageId;
  return (
    <View>
      <Pressable
        role="button"
        aria-label={`Reply to ${author.name}: ${excerpt}. ${projectName}, ${time}`}
        onPress={() => openItem({ projectId, refType: threadType, refId: threadId, commentId })}
        className="flex-row items-start gap-3 py-3 pl-3.5 pr-12 active:bg-muted"
      >
        <Avatar person={author} size={40} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={1}>
            {author.name}
          </Text>
          <Text numberOfLines={3}>{excerpt}</Text>
          <Text variant="secondary" color="mutedText" numberOfLines={2}>
            {`${time} · ${projectName}`}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={X}
        label={`Dismiss the message from ${author.name}`}
        color="mutedText"
        size={18}
        className="absolute right-0.5 top-0.5"
        onPress={onDismiss}
      />
    </View>
  );
}

export function NeedsReplySection({ questions, onDismiss }: NeedsReplySectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (questions.length === 0) return null;
  const shownQuestions = isExpanded ? questions : questions.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = questions.length - shownQuestions.length;
  return (
    <View role="group" aria-label="Needs reply">
      <SectionLabel label="Needs reply" count={questions.length} color="warning" />
      <CardGroup>
        {shownQuestions.map(question => (
          <QuestionRow
            key={question.threadId}
            question={question}
            onDismiss={() => onDismiss(question)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={`Show ${hiddenCount} more`}
            variant="link"
            size="compact"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CardGroup>
    </View>
  );
}
