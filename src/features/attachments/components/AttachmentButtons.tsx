import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';
import type { AttachmentEditor } from '../hooks/useAttachmentEditor';
import { useAttachmentSources } from '../hooks/useAttachmentSources';
import { ProjectFileSheet } from './ProjectFileSheet';

/** The row of buttons that add files to an editor. */
export function AttachmentButtons({ editor }: { editor: AttachmentEditor }) {
  const { sources, fileSheetProps } = useAttachmentSources(editor);
  return (
    <View>
      <View className="flex-row gap-1.5">
        {sources.map(({ label, icon, onPress }) => (
          <Pressable
            key={label}
            role="button"
            onPress={onPress}
            className="min-h-11 min-w-11 shrink grow items-center justify-center gap-0.5 rounded-button bg-muted p-1 active:opacity-70"
          >
            <Icon icon={icon} size={17} />
            <Text
              variant="secondary"
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
      <ProjectFileSheet {...fileSheetProps} />
    </View>
  );
}
