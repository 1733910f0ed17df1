import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from './Button';
import { dialogStore } from './dialog';
import { Overlay } from './Overlay';
import { Text } from './Text';

function closeDialog(isConfirmed: boolean): void {
  dialogStore.setState({ isVisible: false, isConfirmed });
}

function resolveDialog(): void {
  const { resolve, isConfirmed } = dialogStore.getState();
  resolve?.(isConfirmed);
}

export function DialogHost() {
  const { request, isVisible } = useStore(dialogStore);
  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  return (
    <Overlay
      position="center"
      label={title}
      isVisible={isVisible}
      onClose={() => closeDialog(false)}
      onHidden={resolveDialog}
    >
      <View className="max-h-full w-full max-w-sm self-center rounded-sheet bg-card">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-5">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="mutedText" className="mb-3">
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" onPress={() => closeDialog(false)} />
          )}
        </ScrollView>
      </View>
    </Overlay>
  );
}
