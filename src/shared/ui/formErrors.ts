import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, getUserMessage } from '../api/errors';
import { logError } from '../logging/logError';

/**
 * Shows a refusal beside the field that the server names, and any other failure in
 * `formState.errors.root`.
 */
export function showSubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const field = error instanceof ApiError ? error.field : undefined;
  form.setError(field && field in form.getValues() ? (field as Path<Values>) : 'root', {
    message: getUserMessage(error),
  });
}

/** Returns a press handler that validates the form, calls `submit` and shows its failure. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (values: Output) => Promise<unknown>,
): () => void {
  const handleSubmit = form.handleSubmit(async values => {
    try {
      await submit(values);
    } catch (error) {
      logError('form.submit', error);
      showSubmitError(form, error);
    }
  });
  return () => void handleSubmit();
}
