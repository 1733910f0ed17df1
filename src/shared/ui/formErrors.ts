import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, getUserMessage } from '../api/errors';

/**
 * Returns a press handler that validates the form and calls `submit`. A refusal appears beside the
 * field that the server names, and any other failure in `formState.errors.root`.
 */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (values: Output) => Promise<unknown>,
): () => void {
  const handleSubmit = form.handleSubmit(async values => {
    try {
      await submit(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined;
      form.setError(field && field in form.getValues() ? (field as Path<Values>) : 'root', {
        message: getUserMessage(error),
      });
    }
  });
  return () => void handleSubmit();
}
