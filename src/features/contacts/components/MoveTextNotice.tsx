import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { View } from 'react-native';
import { formatList } from '../../../shared/format/text';
import { BottomSheet, Button, Text } from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import type { ProjectView } from '../../projects';
import { getFirstName } from '../domain/texts';
import { useMoveTexts } from '../hooks/useMoveTexts';

interface MoveTextNoticeProps {
  project: ProjectView;
  today: string;
  /** Limits the notice to the assignee of one task. */
  taskId?: string;
  className?: string;
}

function MoveTexts({ project, today, taskId, className }: MoveTextNoticeProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const moveTexts = useMoveTexts(project, today).filter(
    ({ tasks }) => !taskId || tasks.some(task => task.id === taskId),
  );
  const names = formatList(moveTexts.map(({ contact }) => getFirstName(contact)));
  return (
    <>
      {moveTexts.length > 0 && (
        <Notice
          icon={MessageSquare}
          tone="info"
          message={`Dates moved for ${names}`}
          action={{ label: 'Text them', onPress: () => setIsSheetOpen(true) }}
          className={className}
        />
      )}
      <BottomSheet
        title="Text the new dates"
        isVisible={isSheetOpen && moveTexts.length > 0}
        onClose={() => setIsSheetOpen(false)}
        onHidden={() => setIsSheetOpen(false)}
      >
        <Text variant="secondary" color="mutedText">
          They get no e-mail from Kingpost, so here is a text to send.
        </Text>
        {moveTexts.map(({ contact, text, send, dismiss }) => (
          <View key={contact.id} className="mt-4 gap-2">
            <View className="rounded-card bg-muted p-3.5">
              <Text selectable>{text}</Text>
            </View>
            <View className="flex-row flex-wrap gap-2">
              <Button
                label={`Text ${getFirstName(contact)}`}
                icon={MessageSquare}
                size="compact"
                className="grow"
                onPress={send}
              />
              <Button
                label="Already told"
                accessibilityLabel={`Already told ${getFirstName(contact)}`}
                variant="secondary"
                size="compact"
                className="grow"
                onPress={dismiss}
              />
            </View>
          </View>
        ))}
      </BottomSheet>
    </>
  );
}

/** Offers a Pro a ready text for each contact whose dates moved and who gets no e-mail. */
export function MoveTextNotice(props: MoveTextNoticeProps) {
  const { project } = props;
  return project.can('manageProject') && project.contacts.length > 0 && <MoveTexts {...props} />;
}
