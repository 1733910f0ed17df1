import { useRef, useState } from 'react';
import { useCurrentUser } from '../../../shared/session/hooks';
import type { MediaRow } from '../../../shared/sync/collections';
import { Button, Text } from '../../../shared/ui';
import { getChangedDetails, type FileDetails } from '../domain/fileDetails';
import { getFilePermissions } from '../domain/filePermissions';
import type { FileActions } from '../hooks/useFileActions';
import { DetailsFields } from './DetailsFields';
import { FormSheet } from './FormSheet';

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
    const changes = getChangedDetails(file, details);
    if (isSubmitted.current && Object.keys(changes).length > 0) actions.update(file, changes);
  }

  return (
    <FormSheet
      title="Edit details"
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
    </FormSheet>
  );
}
