import { View } from 'react-native';
import { Icon, Text, type IconComponent } from '../../../shared/ui';
import { pinColors, pinShadow } from '../../../shared/ui/theme';

interface PinMarkerProps {
  kind: keyof typeof pinColors;
  /** Shown unless there is an `icon`. */
  number?: number;
  icon?: IconComponent;
  size?: number;
}

/** A drop whose tip is at the centre of its parent. */
export function PinMarker({ kind, number, icon, size = 28 }: PinMarkerProps) {
  return (
    <View
      className="items-center justify-center border-2 border-white"
      style={[
        pinShadow,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          borderBottomLeftRadius: 2,
          backgroundColor: pinColors[kind],
          transform: [{ translateX: size / 2 }, { translateY: -size / 2 }],
        },
      ]}
    >
      {icon && <Icon icon={icon} color="onPrimary" size={size / 2} />}
      {!icon && number ? (
        <Text
          weight="bold"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * (number > 99 ? 0.33 : 0.42), lineHeight: size * 0.6 }}
        >
          {number}
        </Text>
      ) : null}
      {!icon && !number && (
        <View className="rounded-full bg-white" style={{ width: size / 4, height: size / 4 }} />
      )}
    </View>
  );
}
