import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, Text, type IconComponent } from '../../../shared/ui';
import { useIsLandscape } from '../hooks/useIsLandscape';

interface DarkMessageProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

/** Explains why the camera or the editor has nothing to show. */
export function DarkMessage({ icon, title, message, children }: DarkMessageProps) {
  const isLandscape = useIsLandscape();
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-6 pb-14">
      {!isLandscape && (
        <View className="mb-3 h-20 w-20 items-center justify-center rounded-full bg-night-raised">
          <Icon icon={icon} color="nightMuted" size={34} />
        </View>
      )}
      <Text role="heading" variant="title" color="onPrimary" className="text-center">
        {title}
      </Text>
      <Text color="nightMuted" className="max-w-[360px] text-center">
        {message}
      </Text>
      <View className="mt-3 w-full max-w-[300px] gap-2">{children}</View>
    </ScrollView>
  );
}
