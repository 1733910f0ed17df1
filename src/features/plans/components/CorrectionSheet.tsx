import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { unwrapReply } from '../../../shared/api/client';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { useSync } from '../../../shared/session/hooks';
import { Button, createSubmitHandler, FieldError, FormField } from '../../../shared/ui';
import { FormSheet } from '../../documents';
import type { PlanSheet } from '../domain/planRows';

const correctionSchema = z.object({
  number: createTextSchema(limits.sheetNumberLength),
  title: createTextSchema(limits.sheetTitleLength),
});

interface CorrectionSheetProps extends PlanSheet {
  isVisible: boolean;
  onClose: () => void;
  /** A number can join the sheet to an earlier one, which changes its id. */
  onCorrected: (sheetId: string) => void;
}

export function CorrectionSheet({
  plan,
  sheet,
  isVisible,
  onClose,
  onCorrected,
}: CorrectionSheetProps) {
  const { api, puller } = useSync();
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    values: { number: sheet.number ?? '', title: sheet.title ?? '' },
  });
  const save = createSubmitHandler(form, async body => {
    const params = { path: { id: plan.id, sheetId: sheet.id } };
    const { id } = await unwrapReply(api.PATCH('/media/{id}/sheets/{sheetId}', { params, body }));
    await puller.pullProject(plan.projectId);
    onCorrected(id);
    onClose();
  });
  return (
    <FormSheet
      title={`Name page ${sheet.pageNumber}`}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => form.reset()}
      footer={
        <>
          <FieldError message={form.formState.errors.root?.message} />
          <Button label="Save" isBusy={form.formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <View className="gap-4 pt-2">
        <FormField
          control={form.control}
          name="number"
          label="Sheet number"
          placeholder="A-101"
          hint="Pins follow this number to later versions."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField
          control={form.control}
          name="title"
          label="Title"
          placeholder="Floor plan"
          returnKeyType="done"
          onSubmitEditing={save}
        />
      </View>
    </FormSheet>
  );
}
