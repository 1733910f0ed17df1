import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatNumber } from '../format/text';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` and `checkbox` report `isSelected` to assistive technology. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  count?: number;
  /** Shows only `icon`. */
  isLabelHidden?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  count,
  isLabelHidden = false,
  accessibilityLabel,
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? (count === undefined ? label : `${label}, ${count}`)}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-card'}`}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        {!isLabelHidden && (
          <Text
            variant="secondary"
            weight="medium"
            color={color}
            numberOfLines={1}
            className="shrink"
          >
            {label}
          </Text>
        )}
        {count !== undefined && (
          <Text variant="secondary" color={isSelected ? 'onPrimary' : 'mutedText'}>
            {formatNumber(count)}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
      </View>
    </Pressable>
  );
}

/** Lays chips out in lines that wrap. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}

/** A small tinted label that is not interactive. */
export const Pill = memo(function Pill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}) {
  const { background, color } = tones[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${background}`}
    >
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
});
