import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { ActionSheet, Footer } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import type { SheetScreenState } from '../hooks/useSheetScreen';
import { ActionRow } from './ActionRow';
import { PlacementFooter } from './PlacementFooter';
import { TaskPickerSheet } from './TaskPickerSheet';

export function SheetFooter({
  project,
  screen,
}: {
  project: ProjectView;
  screen: SheetScreenState;
}) {
  const [visibleSheet, setVisibleSheet] = useState<'markup' | 'tasks'>();
  const closeSheet = () => setVisibleSheet(undefined);
  const { placement, markup, canPin, canCompare } = screen;
  if (placement.isActive) return <PlacementFooter project={project} placement={placement} />;
  if (!canPin && !canCompare) return null;
  return (
    <Footer>
      <ActionRow
        actions={[
          canPin && {
            label: 'Add a pin',
            icon: MapPinPlus,
            variant: 'primary',
            onPress: screen.startPlacing,
          },
          canPin && { label: 'Mark up', icon: PenLine, onPress: () => setVisibleSheet('markup') },
          canCompare && { label: 'Compare', icon: Layers, onPress: screen.openComparison },
        ]}
      />
      <ActionSheet
        title="Mark up what's on screen"
        isVisible={visibleSheet === 'markup'}
        onClose={closeSheet}
        actions={[
          { label: 'For a new post', icon: MessageSquarePlus, onPress: markup.sendToNewPost },
          { label: 'For a new task', icon: ListPlus, onPress: markup.sendToNewTask },
          {
            label: 'For an existing task',
            detail: 'Sent as a comment',
            icon: ListChecks,
            onPress: () => setVisibleSheet('tasks'),
          },
        ]}
      />
      <TaskPickerSheet
        project={project}
        title="Choose a task"
        isVisible={visibleSheet === 'tasks'}
        isEligible={markup.canSendToTask}
        onClose={closeSheet}
        onPick={markup.sendToTask}
      />
    </Footer>
  );
}
