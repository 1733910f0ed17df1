import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { tones, useColors, type ColorName, type Tone } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
}: IconProps) {
  return <Glyph color={useColors()[color]} size={size} />;
});

/** An icon on a tinted background. `className` sets the size and shape. */
export const IconTile = memo(function IconTile({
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
});
