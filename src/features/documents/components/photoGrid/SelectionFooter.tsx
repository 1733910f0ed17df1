import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../../shared/format/text';
import { Button, Footer, Text } from '../../../../shared/ui';
import { ToolbarButton } from '../../../../shared/ui/ToolbarButton';
import { LabelPicker, type ProjectView } from '../../../projects';
import { formatSkippedPhotos, type PhotoLabels } from '../../domain/photoSelection';
import type { PhotoSelection } from '../../hooks/usePhotoSelection';
import { FormSheet } from '../FormSheet';
import { TransferSheet } from '../TransferSheet';

interface SelectionProps {
  project: ProjectView;
  selection: PhotoSelection;
}

function RelabelSheet(props: SelectionProps & { isVisible: boolean; onClose: () => void }) {
  const { project, selection, ...sheetProps } = props;
  const { photos, relabelable } = selection;
  const [labels, setLabels] = useState<PhotoLabels>({});
  return (
    <FormSheet
      {...sheetProps}
      title={`Relabel ${formatCount(relabelable.length, 'photo')}`}
      footer={
        <Button
          label="Save"
          isDisabled={!labels.roomId && !labels.categoryId}
          onPress={() => selection.relabelPhotos(labels)}
        />
      }
    >
      <Text color="mutedText">
        {`Choose a room, a category or both. ${formatSkippedPhotos(photos.length, relabelable.length)}`}
      </Text>
      <LabelPicker
        title="Room"
        labels={project.rooms}
        value={labels.roomId}
        isOptional
        onChange={roomId => setLabels({ ...labels, roomId: roomId ?? undefined })}
      />
      <LabelPicker
        title="Category"
        labels={project.categories}
        value={labels.categoryId}
        isOptional
        onChange={categoryId => setLabels({ ...labels, categoryId: categoryId ?? undefined })}
      />
    </FormSheet>
  );
}

/** The actions on the selected photos. */
export function SelectionFooter({ project, selection }: SelectionProps) {
  const { photos, relabelable, removable } = selection;
  const [visibleSheet, setVisibleSheet] = useState<'relabel' | 'move'>();
  const closeSheet = () => setVisibleSheet(undefined);
  return (
    <Footer>
      <View role="toolbar" aria-label="Selected photos" className="-my-1 flex-row">
        <ToolbarButton
          label="Share"
          icon={Share}
          isDisabled={photos.length === 0}
          onPress={selection.sharePhotos}
        />
        <ToolbarButton
          label="Relabel"
          icon={Tag}
          isDisabled={relabelable.length === 0}
          onPress={() => setVisibleSheet('relabel')}
        />
        <ToolbarButton
          label="Move"
          icon={FolderInput}
          isDisabled={removable.length === 0}
          onPress={() => setVisibleSheet('move')}
        />
        <ToolbarButton
          label="Delete"
          icon={Trash2}
          color="danger"
          isDisabled={removable.length === 0}
          onPress={selection.deletePhotos}
        />
      </View>
      <RelabelSheet
        project={project}
        selection={selection}
        isVisible={visibleSheet === 'relabel'}
        onClose={closeSheet}
      />
      {removable.length > 0 && (
        <TransferSheet
          mode="move"
          files={removable}
          description={`${formatCount(removable.length, 'photo')}. ${formatSkippedPhotos(photos.length, removable.length)}`}
          isVisible={visibleSheet === 'move'}
          onClose={closeSheet}
          onSubmit={selection.movePhotos}
        />
      )}
    </Footer>
  );
}
