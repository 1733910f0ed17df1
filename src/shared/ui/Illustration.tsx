import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from './theme';

/** Line drawings on a 200 × 160 canvas: [main strokes, secondary strokes]. */
const drawings = {
  house: [
    'M16 136H184M36 80L100 34L164 80ZM100 34V80M68 57L100 80L132 57',
    'M48 80V136M66 80V136M86 80V136M114 80V136M134 80V136M152 80V136M86 98H114',
  ],
  posts: [
    'M56 36H144Q152 36 152 44V104Q152 112 144 112H92L70 132V112H56Q48 112 48 104V44Q48 36 56 36Z',
    'M64 96L86 70L102 88L114 76L136 96ZM124 54a6 6 0 1 0 .1 0',
  ],
  tasks: [
    'M82 36H66Q58 36 58 44V128Q58 136 66 136H134Q142 136 142 128V44Q142 36 134 36H118M82 28H118V44H82ZM72 68L78 74L88 62M72 94L78 100L88 88',
    'M98 69H128M98 95H128M74 118H86M98 118H120',
  ],
  documents: [
    'M40 40H160V124H40Z',
    'M56 56H144V108H56ZM96 56V78M96 92V108M96 84H118M132 84H144M56 82H74',
  ],
  inbox: ['M44 92L62 48H138L156 92V124H44ZM44 92H80L88 106H112L120 92H156', 'M86 70L97 80L116 60'],
  people: [
    'M88 48a17 17 0 1 0 .1 0M52 128Q52 96 88 96Q124 96 124 128Z',
    'M124 54a14 14 0 0 1 0 28M134 98Q154 104 154 128H138',
  ],
  search: ['M92 38a34 34 0 1 0 .1 0M117 97L148 128', 'M76 66H108M76 80H98'],
  offline: ['M68 112a22 22 0 0 1-2-44a34 34 0 0 1 65-4a24 24 0 0 1 3 48Z', 'M54 34L148 132'],
  error: ['M100 34L154 126H46Z', 'M100 70V96M100 110V111'],
  deleted: ['M56 52H144M66 52L72 130H128L134 52M86 52V36H114V52', 'M88 72V110M112 72V110'],
  locked: ['M62 74H138V130H62ZM78 74V56a22 22 0 0 1 44 0V74', 'M100 94V110'],
  mail: ['M46 48H154V120H46Z', 'M48 52L100 90L152 52'],
  camera: ['M46 56H72L82 40H118L128 56H154V122H46Z', 'M100 66a20 20 0 1 0 .1 0'],
} as const;

export type IllustrationName = keyof typeof drawings;

export const Illustration = memo(function Illustration({
  name,
  width = 190,
}: {
  name: IllustrationName;
  width?: number;
}) {
  const colors = useColors();
  const [mainPath, secondaryPath] = drawings[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={74} fill={colors.infoTint} />
        <G stroke={colors.link} strokeLinecap="round" strokeLinejoin="round">
          <Path d={mainPath} strokeWidth={4} fill={colors.card} />
          <Path d={secondaryPath} strokeWidth={3.5} strokeOpacity={0.55} fill="none" />
        </G>
      </Svg>
    </View>
  );
});

/** The king post truss, white on blue. */
export function Logo({ size = 48 }: { size?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.primary} />
        <Path
          d="M8 33L24 13L40 33ZM24 13V33M16 23L24 33L32 23"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
