import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {
  AccessibilityInfo,
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';
import { useColors } from './theme';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<NativeTextInput>;
}

/** An input without a border, in the app's font and colours. */
export function TextInput({ label, className = 'text-[15px]', style, ...props }: TextInputProps) {
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={useColors().mutedText}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`font-normal text-foreground ${className}`}
      style={[{ outlineWidth: 0, outlineStyle: 'solid' }, style]}
      {...props}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  // The alert role alone makes neither VoiceOver nor TalkBack speak.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger" className="mt-1.5">
      {message}
    </Text>
  );
}

export interface TextFieldProps extends TextInputProps {
  error?: string;
  hint?: string;
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode;
  isPassword?: boolean;
}

export function TextField({
  error,
  hint,
  labelAccessory,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const idleBorder = isFocused ? 'border-link' : 'border-border';
  return (
    <View>
      <View className="mb-1.5 flex-row items-center justify-between">
        <Text variant="secondary" weight="semibold" className="shrink">
          {inputProps.label}
        </Text>
        {labelAccessory}
      </View>
      <View
        className={`flex-row items-center rounded-input border bg-card ${error ? 'border-danger' : idleBorder}`}
      >
        <TextInput
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          className={`min-w-0 flex-1 px-3.5 py-3 text-[15px] ${inputProps.multiline ? 'min-h-24' : 'min-h-12'}`}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="mutedText"
            size={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" color="mutedText" className="mt-1.5">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
