import type { TextStyle } from './text/textWriter.js';

export const colors = {
  text: '#0F172A',
  muted: '#556378',
  line: '#E2E8F0',
  fill: '#F1F5F9',
  brand: '#2563EB',
  danger: '#B91C1C',
  warning: '#A14A08',
  success: '#15703A',
};

export const textStyles = {
  title: { weight: 700, size: 24, color: colors.text },
  count: { weight: 700, size: 17, color: colors.text },
  heading: { weight: 600, size: 12, color: colors.text },
  body: { weight: 400, size: 10, color: colors.text },
  detail: { weight: 400, size: 9, color: colors.muted },
  label: { weight: 600, size: 9, color: colors.muted },
} satisfies Record<string, TextStyle>;

/** A US Letter page, in points. */
export const PAGE = { left: 48, right: 564, top: 48, bottom: 724, width: 516, footerTop: 746 };
