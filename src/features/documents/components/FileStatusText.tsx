import { View } from 'react-native';
import { ProgressBar, Text } from '../../../shared/ui';
import type { FileStatus } from '../domain/fileStatus';

export function FileStatusText({ status }: { status: FileStatus }) {
  const { label, reason, fraction, isFailed } = status;
  return (
    <>
      <Text
        variant="secondary"
        weight={isFailed ? 'semibold' : 'normal'}
        color={isFailed ? 'danger' : 'mutedText'}
      >
        {label}
      </Text>
      {reason ? (
        <Text variant="secondary" color="mutedText">
          {reason}
        </Text>
      ) : null}
      {fraction !== undefined && (
        <View className="mt-1.5">
          <ProgressBar fraction={fraction} label="Upload progress" />
        </View>
      )}
    </>
  );
}
