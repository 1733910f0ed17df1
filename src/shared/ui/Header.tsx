import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from './Button';
import { Text } from './Text';

export const BackButton = memo(function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon={ChevronLeft} label="Back" size={26} onPress={() => navigation.goBack()} />
  );
});

interface HeaderSideProps {
  alignment: 'justify-start' | 'justify-end';
  children: ReactNode;
}

/** Both sides have the same minimum width, which centres the title. Wider content shortens it. */
function HeaderSide({ alignment, children }: HeaderSideProps) {
  return (
    <View className={`grow flex-row ${alignment}`}>
      <View className={`min-w-11 flex-row ${alignment}`}>{children}</View>
    </View>
  );
}

interface HeaderProps {
  title: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, leading = <BackButton />, trailing }: HeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <HeaderSide alignment="justify-start">{leading}</HeaderSide>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
      >
        {title}
      </Text>
      <HeaderSide alignment="justify-end">{trailing}</HeaderSide>
    </View>
  );
}

interface EditorHeaderProps {
  title: string;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit: () => void;
  /** Defaults to going back. */
  onCancel?: () => void;
}

export function EditorHeader({
  title,
  submitLabel,
  isBusy,
  onSubmit,
  onCancel,
}: EditorHeaderProps) {
  const navigation = useNavigation();
  return (
    <Header
      title={title}
      leading={
        <Button
          label="Cancel"
          variant="quiet"
          size="compact"
          onPress={onCancel ?? (() => navigation.goBack())}
        />
      }
      trailing={
        <Button
          label={submitLabel}
          size="compact"
          isBusy={isBusy}
          onPress={onSubmit}
          className="mr-2"
        />
      }
    />
  );
}

/** The large title of a bottom tab. */
export function TabHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="min-h-16 flex-row items-center justify-between gap-3 px-4">
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.4} className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
