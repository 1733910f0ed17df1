import { launchApp, WAIT_OPTIONS } from './launchApp';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

/** SceneDelegate.swift passes the link as a prop. Android's activity holds it in its intent. */
function launchWithLink(url: string): void {
  if (Platform.OS === 'ios') return launchApp({ launchUrl: url });
  Linking.getInitialURL.mockResolvedValue(url);
  launchApp();
}

test('a link opens its screen at launch, and again in a process that outlived its window', async () => {
  launchWithLink('kingpost://reset-password/token');
  await screen.findByRole('heading', { name: 'Reset password' }, WAIT_OPTIONS);
  screen.unmount();

  launchWithLink('kingpost://invite/token');

  expect(await screen.findByText("Couldn't open your invite", {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
