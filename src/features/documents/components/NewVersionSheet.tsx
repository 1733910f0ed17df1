import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { preserveExtension, splitFileName } from '../../../shared/files/fileNames';
import {
  Button,
  Chip,
  ChipGroup,
  createSubmitHandler,
  FieldError,
  FormField,
} from '../../../shared/ui';
import { createRenameSchema } from '../domain/fileNameSchema';
import type { NewVersion, PickedVersion } from '../hooks/useNewVersion';
import { FormSheet } from './FormSheet';

function VersionForm({ newVersion, picked }: { newVersion: NewVersion; picked: PickedVersion }) {
  const { file, document } = picked;
  const currentName = splitFileName(document.fileName).baseName;
  const pickedName = splitFileName(file.name).baseName;
  const form = useForm({
    resolver: zodResolver(
      createRenameSchema(file.name).extend({
        versionNote: createTextSchema(limits.versionNoteLength),
      }),
    ),
    defaultValues: { fileName: pickedName, versionNote: '' },
  });
  const typedName = useWatch({ control: form.control, name: 'fileName' });
  const upload = createSubmitHandler(form, ({ fileName, versionNote }) =>
    newVersion.submit(picked, {
      // An unchanged name is not sent, so that it cannot undo someone else's rename.
      ...(fileName !== currentName && { newName: preserveExtension(file.name, fileName) }),
      ...(versionNote && { versionNote }),
    }),
  );
  return (
    <FormSheet
      title="New version"
      isVisible={newVersion.isSheetVisible}
      onClose={newVersion.closeSheet}
      onHidden={newVersion.finish}
      footer={
        <>
          <FieldError message={form.formState.errors.root?.message} />
          <Button
            label="Upload"
            isBusy={form.formState.isSubmitting}
            isDisabled={picked.isSubmitted}
            onPress={upload}
          />
        </>
      }
    >
      <View className="gap-2 pt-2">
        <FormField control={form.control} name="fileName" label="File name" autoCorrect={false} />
        {pickedName !== currentName && (
          <ChipGroup label="Suggested names">
            {[pickedName, currentName].map(name => (
              <Chip
                key={name}
                role="radio"
                label={name === currentName ? `Keep “${name}”` : name}
                isSelected={name === typedName}
                onPress={() => form.setValue('fileName', name)}
              />
            ))}
          </ChipGroup>
        )}
        <FormField
          control={form.control}
          name="versionNote"
          label="What changed"
          placeholder="Island moved 6 in."
          hint="Everyone who can read the file gets this note."
          multiline
        />
      </View>
    </FormSheet>
  );
}

export function NewVersionSheet({ newVersion }: { newVersion: NewVersion }) {
  const picked = newVersion.pickedVersion;
  return picked ? (
    <VersionForm key={picked.file.path} newVersion={newVersion} picked={picked} />
  ) : null;
}
