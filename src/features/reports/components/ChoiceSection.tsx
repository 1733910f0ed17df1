import { Chip, ChipGroup, SectionLabel } from '../../../shared/ui';

interface ChoiceSectionProps<Value> {
  title: string;
  choices: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSection<Value>({
  title,
  choices,
  value,
  onChange,
}: ChoiceSectionProps<Value>) {
  return (
    <>
      <SectionLabel label={title} />
      <ChipGroup label={title}>
        {choices.map(choice => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
