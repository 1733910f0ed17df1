import './nativeModuleMocks';
import { render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Profiler } from 'react';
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

// React Native reports invalid props, and React reports errors inside a boundary, on the console.
let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => {
  const { calls } = consoleError.mock;
  consoleError.mockRestore();
  // Storage and retries finish between a test's steps, which is no defect of the app.
  expect(calls.filter(([message]) => !String(message).includes('not wrapped in act'))).toEqual([]);
});

/** A phone cannot draw a string outside `Text`. The preview and the test renderer accept one. */
function reportBareText(element): void {
  for (const child of element?.children ?? []) {
    if (typeof child !== 'string') reportBareText(child);
    else if (element.type !== 'Text') console.error(`"${child}" is a child of <${element.type}>`);
  }
}

/**
 * Mounts the component that index.js registers, with NativeWind's native styles and no network.
 * A test file is one process of the app, so later calls act as a new scene or activity.
 */
export function launchApp(initialProps = {}): void {
  // The app's retry and cache timers would otherwise outlive the tests.
  jest.useFakeTimers();
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
  registerCSS(css, { inlineRem: 16 });
  const checkCommit = () => screen.isDetached || [screen.toJSON()].flat().forEach(reportBareText);
  render(
    <Profiler id="app" onRender={checkCommit}>
      <Root {...initialProps} />
    </Profiler>,
  );
}
