import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { memoControl } from '../memoControl';

const renderControl = jest.fn(({ onPress }) => <Pressable role="button" onPress={onPress} />);
const Control = memoControl(props => renderControl(props));

beforeEach(() => {
  renderControl.mockClear();
  render(<Control onPress={() => {}} />);
});

test('a new onPress causes no render', () => {
  screen.rerender(<Control onPress={() => {}} />);
  expect(renderControl).toHaveBeenCalledTimes(1);
});

test('a press calls the latest onPress', () => {
  const onPress = jest.fn();
  screen.rerender(<Control onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
