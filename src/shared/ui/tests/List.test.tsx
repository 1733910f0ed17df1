import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { List } from '../List';

const ITEMS = Array.from({ length: 1000 }, (_, index) => index);

const getListProps = () => screen.UNSAFE_getByType(FlashList.type).props;

beforeEach(() => {
  jest.useFakeTimers();
  render(<List shape="rows" data={ITEMS} renderItem={() => null} />);
});

test('a long list starts with its first 100 items', () => {
  expect(getListProps().data).toEqual(ITEMS.slice(0, 100));
});

test('reaching the end repeatedly lists every item', () => {
  while (getListProps().onEndReached) act(() => getListProps().onEndReached());
  expect(getListProps().data).toEqual(ITEMS);
});
