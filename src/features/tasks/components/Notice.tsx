import { Pressable, View } from 'react-native';
import { Icon, Text, type IconComponent, type Tone } from '../../../shared/ui';
import { tones } from '../../../shared/ui/theme';

interface NoticeProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** A tinted line of explanation, with an optional action. */
export function Notice({ icon, message, tone = 'neutral', action, className = '' }: NoticeProps) {
  const { background, color } = tones[tone];
  return (
    <View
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
          <Text variant="secondary" weight="bold" color={color} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
