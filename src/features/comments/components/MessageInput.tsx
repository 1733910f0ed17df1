import { StyleSheet, View } from 'react-native';
import { Text, TextInput } from '../../../shared/ui';
import type { TextInputProps } from '../../../shared/ui/TextField';

const ZERO_WIDTH_SPACE = '\u200b';

interface MessageInputProps extends TextInputProps {
  value: string;
  variant: 'body' | 'heading';
  minHeight: number;
  /** The input scrolls beyond this height. */
  maxHeight?: number;
}

/**
 * A multiline input that grows with its text. An invisible copy of the text sets the height, which
 * also follows changes that no keystroke made, such as a restored draft or a send.
 */
export function MessageInput({ variant, minHeight, maxHeight, ...inputProps }: MessageInputProps) {
  return (
    <View className="overflow-hidden" style={{ minHeight, maxHeight }}>
      <Text aria-hidden variant={variant} weight="normal" className="py-[11px] opacity-0">
        {inputProps.value ? inputProps.value + ZERO_WIDTH_SPACE : inputProps.placeholder}
      </Text>
      <TextInput
        {...inputProps}
        multiline
        className={`px-0 py-[11px] ${variant === 'body' ? 'text-body' : 'text-heading'}`}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
