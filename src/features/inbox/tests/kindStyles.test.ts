import { getItemStyle } from '../components/kindStyles';

test('a kind from a newer server gets the neutral style', () => {
  expect(getItemStyle('inspection_booked').tone).toBe('neutral');
});
