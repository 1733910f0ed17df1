import { useState } from 'react';
import { View } from 'react-native';
import { foldText } from '../../../shared/format/folding';
import { formatCount } from '../../../shared/format/text';
import type { MediaRow } from '../../../shared/sync/collections';
import { useProjectFiles } from '../../../shared/sync/useProjectFiles';
import { BottomSheet, Text, TextField } from '../../../shared/ui';
import type { AttachmentEditor } from '../hooks/useAttachmentEditor';
import { FileRow } from './FileRow';

/** The sheet scrolls without virtualization, so the search reaches the files beyond this count. */
const MAX_LISTED_COUNT = 30;
const MIN_SEARCHABLE_COUNT = 7;

function isSelectable({ isAttachment, kind, pending }: MediaRow): boolean {
  if (isAttachment) return kind === 'document' && !pending;
  return pending?.state !== 'failed';
}

interface FileChoicesProps {
  editor: AttachmentEditor;
  onChoose: (file: MediaRow) => void;
}

function FileChoices({ editor, onChoose }: FileChoicesProps) {
  const { rows, isLoading } = useProjectFiles(editor.project.id);
  const [query, setQuery] = useState('');
  const attachedIds = new Set(editor.attachments.map(attachment => attachment.mediaId));
  const files = rows.filter(file => isSelectable(file) && !attachedIds.has(file.id));
  const matches = files.filter(file => foldText(file.fileName).includes(foldText(query.trim())));
  const unlistedCount = matches.length - MAX_LISTED_COUNT;

  function getListHint(): string {
    if (isLoading) return "This project's Docs are not on this phone yet.";
    if (files.length === 0) return 'Docs has nothing more to attach. Use File to add a new one.';
    if (matches.length === 0) return 'No files match. Try another part of the name.';
    if (unlistedCount > 0) return `Search to find ${formatCount(unlistedCount, 'older file')}.`;
    return 'A file from Docs keeps its own audience.';
  }

  return (
    <View className="gap-2">
      {files.length >= MIN_SEARCHABLE_COUNT && (
        <TextField label="Search by name" value={query} onChangeText={setQuery} />
      )}
      {matches.slice(0, MAX_LISTED_COUNT).map(file => (
        <FileRow key={file.id} file={file} onPress={() => onChoose(file)} />
      ))}
      <Text variant="secondary" color="mutedText" className="py-2">
        {getListHint()}
      </Text>
    </View>
  );
}

interface ProjectFileSheetProps {
  editor: AttachmentEditor;
  isVisible: boolean;
  onClose: () => void;
}

/** Chooses a file from the project's Docs. The item references it without copying it. */
export function ProjectFileSheet({ editor, isVisible, onClose }: ProjectFileSheetProps) {
  function chooseFile(file: MediaRow) {
    onClose();
    editor.addProjectFile(file);
  }
  return (
    <BottomSheet title="Attach from Docs" isVisible={isVisible} onClose={onClose}>
      <FileChoices editor={editor} onChoose={chooseFile} />
    </BottomSheet>
  );
}
