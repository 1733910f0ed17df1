import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { toastStore } from '../../ui/toast';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const initialValue = new Date(2027, 2, 12, 12);
const pickedValue = new Date(2027, 2, 19, 12);
const changeEvent = { nativeEvent: { timestamp: pickedValue.getTime(), utcOffset: 0 } };

function renderPicker(platform, overrides = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    mode: 'date',
    title: 'Due date',
    isVisible: true,
    initialValue,
    onPick: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('no dialog opens while the picker is hidden', () => {
    renderPicker('android', { isVisible: false });
    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });

  test('the dialog opens once, however often the editor renders', () => {
    const props = renderPicker('android', { mode: 'time' });
    screen.rerender(<NativeDateTimePicker {...props} initialValue={new Date(initialValue)} />);
    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ mode: 'time', value: initialValue }],
    ]);
  });

  test('a confirmed value is reported and closes the picker', () => {
    const { onPick, onClose } = renderPicker('android');
    getDialogOptions().onValueChange(changeEvent, pickedValue);
    expect(onPick).toHaveBeenCalledWith(pickedValue);
    expect(onClose).toHaveBeenCalled();
  });

  test('dismissing closes the picker without a value', () => {
    const { onPick, onClose } = renderPicker('android');
    getDialogOptions().onDismiss();
    expect(onPick).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });

  test('an error closes the picker with a message', () => {
    const { onClose } = renderPicker('android');
    getDialogOptions().onError(new Error('E_NO_ACTIVITY'));
    expect(toastStore.getState().toast.message).toBe(
      "Couldn't open the date picker. Please try again.",
    );
    expect(onClose).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const changeValue = () =>
    act(() => InlinePicker.mock.lastCall[0].onValueChange(changeEvent, pickedValue));

  test('Done reports the chosen value', () => {
    const { onPick } = renderPicker('ios');
    changeValue();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onPick).toHaveBeenCalledWith(pickedValue);
  });

  test('Done without a change reports the initial value', () => {
    const { onPick } = renderPicker('ios');
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onPick).toHaveBeenCalledWith(initialValue);
  });

  test('a change is not reported before Done', () => {
    const { onPick } = renderPicker('ios');
    changeValue();
    expect(onPick).not.toHaveBeenCalled();
  });
});
