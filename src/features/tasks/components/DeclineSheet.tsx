import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import {
  BottomSheet,
  Button,
  createSubmitHandler,
  FieldError,
  FormField,
} from '../../../shared/ui';

const declineSchema = z.object({ note: createTextSchema(limits.answerNoteLength) });

interface DeclineSheetProps {
  isVisible: boolean;
  onSubmit: (note: string) => Promise<unknown>;
  onClose: () => void;
}

export function DeclineSheet({ isVisible, onSubmit, onClose }: DeclineSheetProps) {
  const form = useForm({ resolver: zodResolver(declineSchema), defaultValues: { note: '' } });
  const submit = createSubmitHandler(form, async ({ note }) => {
    await onSubmit(note);
    onClose();
    form.reset();
  });
  return (
    <BottomSheet
      title="Can’t make it"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Send" onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="note"
        label="When could you do it instead?"
        placeholder="I could start on Thursday."
        multiline
        autoFocus
      />
      <FieldError message={form.formState.errors.root?.message} />
    </BottomSheet>
  );
}
