import type { Schemas } from '../../../shared/api/types';
import { formatPrice } from '../../../shared/money/amounts';
import { Text } from '../../../shared/ui';

interface OptionTextProps {
  option: Schemas['SelectionOption'];
  currency: string;
}

export function OptionText({ option, currency }: OptionTextProps) {
  return (
    <>
      <Text weight="semibold">{option.name}</Text>
      {typeof option.priceCents === 'number' && (
        <Text variant="secondary" weight="semibold">
          {formatPrice(option.priceCents, currency)}
        </Text>
      )}
      {option.detail ? (
        <Text variant="secondary" color="mutedText">
          {option.detail}
        </Text>
      ) : null}
    </>
  );
}
