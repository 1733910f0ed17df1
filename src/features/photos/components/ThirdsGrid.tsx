import { View } from 'react-native';

/** The rule-of-thirds lines over its parent. Each has a dark twin, which shows on white walls. */
export function ThirdsGrid() {
  return (
    <View testID="thirds-grid" className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <View className="absolute inset-y-0 left-1/3 ml-px w-1/3 border-x border-black/15" />
      <View className="absolute inset-x-0 top-1/3 mt-px h-1/3 border-y border-black/15" />
      <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-white/60" />
      <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-white/60" />
    </View>
  );
}
