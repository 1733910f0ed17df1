import { createContext, useContext } from 'react';
import palette from './palette.json';

/** Each name is also a Tailwind colour in kebab case: `mutedText` is `text-muted-text`. */
export type ColorName = keyof typeof palette.light;

/** `App` subscribes to the system's colour scheme once, instead of every text and icon. */
export const IsDarkContext = createContext(false);

export function useColors(): Record<ColorName, string> {
  return useContext(IsDarkContext) ? palette.dark : palette.light;
}

export const fontFamilies = {
  normal: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** A tinted background with the colour of the content on it. */
export const tones = {
  neutral: { background: 'bg-muted', color: 'mutedText' },
  info: { background: 'bg-info-tint', color: 'info' },
  danger: { background: 'bg-danger-tint', color: 'danger' },
  warning: { background: 'bg-warning-tint', color: 'warning' },
  success: { background: 'bg-success-tint', color: 'success' },
  selection: { background: 'bg-selection-tint', color: 'selection' },
  primary: { background: 'bg-primary', color: 'onPrimary' },
} as const satisfies Record<string, { background: string; color: ColorName }>;

export type Tone = keyof typeof tones;

/** Each has a contrast of at least 4.5 with white. */
export const floatingShadow = { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.22)' };

/** Pins stand on a white sheet in both themes. Each has a contrast of at least 4.5 with white. */
export const pinColors = {
  open: '#B45309',
  overdue: '#B91C1C',
  done: '#15703A',
  photo: '#475569',
  selected: '#2563EB',
};

export const pinShadow = { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.4)' };
