import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useDeferredValue, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { Icon, Text } from '../../../shared/ui';
import { Collapsible } from '../../../shared/ui/Collapsible';
import { getBannerText, type SyncStatus } from '../domain/bannerText';
import { useSyncStatus } from '../hooks/useSyncStatus';

function Banner({ text, status }: { text: string; status: SyncStatus }) {
  const hasFailure = status.failedCount > 0;
  const connectionIcon = status.isOffline ? CloudOff : CloudUpload;
  const navigation = useAppNavigation();
  const color = hasFailure ? 'danger' : 'warning';

  // iOS has no live regions. Covered screens have a banner too, and only the visible one speaks.
  useEffect(() => {
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(text);
  }, [navigation, text]);

  return (
    <View className="px-4 pb-1 pt-2">
      <Pressable
        role="button"
        aria-label={text}
        accessibilityHint="Opens your unsent changes"
        onPress={() => navigation.navigate('UnsentChanges')}
        className={`min-h-11 flex-row items-center gap-2 rounded-xl px-3 py-2 active:opacity-70 ${hasFailure ? 'bg-danger-tint' : 'bg-warning-tint'}`}
      >
        <Icon icon={hasFailure ? TriangleAlert : connectionIcon} color={color} size={17} />
        <Text
          variant="secondary"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {text}
        </Text>
        <Icon icon={ChevronRight} color={color} size={17} />
      </Pressable>
    </View>
  );
}

const CollapsibleBanner = memo(function CollapsibleBanner({ status }: { status: SyncStatus }) {
  const text = getBannerText(status);
  return <Collapsible>{text ? <Banner text={text} status={status} /> : null}</Collapsible>;
});

/** Says that the phone is offline or that a change was not sent, and opens the unsent changes. */
export function SyncBanner() {
  // A write shows its row first, and changes the banner's count in a later render.
  return <CollapsibleBanner status={useDeferredValue(useSyncStatus())} />;
}
