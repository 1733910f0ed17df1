import ImageOff from 'lucide-react-native/icons/image-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { formatCount } from '../../../shared/format/text';
import { formatSheetName, formatSheetNumber } from '../../../shared/sheets/sheetNames';
import { useSheetThumbnail } from '../../../shared/sheets/useSheetImages';
import { Icon, Pill, Text } from '../../../shared/ui';
import type { PlanSheet } from '../domain/planRows';

function getBadge({ plan, sheet }: PlanSheet) {
  if (sheet.versionNumber < plan.versionNumber)
    return { label: `Version ${sheet.versionNumber}`, tone: 'neutral' } as const;
  if (sheet.change === 'new') return { label: 'New', tone: 'success' } as const;
  return sheet.change === 'changed' ? ({ label: 'Changed', tone: 'info' } as const) : undefined;
}

interface SheetCardProps extends PlanSheet {
  openPinCount: number;
  onPress: () => void;
}

export function SheetCard({ plan, sheet, openPinCount, onPress }: SheetCardProps) {
  const { uri, error } = useSheetThumbnail(plan, sheet);
  const badge = getBadge({ plan, sheet });
  const label = [
    formatSheetName(sheet),
    badge?.label,
    openPinCount > 0 && formatCount(openPinCount, 'open pin'),
  ];
  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      className="grow overflow-hidden rounded-card border border-border bg-card active:opacity-70"
    >
      <View
        className={`aspect-[3/2] items-center justify-center border-b border-border ${uri ? 'bg-white' : 'bg-muted'}`}
      >
        {uri && (
          <Image
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="resize"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        )}
        {error && <Icon icon={ImageOff} color="mutedText" />}
        {openPinCount > 0 && (
          <View className="absolute left-2 top-2">
            <Pill label={String(openPinCount)} icon={MapPin} tone="warning" />
          </View>
        )}
      </View>
      <View className="px-2 pb-2.5 pt-2">
        <View className="min-h-6 flex-row flex-wrap items-center justify-between">
          <Text weight="bold" className="shrink">
            {formatSheetNumber(sheet)}
          </Text>
          {badge && <Pill {...badge} />}
        </View>
        {sheet.title && (
          <Text variant="secondary" color="mutedText" numberOfLines={2}>
            {sheet.title}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
