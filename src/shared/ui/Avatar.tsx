import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Person } from '../api/types';
import { useCachedFile } from '../files/useCachedFile';
import { useSync } from '../session/hooks';
import { storagePaths } from '../sync/keys';
import { getAvatarColor, type AvatarColor } from './avatarColors';
import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords
    .map(word => [...(word ?? '')][0])
    .join('')
    .toUpperCase();
}

function AvatarPhoto({ avatarUrl }: { avatarUrl: string }) {
  const { userId } = useSync();
  // iOS appends ".png" to an image path without an extension. Decoders go by the bytes.
  const path = `${storagePaths.cache(userId)}${avatarUrl}.bin`;
  const { uri } = useCachedFile({ path, route: avatarUrl });
  return uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null;
}

export const Avatar = memo(function Avatar({
  person,
  size = 36,
}: {
  person: Pick<Person, 'name' | 'avatarUrl'> & AvatarColor;
  size?: number;
}) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: getAvatarColor(person) }}
    >
      <Text
        weight="semibold"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(person.name)}
      </Text>
      {person.avatarUrl ? <AvatarPhoto avatarUrl={person.avatarUrl} /> : null}
    </View>
  );
});
