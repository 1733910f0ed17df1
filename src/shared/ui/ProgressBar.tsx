import { View } from 'react-native';

interface ProgressBarProps {
  fraction: number;
  /** A further part that is not confirmed yet, drawn paler. */
  pendingFraction?: number;
  label: string;
}

export function ProgressBar({ fraction, pendingFraction = 0, label }: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="h-1 overflow-hidden rounded-full bg-muted"
    >
      <View
        className="absolute h-1 rounded-full bg-link opacity-40"
        style={{ width: `${(fraction + pendingFraction) * 100}%` }}
      />
      <View className="h-1 rounded-full bg-link" style={{ width: `${percent}%` }} />
    </View>
  );
}
