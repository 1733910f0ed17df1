import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { PhotoImportProgress } from '../components/PhotoImportProgress';
import { importProgressStore } from '../domain/importProgress';

afterEach(() => jest.restoreAllMocks());

test("Android's back button is consumed only while photos are prepared", async () => {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const isBackConsumed = () => [...handlers].some(handler => handler());
  await render(<PhotoImportProgress />);

  await act(() => importProgressStore.setState({ totalCount: 2 }));
  expect(isBackConsumed()).toBe(true);
  await act(() => importProgressStore.setState({ totalCount: 0 }));
  expect(isBackConsumed()).toBe(false);
});
