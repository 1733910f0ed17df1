import { useState } from 'react';
import { View } from 'react-native';
import { limits } from '../../../../shared/api/generated/rules';
import { Chip, ChipGroup, SectionLabel, TextField } from '../../../../shared/ui';

const commonReasons = ['Materials', 'Weather', 'Inspection'];

/** The optional reason: a common one, or the user's own words. */
export function MoveReasonField({
  reason,
  onChange,
}: {
  reason: string;
  onChange: (reason: string) => void;
}) {
  const [isCustom, setIsCustom] = useState(reason !== '' && !commonReasons.includes(reason));

  function chooseReason(chosenReason: string, isChosenCustom: boolean) {
    setIsCustom(isChosenCustom);
    onChange(chosenReason);
  }

  return (
    <>
      <SectionLabel label="Why" />
      <ChipGroup label="Why">
        {commonReasons.map(label => {
          const isSelected = !isCustom && reason === label;
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={isSelected}
              onPress={() => chooseReason(isSelected ? '' : label, false)}
            />
          );
        })}
        <Chip
          role="radio"
          label="Other"
          isSelected={isCustom}
          onPress={() => chooseReason('', !isCustom)}
        />
      </ChipGroup>
      {isCustom && (
        <View className="mt-2">
          <TextField
            label="Reason"
            placeholder="The tile setter is out sick"
            value={reason}
            maxLength={limits.batchReasonLength}
            returnKeyType="done"
            onChangeText={onChange}
          />
        </View>
      )}
    </>
  );
}
