import { Image, StyleSheet, View } from 'react-native';

/** A full-size shot, decoded at the size that `className` gives it. */
export function ShotThumbnail({ uri, className }: { uri?: string; className: string }) {
  return (
    <View className={`overflow-hidden rounded-input border-2 bg-night-raised ${className}`}>
      {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
