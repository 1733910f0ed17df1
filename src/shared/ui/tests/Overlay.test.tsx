import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { Overlay } from '../Overlay';
import { Text } from '../Text';
import { showToast, toastStore } from '../toast';
import { ToastHost } from '../ToastHost';

function TestOverlay({ label, children, ...props }) {
  return (
    <Overlay position="bottom" label={label} onClose={() => {}} {...props}>
      <Text>{label}</Text>
      {children}
    </Overlay>
  );
}

function Overlays({ isSheetVisible = true, isDialogVisible = false, onHidden }) {
  return (
    <>
      <TestOverlay label="Sheet" isVisible={isSheetVisible} onHidden={onHidden} />
      <TestOverlay label="Dialog" isVisible={isDialogVisible} />
      <ToastHost />
    </>
  );
}

const getSheetModal = () => screen.UNSAFE_getAllByType(Modal)[0];
const emitNativeEvent = handlerName => act(() => getSheetModal().props[handlerName]());
const finishAnimation = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function presentSheet(element = <Overlays />) {
  render(element);
  emitNativeEvent('onShow');
  await finishAnimation();
}

beforeEach(() => {
  jest.useFakeTimers();
  toastStore.setState({ toast: undefined });
});
afterEach(() => jest.restoreAllMocks());

test('on iOS, onHidden waits for the native dismissal', async () => {
  const onHidden = jest.fn();
  await presentSheet();
  screen.rerender(<Overlays isSheetVisible={false} onHidden={onHidden} />);
  await finishAnimation();
  expect(onHidden).not.toHaveBeenCalled();

  emitNativeEvent('onDismiss');

  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('on Android, which reports no dismissal, onHidden follows the animation', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onHidden = jest.fn();
  await presentSheet();
  screen.rerender(<Overlays isSheetVisible={false} onHidden={onHidden} />);
  await finishAnimation();
  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('a second overlay waits for the dismissal of the first', async () => {
  await presentSheet();
  screen.rerender(<Overlays isSheetVisible={false} isDialogVisible />);
  await finishAnimation();
  expect(screen.queryByText('Dialog')).toBeNull();

  emitNativeEvent('onDismiss');

  expect(screen.getByText('Dialog')).toBeOnTheScreen();
});

test('a nested overlay opens over its parent', async () => {
  const renderSheet = isNestedVisible => (
    <TestOverlay label="Sheet" isVisible>
      <TestOverlay label="Nested" isVisible={isNestedVisible} />
    </TestOverlay>
  );
  await presentSheet(renderSheet(false));
  screen.rerender(renderSheet(true));
  expect(screen.getByText('Nested')).toBeOnTheScreen();
});

test('a toast appears only inside the presented overlay', async () => {
  await presentSheet();
  act(() => showToast('Not saved'));
  expect(within(getSheetModal()).getByText('Not saved')).toBe(screen.getByText('Not saved'));
});

test('a toast outlives the overlay that showed it', async () => {
  await presentSheet();
  act(() => showToast('Saved'));
  screen.rerender(<Overlays isSheetVisible={false} />);
  await finishAnimation();
  emitNativeEvent('onDismiss');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

describe('when a link covers the screen of an open sheet', () => {
  const Stack = createNativeStackNavigator();

  async function coverSheet(onHidden) {
    jest.replaceProperty(Platform, 'OS', 'android');
    const navigation = createNavigationContainerRef();
    await presentSheet(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Docs">
            {() => <TestOverlay label="Sheet" isVisible onHidden={onHidden} />}
          </Stack.Screen>
          <Stack.Screen name="Task">{() => <TestOverlay label="Menu" isVisible />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    act(() => navigation.navigate('Task'));
    await finishAnimation();
    return navigation;
  }

  test('the new screen can open its own overlay', async () => {
    await coverSheet();
    expect(screen.getByText('Menu')).toBeOnTheScreen();
  });

  test('onHidden, which would discard unsaved photos, is not called', async () => {
    const onHidden = jest.fn();
    await coverSheet(onHidden);
    expect(onHidden).not.toHaveBeenCalled();
  });

  test('the sheet returns with its screen', async () => {
    const navigation = await coverSheet();
    act(() => navigation.goBack());
    await finishAnimation();
    expect(screen.getByText('Sheet')).toBeOnTheScreen();
  });
});
