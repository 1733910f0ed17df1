import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';
import { createSubmitHandler, showSubmitError } from './formErrors';

/**
 * Returns a function that submits a form to the phone's storage, which is too fast for a busy
 * state. Valid values skip `handleSubmit`, which renders the form twice before it calls `save`.
 */
export function useLocalSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  schema: ZodType<Output>,
) {
  const isSaving = useRef(false);
  return function submitForm(save: (values: Output) => Promise<unknown>): void {
    if (isSaving.current) return;
    const { success: isValid, data } = schema.safeParse(form.getValues());
    if (!isValid) return createSubmitHandler(form, save)();
    isSaving.current = true;
    void save(data)
      .catch((error: unknown) => showSubmitError(form, error))
      .finally(() => (isSaving.current = false));
  };
}
