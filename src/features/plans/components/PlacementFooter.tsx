import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet, Button, Footer, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import type { PinPlacement } from '../hooks/usePinPlacement';
import { ActionRow } from './ActionRow';
import { TaskPickerSheet } from './TaskPickerSheet';

/** Asks what goes at the pin that is being placed. */
export function PlacementFooter({
  project,
  placement,
}: {
  project: ProjectView;
  placement: PinPlacement;
}) {
  const [visibleSheet, setVisibleSheet] = useState<'more' | 'tasks'>();
  const closeSheet = () => setVisibleSheet(undefined);
  const isDisabled = !placement.pin;
  return (
    <Footer>
      <View className="-mt-2 flex-row items-center gap-2">
        <Text
          role="status"
          variant="secondary"
          weight="medium"
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {placement.pin ? 'Tap the sheet to move the pin.' : 'Tap the next spot.'}
        </Text>
        <Button
          label="Done"
          accessibilityLabel="Done pinning"
          variant="link"
          size="compact"
          onPress={placement.stopPlacing}
        />
      </View>
      <ActionRow
        actions={[
          {
            label: 'Punch item',
            icon: Camera,
            variant: 'primary',
            isDisabled,
            onPress: () => placement.createTask('punch'),
          },
          {
            label: 'Task',
            icon: ListPlus,
            isDisabled,
            onPress: () => placement.createTask('task'),
          },
          { label: 'More', icon: Ellipsis, isDisabled, onPress: () => setVisibleSheet('more') },
        ]}
      />
      <ActionSheet
        title="Pin here"
        isVisible={visibleSheet === 'more'}
        onClose={closeSheet}
        actions={[
          { label: 'Take a photo', icon: Camera, onPress: placement.pinCameraPhotos },
          { label: 'Choose photos', icon: Images, onPress: placement.pinLibraryPhotos },
          { label: 'An existing task', icon: ListChecks, onPress: () => setVisibleSheet('tasks') },
        ]}
      />
      <TaskPickerSheet
        project={project}
        title="Pin a task"
        isVisible={visibleSheet === 'tasks'}
        isEligible={task => project.can('editTask', { ownerId: task.createdBy })}
        onClose={closeSheet}
        onPick={placement.pinTask}
      />
    </Footer>
  );
}
