import { limits } from '../../../shared/api/generated/rules';

export const emailFieldProps = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const currentPasswordFieldProps = {
  isPassword: true,
  autoComplete: 'current-password',
} as const;

export const newPasswordFieldProps = {
  isPassword: true,
  autoComplete: 'new-password',
  hint: `At least ${limits.passwordMinLength} characters.`,
} as const;
