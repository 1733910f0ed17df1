import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { formatAmount, formatPrice } from '../../../../shared/money/amounts';
import { parseAmount } from '../../../../shared/money/parsing';
import { Chip, ChipGroup, FieldError, TextField, TextInput } from '../../../../shared/ui';
import type { PriceValue } from '../../domain/taskForm';
import type { TaskForm } from '../../hooks/useTaskForm';

/** The decimal pads have no minus sign, which a credit needs. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface PriceFieldProps {
  form: TaskForm;
  name: 'price' | `options.${number}.price`;
  currency: string;
  label: string;
  /** Omits the label and the border, inside an option's card. */
  isBare?: boolean;
}

function formatValue(value: PriceValue | undefined, currency: string): string {
  return typeof value === 'number' ? formatPrice(value, currency) : (value ?? '');
}

function formatHint(value: PriceValue | undefined, currency: string): string {
  if (typeof value !== 'number') return 'Start with a minus sign for a credit.';
  if (value === 0) return 'No charge';
  return `${value < 0 ? 'A credit' : 'An extra'} of ${formatAmount(Math.abs(value), currency)}`;
}

/** An amount of money. It offers the readings of an ambiguous amount to choose from. */
export function PriceField({ form, name, currency, label, isBare = false }: PriceFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const [text, setText] = useState(() => formatValue(value, currency));
  const [isEditing, setIsEditing] = useState(false);
  const parsed = parseAmount(text, currency);
  const isProblemShown = typeof value === 'string' && (!isEditing || fieldState.invalid);
  const problem = isProblemShown && 'error' in parsed ? parsed : undefined;
  const error = problem?.error ?? fieldState.error?.message;

  function changeText(nextText: string) {
    const amount = parseAmount(nextText, currency);
    setText(nextText);
    onChange('priceCents' in amount ? amount.priceCents : nextText.trim() || null);
  }

  const inputProps = {
    ref,
    label,
    value: text,
    keyboardType: KEYBOARD_TYPE,
    autoCorrect: false,
    onChangeText: changeText,
    onFocus: () => setIsEditing(true),
    onBlur() {
      if (typeof value === 'number') setText(formatValue(value, currency));
      setIsEditing(false);
      onBlur();
    },
  } as const;
  return (
    <View>
      {isBare ? (
        <>
          <TextInput
            {...inputProps}
            placeholder="Extra cost or credit"
            className="min-h-11 text-[15px]"
          />
          <FieldError message={error} />
        </>
      ) : (
        <TextField
          {...inputProps}
          placeholder="e.g. 1,450"
          error={error}
          hint={formatHint(value, currency)}
        />
      )}
      {problem?.candidates && (
        <ChipGroup label="Possible amounts">
          {problem.candidates.map(priceCents => (
            <Chip
              key={priceCents}
              label={formatPrice(priceCents, currency)}
              onPress={() => changeText(formatPrice(priceCents, currency))}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
