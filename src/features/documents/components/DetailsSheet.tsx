import { useRef, useState } from 'react';
import type { Schemas } from '../../../shared/api/types';
import { useCurrentUser } from '../../../shared/session/hooks';
import type { MediaRow } from '../../../shared/sync/collections';
import { BottomSheet, Button, Text } from '../../../shared/ui';
import { getFilePermissions } from '../domain/filePermissions';
import type { FileActions } from '../hooks/useFileActions';
import type { FileDetails } from '../hooks/useUploadFlow';
import { DetailsFields } from './DetailsFields';

function getChangedFields(file: MediaRow, details: FileDetails): Schemas['UpdateMedia'] {
  return {
    ...(details.roomId !== file.roomId && { roomId: details.roomId }),
    ...(details.categoryId !== file.categoryId && { categoryId: details.categoryId }),
    ...(details.visibility !== file.visibility && { visibility: details.visibility }),
  };
}

export function DetailsSheet({ file, actions }: { file: MediaRow; actions: FileActions }) {
  const { isAudienceEditable } = getFilePermissions(actions.project, file, useCurrentUser().id);
  const [details, setDetails] = useState<FileDetails>(file);
  const isSubmitted = useRef(false);

  function submit() {
    isSubmitted.current = true;
    actions.closeSheet();
  }

  /** Saving can open a confirmation, which iOS presents only after this sheet has closed. */
  function saveIfSubmitted() {
    const changes = getChangedFields(file, details);
    if (isSubmitted.current && Object.keys(changes).length > 0) actions.update(file, changes);
  }

  return (
    <BottomSheet
      title="Edit details"
      titleAccessory={
        <Button label="Cancel" variant="quiet" size="compact" onPress={actions.closeSheet} />
      }
      isVisible={actions.visibleSheet === 'details'}
      onClose={actions.closeSheet}
      onHidden={saveIfSubmitted}
      footer={<Button label="Save" onPress={submit} />}
    >
      <Text color="mutedText">{file.fileName}</Text>
      <DetailsFields
        project={actions.project}
        value={details}
        isAudienceEditable={isAudienceEditable}
        onChange={setDetails}
      />
    </BottomSheet>
  );
}
