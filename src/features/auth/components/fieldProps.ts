import { limits } from '../../../shared/api/generated/rules';

export const emailFieldProps = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const nameFieldProps = {
  label: 'Your name',
  autoComplete: 'name',
  autoCapitalize: 'words',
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

/** Makes the return key call `focusNextField` and keep the keyboard open. */
export function createNextKeyProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } as const;
}
