import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useSync } from '../../../shared/session/hooks';
import { createSubmitHandler, EditorHeader, FormField, ScrollScreen } from '../../../shared/ui';

const taskSchema = z.object({
  title: createTextSchema(limits.taskTitleLength).min(1, 'Give the task a title.'),
});

export function TaskEditorScreen({ navigation, route }: ScreenProps<'TaskEditor'>) {
  const sync = useSync();
  const form = useForm({ resolver: zodResolver(taskSchema), defaultValues: { title: '' } });
  const submit = createSubmitHandler(form, async body => {
    await sync.enqueue({
      type: 'task.create',
      projectId: route.params.projectId,
      rowId: generateUuid(),
      body,
    });
    navigation.goBack();
  });
  return (
    <ScrollScreen
      header={
        <EditorHeader
          title="New task"
          submitLabel="Save"
          isBusy={form.formState.isSubmitting}
          onSubmit={submit}
        />
      }
    >
      <FormField control={form.control} name="title" label="Title" autoFocus />
    </ScrollScreen>
  );
}
