import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontFamilies, useColors, type ColorName } from './theme';

const variants = {
  display: { className: 'text-display tracking-[-0.5px]', weight: 'bold' },
  title: { className: 'text-title tracking-[-0.3px]', weight: 'bold' },
  heading: { className: 'text-heading', weight: 'semibold' },
  body: { className: 'text-body', weight: 'normal' },
  secondary: { className: 'text-secondary', weight: 'normal' },
  label: { className: 'text-label', weight: 'semibold' },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
}

/** A nested Text does not inherit: give it the `variant` of its parent. */
export const Text = memo(function Text({
  variant = 'body',
  weight,
  color = 'foreground',
  className = '',
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const fontFamily = fontFamilies[weight ?? variants[variant].weight];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${variants[variant].className} ${className}`}
      style={[{ fontFamily, color: colors[color] }, style]}
      {...props}
    />
  );
});
