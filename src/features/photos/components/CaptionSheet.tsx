import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { BottomSheet, Button, FormField } from '../../../shared/ui';

const captionFormSchema = z.object({ caption: createTextSchema(limits.captionLength) });

interface CaptionSheetProps {
  caption: string;
  isVisible: boolean;
  onClose: () => void;
  /** An empty caption removes the current one. */
  onSave: (caption: string) => void;
}

/** Edits a photo's caption. The typed text stays when the sheet is dismissed and opened again. */
export function CaptionSheet({ caption, isVisible, onClose, onSave }: CaptionSheetProps) {
  const form = useForm({ resolver: zodResolver(captionFormSchema), defaultValues: { caption } });
  const handleSubmit = form.handleSubmit(values => {
    onClose();
    if (values.caption !== caption) onSave(values.caption);
  });
  const save = () => void handleSubmit();
  return (
    <BottomSheet
      title="Caption"
      titleAccessory={<Button label="Cancel" variant="quiet" size="compact" onPress={onClose} />}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Save" onPress={save} />}
    >
      <FormField
        control={form.control}
        name="caption"
        label="What does the photo show?"
        hint="Search finds the photo by these words."
        autoFocus
        multiline
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={save}
      />
    </BottomSheet>
  );
}
