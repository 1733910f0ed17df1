import { useFocusEffect } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

interface MultiSelectBarProps {
  selectedCount: number;
  /** Shown until something is selected. */
  prompt: string;
  onEnd: () => void;
  children?: ReactNode;
}

/** Replaces a list's filter bar in multi-select mode, which Android's back button also ends. */
export function MultiSelectBar({ selectedCount, prompt, onEnd, children }: MultiSelectBarProps) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onEnd();
        return true;
      });
      return () => subscription.remove();
    }, [onEnd]),
  );
  return (
    <View className="flex-row items-center gap-1 py-1.5 pl-1.5 pr-4">
      <IconButton icon={X} label="Stop selecting" size={20} onPress={onEnd} />
      <Text aria-live="polite" weight="semibold" maxFontSizeMultiplier={1.4} className="grow">
        {selectedCount > 0 ? `${selectedCount} selected` : prompt}
      </Text>
      <View className="shrink">{children}</View>
    </View>
  );
}
