import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Image, StatusBar, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo, Text } from '../../../shared/ui';
import housePhoto from './house.jpg';

const PHOTO_ASPECT_RATIO = 4 / 3;
/** The largest share of the screen's height above the sheet. */
const MAX_SHEET_OFFSET_RATIO = 0.295;
/** The height that shows either form without scrolling. */
const FORM_HEIGHT = 500;
const MIN_SHEET_OFFSET = 72;
const COMPACT_SCREEN_HEIGHT = 700;
const SHEET_RADIUS = 24;

/**
 * A sheet that scrolls over a fixed photo. The sheet stops below the status bar, so the status bar
 * always has the photo's sky behind it and dark text is readable in both themes.
 */
export function AuthLayout({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = height < COMPACT_SCREEN_HEIGHT;
  const sheetOffset = Math.max(
    MIN_SHEET_OFFSET,
    Math.min(height * MAX_SHEET_OFFSET_RATIO, height - FORM_HEIGHT),
  );
  const photoHeight = Math.max(width / PHOTO_ASPECT_RATIO, sheetOffset + SHEET_RADIUS);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <Image
        source={housePhoto}
        resizeMode="cover"
        style={{ position: 'absolute', top: 0, width, height: photoHeight }}
      />
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        showsVerticalScrollIndicator={false}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingTop: sheetOffset - top }}
      >
        <View
          className={`grow gap-4 rounded-t-sheet bg-background ${isCompact ? 'px-4 pt-5' : 'px-6 pt-7'}`}
          style={{ paddingBottom: bottom + 16 }}
        >
          <View className="flex-row items-center gap-3">
            <Logo />
            <View className="flex-1">
              <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
                Kingpost
              </Text>
              <Text color="mutedText" maxFontSizeMultiplier={1.2}>
                Your whole build, in one place.
              </Text>
            </View>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
