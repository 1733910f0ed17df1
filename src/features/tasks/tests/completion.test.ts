import { act, renderHook } from '@testing-library/react-native';
import {
  ROW_HOLD_DURATION_MS,
  showToggledStatus,
  useToggledStatus,
  useItemsBeforeCompletion,
} from '../hooks/useCompletion';

const OLD_ITEMS = ['open'];
const NEW_ITEMS = ['done'];

/** Starts a completion with `write`, and then gives the list its new items. */
function startCompletion(write) {
  const { result, rerender } = renderHook(
    items => ({
      items: useItemsBeforeCompletion(items),
      isCompleting: useToggledStatus('task') === 'done',
    }),
    { initialProps: OLD_ITEMS },
  );
  act(() => void showToggledStatus('task', 'done', write));
  rerender(NEW_ITEMS);
  return result;
}

const finishHold = () => act(() => jest.advanceTimersByTimeAsync(ROW_HOLD_DURATION_MS));

beforeEach(() => jest.useFakeTimers());
afterEach(finishHold);

test('the list keeps its earlier items while the check animates', () => {
  const result = startCompletion(Promise.resolve());
  expect(result.current).toEqual({ items: OLD_ITEMS, isCompleting: true });
});

test('no row has moved when the second tap of a slow double tap lands', async () => {
  const result = startCompletion(Promise.resolve());
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(result.current.items).toBe(OLD_ITEMS);
});

test('the list shows its new items after the hold', async () => {
  const result = startCompletion(Promise.resolve());
  await finishHold();
  expect(result.current).toEqual({ items: NEW_ITEMS, isCompleting: false });
});

test('the check stays until a slow write has settled', async () => {
  const result = startCompletion(
    new Promise(resolve => setTimeout(resolve, 2 * ROW_HOLD_DURATION_MS)),
  );
  await finishHold();
  expect(result.current.isCompleting).toBe(true);
});

test('a failed write ends the completion', async () => {
  const result = startCompletion(Promise.reject(new Error('The storage is full')));
  await finishHold();
  expect(result.current.isCompleting).toBe(false);
});
