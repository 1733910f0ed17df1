import { Pressable } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme';

interface ToolbarButtonProps {
  label: string;
  icon: IconComponent;
  color?: ColorName;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  onPress: () => void;
}

/** An icon above its label. The buttons of a row share its width. */
export function ToolbarButton(props: ToolbarButtonProps) {
  const { label, icon, color = 'link', isDisabled = false, onPress } = props;
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-12 flex-1 items-center gap-1 pt-1 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
