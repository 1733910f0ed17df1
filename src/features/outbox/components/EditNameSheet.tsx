import { useState } from 'react';
import { View } from 'react-native';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import { useSync } from '../../../shared/session/hooks';
import type { Operation } from '../../../shared/sync/operations';
import { BottomSheet, Button, Text, TextField, withErrorToast } from '../../../shared/ui';

const nameSchema = createTextSchema(limits.fileNameLength).min(1, "This can't be empty.");

interface EditNameSheetProps {
  operation: Operation;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits the name in a refused change to a file, and sends it again. */
export function EditNameSheet({ operation, isVisible, onClose }: EditNameSheetProps) {
  const sync = useSync();
  const { id, change, userMessage } = operation;
  const [name, setName] = useState((change.type === 'media.update' && change.body.fileName) || '');
  const { data: fileName, error } = nameSchema.safeParse(name);

  const submit = withErrorToast(async () => {
    await sync.retryOperation(id, { fileName });
    onClose();
  });

  return (
    <BottomSheet
      title="Edit and resend"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Send again" isDisabled={error !== undefined} onPress={submit} />}
    >
      <View className="gap-4">
        <Text variant="secondary" color="danger">
          {userMessage}
        </Text>
        <TextField
          label="Name"
          value={name}
          error={error?.issues[0]?.message}
          onChangeText={setName}
        />
      </View>
    </BottomSheet>
  );
}
