import { View } from 'react-native';
import { useCurrentUser } from '../../../../shared/session/hooks';
import { BottomSheet, Button, FieldError, FormField, Text } from '../../../../shared/ui';
import type { ChangeOrderAnswer } from '../../hooks/useChangeOrderAnswer';

/** Takes the note of a client who declines, or of a Pro who records an answer given in person. */
export function AnswerSheet({ answer }: { answer: ChangeOrderAnswer }) {
  const { noteForm, isInPerson } = answer;
  const { isSubmitting, errors } = noteForm.formState;
  const { name } = useCurrentUser();
  const footer = isInPerson ? (
    <View className="flex-row gap-2">
      <Button
        label="They declined"
        variant="secondary"
        className="flex-1"
        isDisabled={isSubmitting}
        onPress={answer.declineWithNote}
      />
      <Button
        label="They approved"
        className="flex-1"
        isDisabled={isSubmitting}
        onPress={answer.approveWithNote}
      />
    </View>
  ) : (
    <Button
      label="Decline change order"
      variant="destructive"
      isBusy={isSubmitting}
      onPress={answer.declineWithNote}
    />
  );
  return (
    <BottomSheet
      title={isInPerson ? 'Record their answer' : 'Decline this change'}
      isVisible={answer.isSheetVisible}
      onClose={answer.closeSheet}
      footer={footer}
    >
      <Text color="mutedText" className="mb-4">
        {isInPerson
          ? `This is saved under your name, ${name}, as an answer given in person. The client is told and sees your note. It can't be undone.`
          : "The work stays as agreed. Your answer is saved with today's date, and can't be undone."}
      </Text>
      <FormField
        control={noteForm.control}
        name="note"
        label="Note"
        placeholder={isInPerson ? 'Who told you, and when' : 'Tell your builder why'}
        multiline
      />
      <FieldError message={errors.root?.message} />
    </BottomSheet>
  );
}
