import { View } from 'react-native';

interface ProgressBarProps {
  fraction: number;
  /** A further part that is not confirmed yet, drawn paler. */
  pendingFraction?: number;
  label: string;
  isThick?: boolean;
}

export function ProgressBar({
  fraction,
  pendingFraction = 0,
  label,
  isThick = false,
}: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className={`overflow-hidden rounded-full bg-muted ${isThick ? 'h-2' : 'h-1'}`}
    >
      <View
        className="absolute h-full rounded-full bg-link opacity-40"
        style={{ width: `${(fraction + pendingFraction) * 100}%` }}
      />
      <View className="h-full rounded-full bg-link" style={{ width: `${percent}%` }} />
    </View>
  );
}
