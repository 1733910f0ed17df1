import { memo, useContext } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import palette from './palette.json';
import { fontFamilies, IsDarkContext, type ColorName } from './theme';

const variants = {
  display: { className: 'text-display tracking-[-0.5px]', weight: 'bold' },
  title: { className: 'text-title tracking-[-0.3px]', weight: 'bold' },
  heading: { className: 'text-heading', weight: 'semibold' },
  body: { className: 'text-body', weight: 'normal' },
  secondary: { className: 'text-secondary', weight: 'normal' },
  label: { className: 'text-label', weight: 'semibold' },
} as const;

/** Returns a style for each name that sets `property`. Unlike inline styles, these are parsed once. */
function createStyles(property: 'color' | 'fontFamily', values: Record<string, string>) {
  const entries = Object.entries(values).map(
    ([name, value]) => [name, { [property]: value }] as const,
  );
  return StyleSheet.create(Object.fromEntries(entries));
}

const fontStyles = createStyles('fontFamily', fontFamilies);
const lightColorStyles = createStyles('color', palette.light);
const darkColorStyles = createStyles('color', palette.dark);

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
  const colorStyles = useContext(IsDarkContext) ? darkColorStyles : lightColorStyles;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${variants[variant].className} ${className}`}
      style={[fontStyles[weight ?? variants[variant].weight], colorStyles[color], style]}
      {...props}
    />
  );
});
