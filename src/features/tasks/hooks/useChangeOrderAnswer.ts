import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { Schemas, Task } from '../../../shared/api/types';
import { createSubmitHandler } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { getTaskPermissions } from '../domain/status';
import { useDecision } from './useDecision';

const signatureSchema = z.object({
  signedName: createTextSchema(limits.userNameLength).min(1, 'Type your name to sign.'),
});
const noteSchema = z.object({ note: createTextSchema(limits.answerNoteLength) });

export type ChangeOrderAnswer = ReturnType<typeof useChangeOrderAnswer>;

export function useChangeOrderAnswer(project: ProjectView, task: Task) {
  const sendDecision = useDecision(task);
  const signatureForm = useForm({
    resolver: zodResolver(signatureSchema),
    defaultValues: { signedName: '' },
  });
  const noteForm = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: '' } });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAnswerable =
    getTaskPermissions(project, task).canApprove && task.visibility === 'everyone';

  function createNoteHandler(answer: Schemas['Decision']['answer']) {
    return createSubmitHandler(noteForm, async ({ note }) => {
      await sendDecision({ answer, note: note || null });
      setIsSheetVisible(false);
    });
  }

  return {
    isAnswerable,
    isInPerson: project.role === 'pro',
    signatureForm,
    noteForm,
    isSheetVisible: isSheetVisible && isAnswerable,
    openSheet: () => setIsSheetVisible(true),
    closeSheet: () => setIsSheetVisible(false),
    approveWithNote: createNoteHandler('approved'),
    declineWithNote: createNoteHandler('declined'),
    sign: createSubmitHandler(signatureForm, async ({ signedName }) => {
      await sendDecision({ answer: 'approved', signedName });
      // If the offer has changed meanwhile, the client signs the new one afresh.
      signatureForm.reset();
      Keyboard.dismiss();
    }),
  };
}
