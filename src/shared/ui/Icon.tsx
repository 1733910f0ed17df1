import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { tones, useColors, type ColorName, type Tone } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} />
    </View>
  );
}

/** An icon on a tinted background. `className` sets the size and shape. */
export function IconTile({
  icon,
  tone,
  className = 'h-10 w-10 rounded-full',
}: {
  icon: IconComponent;
  tone: Tone;
  className?: string;
}) {
  return (
    <View className={`items-center justify-center ${tones[tone].background} ${className}`}>
      <Icon icon={icon} color={tones[tone].color} />
    </View>
  );
}
