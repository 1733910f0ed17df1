import './nativeModuleMocks';
import { render } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { AppRegistry, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { name as appName } from '../../../app.json';

// Metro compiles this import. `launchApp` registers the same styles.
jest.mock('../../../global.css', () => ({}));

export const WAIT_OPTIONS = { timeout: 20_000 };

const css = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});
setupAllComponents();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === appName);
const Root = getRoot();

/**
 * Mounts the component that index.js registers, with NativeWind's native styles and no network.
 * A test file is one process of the app, so later calls act as a new scene or activity.
 */
export function launchApp(initialProps = {}): void {
  // The app's retry and cache timers would otherwise outlive the tests.
  jest.useFakeTimers();
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
  registerCSS(css, { inlineRem: 16 });
  render(<Root {...initialProps} />);
}
