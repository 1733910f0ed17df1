import { launchApp, WAIT_OPTIONS } from './launchApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createServerResponse } from '../../../dev/testing/serverReplies';
import { colorScheme } from 'nativewind';
import * as signInScreenHook from '../../features/auth/hooks/useSignInScreen';
import { getSessionManager } from '../../shared/session/sessionManager';
import { App } from '../App';

const findButton = name => screen.findByRole('button', { name }, WAIT_OPTIONS);

test('a first launch reaches Sign in', async () => {
  launchApp();
  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test.each([
  ['Create an account', 'Create account'],
  ['Forgot password?', 'Send reset link'],
  ['I have an invite', 'Continue'],
])('the button %s opens its screen', async (buttonName, expectedButtonName) => {
  launchApp();
  fireEvent.press(await findButton(buttonName));
  expect(await findButton(expectedButtonName)).toBeOnTheScreen();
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
  const failingHook = jest.spyOn(signInScreenHook, 'useSignInScreen').mockImplementation(() => {
    throw new Error('The render failed');
  });
  launchApp();
  const reopenButton = await findButton('Reopen Kingpost');
  failingHook.mockRestore();
  console.error.mockClear();

  fireEvent.press(reopenButton);

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('signing in opens the projects, and signing out returns to Sign in', async () => {
  const user = { id: 'dana', name: 'Dana Reyes', email: 'dana@example.com', avatarUrl: null };
  const session = { user, accessToken: 'access', refreshToken: 'refresh' };
  launchApp();
  const signInButton = await findButton('Sign in');
  jest.spyOn(global, 'fetch').mockResolvedValueOnce(createServerResponse(session));

  fireEvent.changeText(screen.getByLabelText('E-mail'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(signInButton);
  await screen.findByRole('heading', { name: 'Projects' }, WAIT_OPTIONS);
  await act(() => getSessionManager(screen.UNSAFE_getByType(App).props.services).signOut());

  expect(await findButton('Sign in')).toBeOnTheScreen();
});
