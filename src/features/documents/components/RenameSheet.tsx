import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { preserveExtension, splitFileName } from '../../../shared/files/fileNames';
import type { MediaRow } from '../../../shared/sync/collections';
import { Button, FormField } from '../../../shared/ui';
import { createRenameSchema } from '../domain/fileNameSchema';
import type { FileActions } from '../hooks/useFileActions';
import { FormSheet } from './FormSheet';

export function RenameSheet({ file, actions }: { file: MediaRow; actions: FileActions }) {
  const { baseName, suffix } = splitFileName(file.fileName);
  const form = useForm({
    resolver: zodResolver(createRenameSchema(file.fileName)),
    defaultValues: { fileName: baseName },
    // Focusing selects the whole name, and the next key would replace it.
    shouldFocusError: false,
  });
  const handleSubmit = form.handleSubmit(({ fileName }) => {
    actions.closeSheet();
    if (preserveExtension(file.fileName, fileName) !== file.fileName)
      actions.update(file, { fileName });
  });
  const save = () => void handleSubmit();
  return (
    <FormSheet
      title="Rename"
      isVisible={actions.visibleSheet === 'rename'}
      onClose={actions.closeSheet}
      footer={<Button label="Save" onPress={save} />}
    >
      <View className="pt-2">
        <FormField
          control={form.control}
          name="fileName"
          label="File name"
          hint={`The name keeps its ${suffix} ending.`}
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={save}
        />
      </View>
    </FormSheet>
  );
}
