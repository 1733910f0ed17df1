import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon, Text, type IconComponent } from '../../../../shared/ui';
import { useRotationStyle } from '../../hooks/useRotationStyle';

interface CameraButtonProps {
  icon: IconComponent;
  label: string;
  /** Shown beside the icon. */
  caption?: string;
  role?: 'button' | 'switch';
  isActive?: boolean;
  isDisabled?: boolean;
  isLarge?: boolean;
  /** In degrees. */
  rotation?: number;
  onPress: () => void;
}

export function CameraButton({
  icon,
  label,
  caption,
  role = 'button',
  isActive = false,
  isDisabled = false,
  isLarge = false,
  rotation = 0,
  onPress,
}: CameraButtonProps) {
  const rotationStyle = useRotationStyle(rotation);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'switch' ? isActive : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-1 rounded-full active:opacity-70 ${isLarge ? 'h-[52px] min-w-[52px]' : 'h-11 min-w-11'} ${caption ? 'px-3' : ''} ${isActive ? 'bg-primary' : 'bg-night-raised'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Animated.View style={rotationStyle}>
        <Icon icon={icon} color="onPrimary" size={isLarge ? 24 : 20} />
      </Animated.View>
      {caption ? (
        <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      ) : null}
    </Pressable>
  );
}
