import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { floatingShadow, useColors, type ColorName } from './theme';

const variants = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-muted', color: 'foreground' },
  destructive: { className: 'bg-danger-fill', color: 'onPrimary' },
  link: { className: '', color: 'link' },
  quiet: { className: '', color: 'mutedText' },
  dangerLink: { className: '', color: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  /** `dense` is `compact` with less padding, for three buttons in a row. */
  size?: 'regular' | 'compact' | 'dense';
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'regular',
    icon,
    isDisabled = false,
    isBusy = false,
    className = '',
  } = props;
  const colors = useColors();
  const { className: variantClassName, color } = variants[variant];
  const paddingClassName = variantClassName && size === 'compact' ? 'px-4' : 'px-2';
  const sizeClassName = size === 'regular' ? 'min-h-[52px] px-4' : `min-h-11 ${paddingClassName}`;
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`min-w-11 flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70 ${sizeClassName} ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text
        weight={variant === 'quiet' ? 'normal' : 'semibold'}
        color={color}
        maxFontSizeMultiplier={size === 'regular' ? 2 : 1.4}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  isDisabled = false,
  className = '',
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon icon={icon} color={color} size={size} />
    </Pressable>
  );
}

/** The + button of a list. The list leaves room for it with `useListPadding`. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="absolute right-4 rounded-[20px]"
      style={[floatingShadow, { bottom: bottom + 16 }]}
    >
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className="h-14 w-14 items-center justify-center rounded-[20px] bg-primary active:opacity-80"
      >
        <Icon icon={Plus} color="onPrimary" size={26} />
      </Pressable>
    </View>
  );
}

/** The content padding of a list that ends above the + button and the home bar. */
export function useListPadding() {
  const { bottom } = useSafeAreaInsets();
  return useMemo(() => ({ paddingHorizontal: 16, paddingBottom: bottom + 88 }), [bottom]);
}
