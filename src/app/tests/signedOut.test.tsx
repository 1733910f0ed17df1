import { launchApp, WAIT_OPTIONS } from './launchApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import * as signInScreenHook from '../../features/auth/hooks/useSignInScreen';

const findButton = name => screen.findByRole('button', { name }, WAIT_OPTIONS);

test('a first launch reaches Sign in', async () => {
  launchApp();
  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test.each([
  ['light', 'rgba(241, 245, 249, 1)'],
  ['dark', 'rgba(51, 65, 85, 1)'],
])('a class resolves to its colour of the %s palette', async (scheme, backgroundColor) => {
  launchApp();
  const button = await findButton('Sign in with a passkey');
  act(() => colorScheme.set(scheme));
  expect(button).toHaveStyle({ backgroundColor });
});

test('a render error shows the recovery screen, and its button reopens the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const failingHook = jest.spyOn(signInScreenHook, 'useSignInScreen').mockImplementation(() => {
    throw new Error('The render failed');
  });
  launchApp();
  const reopenButton = await findButton('Reopen Kingpost');
  failingHook.mockRestore();
  consoleError.mockRestore();

  fireEvent.press(reopenButton);

  expect(await findButton('Sign in')).toBeOnTheScreen();
});
