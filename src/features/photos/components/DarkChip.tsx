import { Pressable, View } from 'react-native';
import { Icon, Text, type IconComponent } from '../../../shared/ui';

interface DarkChipProps {
  label: string;
  /** Replaces the label, which remains the accessible name. */
  icon?: IconComponent;
  role?: 'radio' | 'switch' | 'button';
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A chip for a screen that is dark in both themes. */
export function DarkChip({
  label,
  icon,
  role = 'radio',
  isSelected = false,
  isDisabled = false,
  onPress,
}: DarkChipProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 justify-center py-1 active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-9 min-w-11 items-center justify-center rounded-full border py-1 ${icon ? '' : 'px-3.5'} ${isSelected ? 'border-primary bg-primary' : 'border-white/15 bg-night-raised'}`}
      >
        {icon ? (
          <Icon icon={icon} color="onPrimary" size={18} />
        ) : (
          <Text variant="secondary" weight="medium" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
