import type { Schemas } from '../../../shared/api/types';
import { Text } from '../../../shared/ui';

export function OptionText({ option }: { option: Schemas['SelectionOption'] }) {
  return (
    <>
      <Text weight="semibold">{option.name}</Text>
      {option.detail ? (
        <Text variant="secondary" color="mutedText">
          {option.detail}
        </Text>
      ) : null}
    </>
  );
}
