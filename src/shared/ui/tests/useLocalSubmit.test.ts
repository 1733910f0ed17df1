import { zodResolver } from '@hookform/resolvers/zod';
import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { UserFacingError } from '../../api/errors';
import { useLocalSubmit } from '../useLocalSubmit';

const schema = z.object({ text: z.string().min(1, 'Write something.') });

function renderForm(text) {
  return renderHook(() => {
    const form = useForm({ resolver: zodResolver(schema), defaultValues: { text } });
    return { errors: form.formState.errors, submitForm: useLocalSubmit(form, schema) };
  }).result;
}

const failToSave = () => Promise.reject(new UserFacingError('Write failed', 'Not saved.'));

test('a second press during the save does not save again', async () => {
  const form = renderForm('Sink is in');
  const save = jest.fn(async () => undefined);
  await act(async () => {
    form.current.submitForm(save);
    form.current.submitForm(save);
  });
  expect(save.mock.calls).toEqual([[{ text: 'Sink is in' }]]);
});

test('an invalid field shows its error', async () => {
  const form = renderForm('');
  await act(async () => form.current.submitForm(jest.fn()));
  expect(form.current.errors.text.message).toBe('Write something.');
});

test('a failed save shows its error', async () => {
  const form = renderForm('Sink is in');
  await act(async () => form.current.submitForm(failToSave));
  expect(form.current.errors.root.message).toBe('Not saved.');
});

test('a press after a failed save saves again', async () => {
  const form = renderForm('Sink is in');
  const save = jest.fn(async () => undefined);
  await act(async () => form.current.submitForm(failToSave));
  await act(async () => form.current.submitForm(save));
  expect(save).toHaveBeenCalledTimes(1);
});
