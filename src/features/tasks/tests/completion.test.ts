import { act, renderHook } from '@testing-library/react-native';
import {
  COMPLETION_DURATION_MS,
  showCompletion,
  useIsCompleting,
  useItemsBeforeCompletion,
} from '../hooks/useCompletion';

const OLD_ITEMS = ['open'];
const NEW_ITEMS = ['done'];

/** Starts a completion with `write`, and then gives the list its new items. */
function startCompletion(write) {
  const { result, rerender } = renderHook(
    items => ({ items: useItemsBeforeCompletion(items), isCompleting: useIsCompleting('task') }),
    { initialProps: OLD_ITEMS },
  );
  act(() => void showCompletion('task', write));
  rerender(NEW_ITEMS);
  return result;
}

const finishAnimation = () => act(() => jest.advanceTimersByTimeAsync(COMPLETION_DURATION_MS));

beforeEach(() => jest.useFakeTimers());
afterEach(finishAnimation);

test('the list keeps its earlier items while the check animates', () => {
  const result = startCompletion(Promise.resolve());
  expect(result.current).toEqual({ items: OLD_ITEMS, isCompleting: true });
});

test('the list shows its new items after the animation', async () => {
  const result = startCompletion(Promise.resolve());
  await finishAnimation();
  expect(result.current).toEqual({ items: NEW_ITEMS, isCompleting: false });
});

test('the check stays until a slow write has settled', async () => {
  const result = startCompletion(
    new Promise(resolve => setTimeout(resolve, 2 * COMPLETION_DURATION_MS)),
  );
  await finishAnimation();
  expect(result.current.isCompleting).toBe(true);
});

test('a failed write ends the completion', async () => {
  const result = startCompletion(Promise.reject(new Error('The storage is full')));
  await finishAnimation();
  expect(result.current.isCompleting).toBe(false);
});
