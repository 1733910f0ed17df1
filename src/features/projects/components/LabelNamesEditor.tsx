import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup, SectionLabel, showToast } from '../../../shared/ui';
import { labelKinds, type LabelKind } from '../domain/labels';
import { LabelNameSheet } from './LabelNameSheet';

interface LabelNamesEditorProps {
  kind: LabelKind;
  names: string[];
  onChange: (kind: LabelKind, names: string[]) => void;
}

/** Edits the rooms or categories of a project that does not exist yet. */
export function LabelNamesEditor({ kind, names, onChange }: LabelNamesEditorProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title } = labelKinds[kind];

  function removeName(removedName: string) {
    const remainingNames = names.filter(name => name !== removedName);
    if (remainingNames.length > 0) onChange(kind, remainingNames);
    else showToast(`A project needs at least one ${kind}.`);
  }

  return (
    <View>
      <SectionLabel label={title} count={names.length} />
      <ChipGroup label={title}>
        {names.map(name => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={`Remove ${name}`}
            trailingIcon={X}
            onPress={() => removeName(name)}
          />
        ))}
        <Chip label={`Add ${kind}`} icon={Plus} onPress={() => setIsSheetVisible(true)} />
      </ChipGroup>
      <LabelNameSheet
        kind={kind}
        otherNames={names}
        isVisible={isSheetVisible}
        onSubmit={name => onChange(kind, [...names, name])}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
