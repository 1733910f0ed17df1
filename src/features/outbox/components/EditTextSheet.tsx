import { useState } from 'react';
import { View } from 'react-native';
import { useSync } from '../../../shared/session/hooks';
import { useCachedSource } from '../../../shared/sync/hooks';
import type { Operation } from '../../../shared/sync/operations';
import { BottomSheet, Button, Text, TextField, withErrorToast } from '../../../shared/ui';
import { createEditedFields, getFieldError, listEditableFields } from '../domain/editableFields';

interface EditTextSheetProps {
  operation: Operation;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits the text of a refused change and sends it again. */
export function EditTextSheet({ operation, isVisible, onClose }: EditTextSheetProps) {
  const sync = useSync();
  const { id, change, userMessage } = operation;
  const { value: members } = useCachedSource(
    sync.cache.getProjectSources(change.projectId).members,
  );
  const [fields, setFields] = useState(() => listEditableFields(change));

  const submit = withErrorToast(async () => {
    await sync.retryOperation(id, createEditedFields(change, fields, members?.items ?? []));
    onClose();
  });

  return (
    <BottomSheet
      title="Edit and resend"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button label="Send again" isDisabled={fields.some(getFieldError)} onPress={submit} />
      }
    >
      <View className="gap-4">
        <Text variant="secondary" color="danger">
          {userMessage}
        </Text>
        {fields.map(field => (
          <TextField
            key={field.name}
            label={field.label}
            value={field.value}
            multiline={field.isMultiline}
            error={getFieldError(field)}
            onChangeText={value =>
              setFields(fields.map(other => (other === field ? { ...field, value } : other)))
            }
          />
        ))}
      </View>
    </BottomSheet>
  );
}
