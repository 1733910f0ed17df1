import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getUserMessage } from '../../../shared/api/errors';
import type { Label } from '../../../shared/api/types';
import {
  BottomSheet,
  Button,
  Chip,
  ChipGroup,
  FieldError,
  SectionLabel,
  Text,
} from '../../../shared/ui';
import type { LabelKind } from '../domain/labels';

interface ReassignmentSheetProps {
  kind: LabelKind;
  label: Label;
  usageText: string;
  otherLabels: Label[];
  isVisible: boolean;
  onSubmit: (label: Label, replacementId: string) => Promise<void>;
  onClose: () => void;
}

/** Asks where the items of a room or category go before it is deleted. */
export function ReassignmentSheet(props: ReassignmentSheetProps) {
  const { kind, label, usageText, otherLabels, isVisible, onSubmit, onClose } = props;
  const [replacementId, setReplacementId] = useState<string>();
  const replacement = otherLabels.find(({ id }) => id === replacementId);
  const deletion = useMutation({ mutationFn: ({ id }: Label) => onSubmit(label, id) });
  return (
    <BottomSheet
      title={`Delete ${label.name}?`}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <FieldError message={deletion.error ? getUserMessage(deletion.error) : undefined} />
          <Button
            label="Move and delete"
            variant="destructive"
            isDisabled={!replacement}
            isBusy={deletion.isPending}
            onPress={() => replacement && deletion.mutate(replacement)}
          />
        </>
      }
    >
      <Text color="mutedText">{`This ${kind} has ${usageText}. Choose where they go.`}</Text>
      <SectionLabel label="Move to" />
      <ChipGroup label="Move to">
        {otherLabels.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === replacementId}
            onPress={() => setReplacementId(id)}
          />
        ))}
      </ChipGroup>
    </BottomSheet>
  );
}
