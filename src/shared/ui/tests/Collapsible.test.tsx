import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Collapsible } from '../Collapsible';

const createTree = text => <Collapsible>{text ? <Text>{text}</Text> : null}</Collapsible>;
const finishAnimation = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => jest.useFakeTimers());

test('removed children stay while they slide out', () => {
  render(createTree('Offline'));
  screen.rerender(createTree(undefined));
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('removed children unmount after the animation', async () => {
  render(createTree('Offline'));
  screen.rerender(createTree(undefined));
  await finishAnimation();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('children that arrive during the animation stay', async () => {
  render(createTree('Offline'));
  screen.rerender(createTree(undefined));
  screen.rerender(createTree('Not sent'));
  await finishAnimation();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});
