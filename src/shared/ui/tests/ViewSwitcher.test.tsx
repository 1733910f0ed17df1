import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pushOverlay, removeOverlay } from '../overlayStack';
import { PRERENDER_DELAY_MS } from '../useMountedKeys';
import { ViewSwitcher } from '../ViewSwitcher';

const renderText = key => <Text testID="view">{key}</Text>;

function createSwitcher(activeKey, prerenderedKeys, renderView = renderText) {
  return (
    <ViewSwitcher activeKey={activeKey} prerenderedKeys={prerenderedKeys} renderView={renderView} />
  );
}

const findMountedViews = () => screen.queryAllByTestId('view', { includeHiddenElements: true });
const listKeys = views => views.map(view => view.props.children);

/** Each idle callback is scheduled by the render that the previous one causes. */
function waitUntilIdle() {
  for (let step = 0; step < 10; step++) act(() => jest.advanceTimersByTime(PRERENDER_DELAY_MS));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['requestIdleCallback', 'cancelIdleCallback'] });
});

afterEach(() => act(() => removeOverlay('sheet')));

test('only the active view is mounted during a screen transition', () => {
  render(createSwitcher('first', ['second']));
  act(() => jest.advanceTimersByTime(PRERENDER_DELAY_MS - 1));
  expect(listKeys(findMountedViews())).toEqual(['first']);
});

test('the prerendered views mount in idle time', () => {
  render(createSwitcher('first', ['second', 'third']));
  waitUntilIdle();
  expect(listKeys(findMountedViews())).toEqual(['first', 'second', 'third']);
});

test('a screen reader finds only the active view', () => {
  render(createSwitcher('first', ['second']));
  waitUntilIdle();
  expect(listKeys(screen.getAllByTestId('view'))).toEqual(['first']);
});

test('a switch shows the prerendered instance', () => {
  render(createSwitcher('first', ['second']));
  waitUntilIdle();
  const [, prerenderedView] = findMountedViews();

  screen.rerender(createSwitcher('second', ['second']));

  expect(screen.getByTestId('view') === prerenderedView).toBe(true);
});

test('a switch to a view that is not prerendered shows it at once', () => {
  render(createSwitcher('first', []));
  screen.rerender(createSwitcher('second', []));
  expect(listKeys(screen.getAllByTestId('view'))).toEqual(['second']);
});

test('a switch behind an overlay ends with the new view', () => {
  pushOverlay('sheet');
  render(createSwitcher('first', []));
  screen.rerender(createSwitcher('second', []));
  expect(listKeys(screen.getAllByTestId('view'))).toEqual(['second']);
});

test('a view that is neither active nor listed unmounts', () => {
  render(createSwitcher('first', []));
  screen.rerender(createSwitcher('second', []));
  waitUntilIdle();
  expect(listKeys(findMountedViews())).toEqual(['second']);
});

test('a switcher inside a hidden view prerenders nothing', () => {
  render(createSwitcher(undefined, ['outer'], () => createSwitcher('first', ['second'])));
  waitUntilIdle();
  expect(listKeys(findMountedViews())).toEqual(['first']);
});

test('nothing is prerendered behind an overlay', () => {
  pushOverlay('sheet');
  render(createSwitcher('first', ['second']));
  waitUntilIdle();
  expect(listKeys(findMountedViews())).toEqual(['first']);
});
