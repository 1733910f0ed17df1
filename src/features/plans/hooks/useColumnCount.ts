import { useWindowDimensions } from 'react-native';

const MIN_CARD_WIDTH = 150;

/** The number of sheet cards in a row. Large text gets wider cards. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor(width / (MIN_CARD_WIDTH * Math.max(1, fontScale * 0.85))));
}
