import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { Task } from '../../../../shared/api/types';
import { Button } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import { SendBackSheet } from './SendBackSheet';

/** Outlasts a double tap, whose second tap would accept the next fix unseen. */
const ACCEPT_DELAY_MS = 500;

interface ReviewActionsProps {
  project: ProjectView;
  task: Task;
  onAccept: () => void;
  onSendBack: (note: string) => void;
}

/** The two answers to a fix. Give it a `key` for each task. */
export function ReviewActions({ project, task, onAccept, onSendBack }: ReviewActionsProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [seenFixNumber, setSeenFixNumber] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setSeenFixNumber(task.fixNumber), ACCEPT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [task.fixNumber]);
  return (
    <View className="flex-row gap-2">
      <Button
        label="Send back"
        icon={Undo2}
        variant="secondary"
        className="flex-1"
        onPress={() => setIsSheetVisible(true)}
      />
      <Button
        label="Accept"
        icon={Check}
        isDisabled={seenFixNumber !== task.fixNumber}
        className="flex-1"
        onPress={onAccept}
      />
      <SendBackSheet
        project={project}
        task={task}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSubmit={note => {
          setIsSheetVisible(false);
          onSendBack(note);
        }}
      />
    </View>
  );
}
