import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { createTextSchema } from '../../../../shared/api/fields';
import { limits } from '../../../../shared/api/generated/rules';
import type { Task } from '../../../../shared/api/types';
import { BottomSheet, Button, TextField } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';

const noteSchema = createTextSchema(limits.answerNoteLength);

interface SendBackSheetProps {
  project: ProjectView;
  task: Task;
  isVisible: boolean;
  onClose: () => void;
  onSubmit: (note: string) => void;
}

/** Asks what is still wrong. The note stays when the sheet is closed and opened again. */
export function SendBackSheet({ project, task, onSubmit, ...sheetProps }: SendBackSheetProps) {
  const [note, setNote] = useState('');
  const error = noteSchema.safeParse(note).error?.issues[0]?.message;
  const recipientId = task.assigneeId ?? task.completedBy;
  const firstName = recipientId && project.getPerson(recipientId).name.split(' ')[0];
  return (
    <BottomSheet
      {...sheetProps}
      title="Send it back"
      footer={
        <Button
          label={firstName ? `Send back to ${firstName}` : 'Reopen the item'}
          icon={Undo2}
          isDisabled={note.trim() === '' || error !== undefined}
          onPress={() => onSubmit(note.trim())}
        />
      }
    >
      <TextField
        label="What still needs fixing?"
        placeholder="Still hazy in the top corner"
        hint="The item reopens with your note. A client reads it only as the assignee."
        multiline
        autoFocus
        value={note}
        error={error}
        onChangeText={setNote}
      />
    </BottomSheet>
  );
}
