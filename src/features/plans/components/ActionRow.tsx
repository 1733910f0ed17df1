import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../shared/ui';

/** The width that a button needs for an icon beside its label, at the default text size. */
const MIN_ICON_BUTTON_WIDTH = 122;

/** Buttons side by side. They drop their icons on a narrow screen, and wrap at a large text size. */
export function ActionRow({ actions }: { actions: (ComponentProps<typeof Button> | false)[] }) {
  const { width, fontScale } = useWindowDimensions();
  const buttons = actions.filter(action => action !== false);
  const hasIcons = width / fontScale / buttons.length >= MIN_ICON_BUTTON_WIDTH;
  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map(({ icon, ...button }) => (
        <Button
          key={button.label}
          size="dense"
          variant="secondary"
          icon={hasIcons ? icon : undefined}
          className="grow"
          {...button}
        />
      ))}
    </View>
  );
}
