import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ListScrollView } from '../ListScrollView';

/** Scrolls to each offset at one instant, and returns the array of reported offsets. */
function scrollThrough(offsets) {
  const reportedOffsets = [];
  const recordOffset = event => reportedOffsets.push(event.nativeEvent.contentOffset.y);
  render(<ListScrollView onScroll={recordOffset} />);
  for (const y of offsets)
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: { contentOffset: { y } },
    });
  return reportedOffsets;
}

beforeEach(() => jest.useFakeTimers());

test('every offset of a fling is reported at once', () => {
  expect(scrollThrough([150, 300, 450])).toEqual([150, 300, 450]);
});

test('the offsets after a jump are held back', () => {
  expect(scrollThrough([5000, 10_000, 15_000])).toEqual([5000]);
});

test('the last offset after a jump is reported later', () => {
  const reportedOffsets = scrollThrough([5000, 10_000, 10_020]);
  jest.runAllTimers();
  expect(reportedOffsets).toEqual([5000, 10_020]);
});
