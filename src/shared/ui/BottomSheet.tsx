import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListRow } from './Card';
import type { IconComponent } from './Icon';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface BottomSheetProps extends OverlayProps {
  title: string;
  /** Shown at the end of the title's line. */
  titleAccessory?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function BottomSheet({
  title,
  titleAccessory,
  footer,
  children,
  ...overlayProps
}: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const maxHeight = useWindowDimensions().height - insets.top - 24;
  return (
    <Overlay position="bottom" label={title} {...overlayProps}>
      <View
        className="rounded-t-sheet bg-card"
        style={{
          maxHeight,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: Math.max(insets.bottom, keyboardHeight) + 12,
        }}
      >
        <View className="mt-2 h-1 w-10 self-center rounded-full bg-border" />
        <View className="mt-1 min-h-12 flex-row items-center justify-between gap-2 pl-5 pr-3">
          <Text role="heading" variant="title" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {titleAccessory}
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-5 pb-2">
          {children}
        </ScrollView>
        {footer && <View className="gap-2 px-5 pt-3">{footer}</View>}
      </View>
    </Overlay>
  );
}

export interface SheetAction {
  label: string;
  detail?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** `false` entries are skipped, so that a list can hold conditions. */
  actions: (SheetAction | false)[];
}

/** A sheet of actions. The chosen action runs after the sheet has closed. */
export function ActionSheet({ actions, onClose, ...props }: ActionSheetProps) {
  const chosenAction = useRef<SheetAction>(undefined);

  function runChosenAction() {
    chosenAction.current?.onPress();
    chosenAction.current = undefined;
  }

  return (
    <BottomSheet {...props} onClose={onClose} onHidden={runChosenAction}>
      <View className="-mx-4">
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                {...action}
                title={action.label}
                subtitle={action.detail}
                trailing={action.trailing ?? null}
                onPress={() => {
                  chosenAction.current = action;
                  onClose();
                }}
              />
            ),
        )}
      </View>
    </BottomSheet>
  );
}
