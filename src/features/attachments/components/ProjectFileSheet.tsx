import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { MediaRow } from '../../../shared/sync/collections';
import { useProjectFiles } from '../../../shared/sync/useProjectFiles';
import { BottomSheet, Button, SegmentedRow, showToast, Text, TextField } from '../../../shared/ui';
import { PhotoTile, sortByCaptureTime } from '../../documents';
import { formatLimitMessage, maxCounts, type AttachmentKind } from '../domain/attachmentLimits';
import { isReferable, searchFiles } from '../domain/projectFiles';
import type { AttachmentEditor } from '../hooks/useAttachmentEditor';
import { SelectableFileRow } from './FileRow';

/** The sheet scrolls without virtualization, so it lists this many files at a time. */
const PAGE_SIZE = 30;
const MIN_SEARCHABLE_COUNT = 7;

const KINDS = [
  { value: 'document', label: 'Files' },
  { value: 'photo', label: 'Photos' },
] as const;

interface FileChoicesProps {
  editor: AttachmentEditor;
  selectedFiles: MediaRow[];
  onToggle: (file: MediaRow) => void;
}

function FileChoices({ editor, selectedFiles, onToggle }: FileChoicesProps) {
  const { project, attachments } = editor;
  const { rows, isLoading } = useProjectFiles(project.id);
  const [query, setQuery] = useState('');
  const [listedCount, setListedCount] = useState(PAGE_SIZE);
  const [chosenKind, setKind] = useState<AttachmentKind>();
  const kind = chosenKind ?? (rows.some(file => file.kind === 'document') ? 'document' : 'photo');
  const files = useMemo(() => {
    const attachedIds = attachments.map(attachment => attachment.mediaId);
    const choices = rows.filter(
      file => file.kind === kind && isReferable(file) && !attachedIds.includes(file.id),
    );
    return kind === 'photo' ? sortByCaptureTime(choices) : choices;
  }, [rows, kind, attachments]);
  const matches = searchFiles(project, files, query);
  const listedFiles = matches.slice(0, listedCount);
  const isSelected = (file: MediaRow) => selectedFiles.some(({ id }) => id === file.id);

  function getListHint(): string {
    if (isLoading) return "This project's Docs are not on this phone yet.";
    if (files.length === 0)
      return `Docs has no more ${kind === 'photo' ? 'photos' : 'files'} to attach.`;
    if (matches.length === 0) return 'Nothing matches. Try a name, a caption or a room.';
    return 'A file from Docs keeps its own audience.';
  }

  return (
    <View className="gap-2">
      <SegmentedRow<AttachmentKind> segments={KINDS} value={kind} onChange={setKind} />
      {(files.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <TextField label="Search by name or room" value={query} onChangeText={setQuery} />
      )}
      {kind === 'photo' ? (
        <View className="-m-0.5 flex-row flex-wrap">
          {listedFiles.map(photo => (
            <View key={photo.id} className="w-[33.3%] flex-row p-0.5">
              <PhotoTile photo={photo} isSelected={isSelected(photo)} onPress={onToggle} />
            </View>
          ))}
        </View>
      ) : (
        listedFiles.map(file => (
          <SelectableFileRow
            key={file.id}
            file={file}
            isSelected={isSelected(file)}
            onPress={() => onToggle(file)}
          />
        ))
      )}
      {matches.length > listedCount && (
        <Button
          label="Show more"
          variant="link"
          size="compact"
          onPress={() => setListedCount(listedCount + PAGE_SIZE)}
        />
      )}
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

/** Chooses files and photos from the project's Docs. The item references them without copying. */
export function ProjectFileSheet({ editor, isVisible, onClose }: ProjectFileSheetProps) {
  const [selectedFiles, setSelectedFiles] = useState<MediaRow[]>([]);

  function toggleFile(file: MediaRow) {
    const otherFiles = selectedFiles.filter(({ id }) => id !== file.id);
    const countOfKind = [...editor.photos, ...editor.documents, ...otherFiles].filter(
      ({ kind }) => kind === file.kind,
    ).length;
    if (otherFiles.length < selectedFiles.length) setSelectedFiles(otherFiles);
    else if (countOfKind < maxCounts[file.kind]) setSelectedFiles([...otherFiles, file]);
    else showToast(formatLimitMessage(file.kind));
  }

  function attachFiles() {
    onClose();
    editor.addProjectFiles(selectedFiles);
  }

  return (
    <BottomSheet
      title="Attach from Docs"
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setSelectedFiles([])}
      footer={
        <Button
          label={
            selectedFiles.length > 0 ? `Attach ${selectedFiles.length}` : 'Choose what to attach'
          }
          isDisabled={selectedFiles.length === 0 || !isVisible}
          onPress={attachFiles}
        />
      }
    >
      <FileChoices editor={editor} selectedFiles={selectedFiles} onToggle={toggleFile} />
    </BottomSheet>
  );
}
