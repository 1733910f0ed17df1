import { Pressable, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './theme';

interface NoticeProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** A tinted line of explanation, with an optional action. A warning or an error is an alert. */
export function Notice({ icon, message, tone = 'neutral', action, className = '' }: NoticeProps) {
  const { background, color } = tones[tone];
  return (
    <View
      role={tone === 'warning' || tone === 'danger' ? 'alert' : undefined}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-input px-3 ${background} ${className}`}
    >
      <Icon icon={icon} color={color} size={17} />
      <Text variant="secondary" weight="medium" color={color} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <Text
            variant="secondary"
            weight="bold"
            color={color}
            maxFontSizeMultiplier={1.4}
            className="underline"
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
